import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/common';
import { MicrophoneButton } from '../../components/MicrophoneButton';
import { useIsShort } from '../../hooks/useIsShort';
import { spacing } from '../../theme/tokens';
import { LevelBars } from './LevelBars';

/** The microphone button with its level and caption. `buttonProps` are those of `MicrophoneButton`. */
export function TalkControls({ isTranslating, ...buttonProps }) {
  const { t } = useTranslation();
  const size = useIsShort() ? 64 : 88;
  const { status, level } = buttonProps.speechInput;
  const isListening = status === 'listening';

  function getCaptionKey() {
    if (isListening) {
      return 'listening';
    }
    if (isTranslating || status === 'finishing') {
      return 'translating';
    }
    return buttonProps.isUnavailable ? 'unavailable' : 'idle';
  }

  return (
    // The gap leaves room for the button's halo.
    <View style={[styles.controls, { gap: size / 3 }]}>
      {isListening && <LevelBars level={level} />}
      <MicrophoneButton size={size} {...buttonProps} />
      <Text
        variant="bodyStrong"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
      >
        {t(`voice.status.${getCaptionKey()}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', paddingTop: spacing.xs },
});

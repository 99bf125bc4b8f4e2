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
  const restingCaption =
    isTranslating || status === 'finishing' ? 'translating' : 'idle';
  return (
    // The gap leaves room for the button's halo.
    <View style={[styles.controls, { gap: size / 3 }]}>
      {isListening && <LevelBars level={level} />}
      <MicrophoneButton size={size} {...buttonProps} />
      <Text
        variant="bodyStrong"
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t(`voice.status.${isListening ? 'listening' : restingCaption}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', paddingTop: spacing.xs },
});

import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Header, IconButton, Screen, Text } from '../../components/common';
import { SpeakButton } from '../../components/SpeakButton';
import { spacing } from '../../theme/tokens';
import { computeLargeFontSize } from './fontSize';

/** A translation that fills the screen, to show to someone. */
export function LargeTextScreen({ route }) {
  const { text, language, caption, captionLanguage } = route.params;
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [isFlipped, setIsFlipped] = useState(false);
  const fontSize = computeLargeFontSize(text, {
    width: width - 2 * spacing.xl,
    height: height / 2,
  });
  return (
    <Screen
      header={
        <Header dismissal="close">
          <IconButton
            icon={RotateCw}
            label={t('translation.flip')}
            onPress={() => setIsFlipped(!isFlipped)}
          />
          <SpeakButton variant="filled" text={text} language={language} />
        </Header>
      }
    >
      <View style={[styles.texts, isFlipped && styles.flipped]}>
        <Text
          variant="display"
          language={language}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {text}
        </Text>
        <Text
          variant="longText"
          color="textSecondary"
          language={captionLanguage}
        >
          {caption}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  texts: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.sm,
  },
  flipped: { transform: [{ rotate: '180deg' }] },
});

import Slider from '@react-native-community/slider';
import Gauge from 'lucide-react-native/icons/gauge';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge, IconButton, Text } from '../../components/common';
import { useTheme } from '../../context/ThemeContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useSetting } from '../../hooks/useSetting';
import { useSpeech } from '../../hooks/useSpeech';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '../../services/settings';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';

export function SpeechRateRow() {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const [rate, setRate] = useSetting('speechRate');
  // The slider is uncontrolled: a `value` that changes during a drag moves its thumb.
  const [initialRate] = useState(rate);
  const { spokenText, speakText, stopSpeaking } = useSpeech();

  const playSample = () => speakText(t('settings.speechSample'), i18n.language);
  // The native slider reports single-precision values, such as 0.699999988.
  const saveRate = value => setRate(Number(value.toFixed(1)));

  return (
    <View style={styles.row}>
      {!hasLargeText && <IconBadge icon={Gauge} />}
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text variant="bodyStrong">{t('settings.speechRate')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('settings.speechRateValue', { rate })}
          </Text>
        </View>
        <Slider
          accessibilityLabel={t('settings.speechRate')}
          tapToSeek
          minimumValue={MIN_SPEECH_RATE}
          maximumValue={MAX_SPEECH_RATE}
          step={0.1}
          value={initialRate}
          onValueChange={saveRate}
          onSlidingComplete={playSample}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </View>
      <IconButton
        variant="outlined"
        icon={spokenText ? Square : Play}
        color="primary"
        size={16}
        isFilled
        label={t(
          spokenText ? 'translation.stopSpeaking' : 'settings.playSample',
        )}
        onPress={spokenText ? stopSpeaking : playSample}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  content: { flex: 1, paddingTop: spacing.md },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  slider: { height: MIN_TOUCH_SIZE, marginTop: -spacing.xs },
});

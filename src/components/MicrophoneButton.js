import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';

import { useLanguageName } from '../hooks/useLanguageName';
import { useStyles } from '../hooks/useStyles';
import { durations, radii } from '../theme/tokens';
import { Icon, Spinner } from './common';

// A thumb that slides while its owner speaks must not end the press.
const PRESS_RETENTION_OFFSET = 200;

/** The hold-to-talk button of `language`. `speechInput` is the value of `useSpeechInput`. */
export function MicrophoneButton({
  speechInput,
  language,
  size,
  isUnavailable,
  onStart,
}) {
  const { t } = useTranslation();
  const getLanguageName = useLanguageName();
  const styles = useStyles(createStyles);
  const isSpeaker = speechInput.isActive && speechInput.language === language;
  const isListening = isSpeaker && speechInput.status === 'listening';
  const isDisabled = isUnavailable || (speechInput.isActive && !isSpeaker);
  const label = t('voice.microphone', { language: getLanguageName(language) });
  const stopListening = () => speechInput.stopListening(language);
  const toggleListening = isSpeaker ? stopListening : onStart;

  return (
    <View>
      {isListening && (
        <>
          <Halo level={speechInput.level} spread={0.6} opacity={0.08} />
          <Halo level={speechInput.level} spread={0.3} opacity={0.2} />
        </>
      )}
      {/* Not a Touchable, which would stay dimmed for the whole utterance. The halo shows the press. */}
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint={t('voice.microphoneHint')}
        // A screen reader cannot hold. TalkBack sends the `activate` action, and VoiceOver a tap.
        accessibilityActions={[{ name: 'activate', label }]}
        onAccessibilityAction={toggleListening}
        onAccessibilityTap={toggleListening}
        disabled={isDisabled}
        onPressIn={onStart}
        onPressOut={stopListening}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        style={[
          styles.button,
          { width: size, height: size },
          isDisabled && styles.disabled,
        ]}
      >
        {isSpeaker && !isListening ? (
          <Spinner color="onPrimary" />
        ) : (
          <Icon
            icon={isUnavailable ? MicOff : Mic}
            color="onPrimary"
            size={Math.round(size * 0.44)}
          />
        )}
      </Pressable>
    </View>
  );
}

/** A disc behind the button. At the highest `level`, it is larger than the button by the fraction `spread`. */
function Halo({ level, spread, opacity }) {
  const styles = useStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const animatedStyle = useAnimatedStyle(() => {
    const scale = 1 + spread * (isMotionReduced ? 1 : (1 + level.get()) / 2);
    return {
      transform: [{ scale: withTiming(scale, { duration: durations.short }) }],
    };
  });
  return <Animated.View style={[styles.halo, { opacity }, animatedStyle]} />;
}

const createStyles = colors =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.primary,
      borderRadius: radii.round,
      boxShadow: `0 4px 12px ${colors.primaryShadow}`,
    },
    disabled: { opacity: 0.45 },
    halo: {
      position: 'absolute',
      inset: 0,
      backgroundColor: colors.primary,
      borderRadius: radii.round,
      pointerEvents: 'none',
    },
  });

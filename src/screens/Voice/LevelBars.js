import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';

import { useStyles } from '../../hooks/useStyles';
import { durations, radii, spacing } from '../../theme/tokens';

const BAR_GAINS = [
  0.15, 0.3, 0.6, 0.4, 0.8, 1, 0.65, 0.95, 0.5, 0.75, 1, 0.6, 0.25, 0.45, 0.15,
];
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 40;

/** Bars that follow `level`, a shared value from 0 to 1. */
export function LevelBars({ level }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.row}>
      {BAR_GAINS.map((gain, index) => (
        <LevelBar
          key={index}
          level={level}
          gain={gain}
          // Neighbours respond at different speeds, which makes one level look like a waveform.
          duration={index % 2 ? durations.short : durations.medium}
        />
      ))}
    </View>
  );
}

function LevelBar({ level, gain, duration }) {
  const styles = useStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const animatedStyle = useAnimatedStyle(() => {
    const amplitude = gain * (isMotionReduced ? 1 : level.get());
    return {
      height: withTiming(
        MIN_BAR_HEIGHT + amplitude * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
        { duration },
      ),
    };
  });
  return <Animated.View style={[styles.bar, animatedStyle]} />;
}

const createStyles = colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      height: MAX_BAR_HEIGHT,
    },
    bar: {
      width: MIN_BAR_HEIGHT,
      backgroundColor: colors.primary,
      borderRadius: radii.round,
    },
  });

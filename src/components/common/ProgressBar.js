import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { useStyles } from '../../hooks/useStyles';
import { durations, radii } from '../../theme/tokens';

/** `progress` is between 0 and 1. */
export function ProgressBar({ label, progress }) {
  const styles = useStyles(createStyles);
  const percent = Math.round(progress * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: durations.medium }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    track: {
      height: 6,
      overflow: 'hidden',
      backgroundColor: colors.border,
      borderRadius: radii.round,
    },
    fill: {
      height: '100%',
      backgroundColor: colors.primary,
      borderRadius: radii.round,
    },
  });

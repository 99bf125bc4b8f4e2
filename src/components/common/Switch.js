import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { useStyles } from '../../hooks/useStyles';
import { durations, radii } from '../../theme/tokens';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 2;

export function Switch({ value, onValueChange, ...props }) {
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: durations.short,
        }),
      },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      {...props}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      backgroundColor: colors.track,
      borderRadius: radii.round,
    },
    activeTrack: { backgroundColor: colors.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      backgroundColor: colors.thumb,
      borderRadius: radii.round,
    },
  });

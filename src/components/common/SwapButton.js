import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../../theme/tokens';
import { IconButton } from './IconButton';

/** A round button that turns half a circle on each press. */
export function SwapButton({ label, icon = ArrowLeftRight, onPress, style }) {
  const [pressCount, setPressCount] = useState(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      {
        rotate: withTiming(`${pressCount * 180}deg`, {
          duration: durations.medium,
        }),
      },
    ],
  }));

  function handlePress() {
    setPressCount(pressCount + 1);
    onPress();
  }

  return (
    <Animated.View style={[style, rotationStyle]}>
      <IconButton
        variant="filled"
        icon={icon}
        label={label}
        onPress={handlePress}
      />
    </Animated.View>
  );
}

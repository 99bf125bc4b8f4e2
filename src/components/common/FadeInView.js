import Animated, { FadeIn } from 'react-native-reanimated';

import { durations } from '../../theme/tokens';

export function FadeInView(props) {
  return (
    <Animated.View entering={FadeIn.duration(durations.medium)} {...props} />
  );
}

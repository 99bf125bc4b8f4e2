import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** Tells whether the screen holds few lines, because the phone is small or the text size is large. */
export function useIsShort(minHeight = MIN_REGULAR_HEIGHT) {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < minHeight;
}

import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Tells whether a line holds little text, because the phone is small or the text size is large. */
export function useIsNarrow(minWidth = MIN_REGULAR_WIDTH) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}

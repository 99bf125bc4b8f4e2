import { useIsNarrow } from './useIsNarrow';

// Less than the width of any phone, so that only an enlarged text size reaches it.
const MIN_TWO_COLUMN_WIDTH = 280;

/** Tells whether the text is so large for the screen that two texts do not fit side by side. */
export function useHasLargeText() {
  return useIsNarrow(MIN_TWO_COLUMN_WIDTH);
}

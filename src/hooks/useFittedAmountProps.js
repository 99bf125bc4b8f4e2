import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { typography } from '../theme/tokens';

// In em. The two widths are upper bounds for the bold system fonts.
const DIGIT_WIDTH = 0.68;
const SEPARATOR_WIDTH = 0.34;
const LETTER_SPACING =
  typography.amount.letterSpacing / typography.amount.fontSize;
const LINE_HEIGHT = typography.amount.lineHeight / typography.amount.fontSize;

const MIN_FONT_SIZE = 11;
const MAX_FONT_SCALE = 1.5;

/** Returns the props for a stretched `Text` or `TextInput`, whose font then shrinks until `text` fits on one line. */
export function useFittedAmountProps(
  text,
  baseFontSize = typography.amount.fontSize,
) {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const maxFontSize = baseFontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const digitCount = text.replace(/[.,\s]/g, '').length;
  const textWidth =
    digitCount * DIGIT_WIDTH + (text.length - digitCount) * SEPARATOR_WIDTH;
  const fontSize =
    width > 0
      ? Math.max(
          MIN_FONT_SIZE,
          Math.min(maxFontSize, Math.floor(width / textWidth)),
        )
      : maxFontSize;
  return {
    // `maxFontSize` already includes the system's text size.
    allowFontScaling: false,
    onLayout: event => setWidth(event.nativeEvent.layout.width),
    style: {
      fontSize,
      letterSpacing: fontSize * LETTER_SPACING,
      lineHeight: Math.round(maxFontSize * LINE_HEIGHT),
    },
  };
}

const MIN_FONT_SIZE = 26;
const MAX_FONT_SIZE = 64;
// The average width of a bold character, as a fraction of the font size.
const CHARACTER_WIDTH = 0.64;

/** Returns the largest font size at which `text` fits `width` by `height` without breaking a word. */
export function computeLargeFontSize(text, { width, height }) {
  const longestWordLength = Math.max(
    ...text.split(/\s+/).map(word => word.length),
  );
  const sizeForLongestWord = width / (longestWordLength * CHARACTER_WIDTH);
  const sizeForArea = Math.sqrt((width * height) / text.length);
  return Math.floor(
    Math.max(
      MIN_FONT_SIZE,
      Math.min(MAX_FONT_SIZE, sizeForLongestWord, sizeForArea),
    ),
  );
}

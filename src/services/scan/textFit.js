// The line height, the padding and the character widths are multiples of the font size.
export const LINE_HEIGHT = 1.2;
export const HORIZONTAL_PADDING = 0.3;

// Upper estimates for the semi-bold system fonts. The first matching pattern applies.
const CHARACTER_WIDTHS = [
  [/[\sijlıIİ.,:;!'’|]/, 0.29],
  [/[frt()/]/, 0.4],
  [/[mwMWжмфшщыю%@]/, 0.94],
  [/[a-z]/, 0.6],
  [/\p{Mn}/u, 0],
  [/\p{Lu}/u, 0.73],
  // The Arabic script.
  [/[\u0600-\u06ff]/, 0.56],
  // The scripts of southern India and Sri Lanka.
  [/[\u0b80-\u0dff]/, 0.85],
  // Chinese, Japanese and Korean.
  [/[\u2e80-\uffef]/, 1],
];
const DEFAULT_CHARACTER_WIDTH = 0.64;
// A line can break after a word, or after any character of Thai, Chinese or Japanese.
const SEGMENT_PATTERN = /(?:[^\s\u0e00-\u0e7f\u2e80-\u9fff]+|\S)\s*/g;
const FONT_SIZE_STEP = 0.96;
const MIN_FONT_SIZE_PX = 1;

const widthsByCharacter = new Map();

/**
 * Finds the largest `fontSize`, up to `maxFontSize`, at which `text` fits `width` by `height` without
 * breaking a word. Also returns the `width` and `height` that the text then occupies.
 */
export function fitText(text, { width, height }, maxFontSize) {
  const segments = (text.match(SEGMENT_PATTERN) ?? []).map(segment => ({
    advance: measureText(segment),
    visibleWidth: measureText(segment.trimEnd()),
  }));
  for (let fontSize = maxFontSize; ; fontSize *= FONT_SIZE_STEP) {
    const lines = wrapSegments(
      segments,
      width / fontSize - 2 * HORIZONTAL_PADDING,
    );
    const fit = {
      fontSize,
      width: (lines.width + 2 * HORIZONTAL_PADDING) * fontSize,
      height: lines.count * LINE_HEIGHT * fontSize,
    };
    if (
      (fit.width <= width && fit.height <= height) ||
      fontSize <= MIN_FONT_SIZE_PX
    ) {
      return fit;
    }
  }
}

function wrapSegments(segments, maxWidth) {
  const lines = { count: 1, width: 0 };
  let offset = 0;
  for (const { advance, visibleWidth } of segments) {
    if (offset > 0 && offset + visibleWidth > maxWidth) {
      lines.count++;
      offset = 0;
    }
    lines.width = Math.max(lines.width, offset + visibleWidth);
    offset += advance;
  }
  return lines;
}

function measureText(text) {
  return [...text].reduce(
    (width, character) => width + measureCharacter(character),
    0,
  );
}

function measureCharacter(character) {
  if (!widthsByCharacter.has(character)) {
    const [, width = DEFAULT_CHARACTER_WIDTH] =
      CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character)) ?? [];
    widthsByCharacter.set(character, width);
  }
  return widthsByCharacter.get(character);
}

import { palettes, tones } from './palettes';

const TEXT_COLORS = ['text', 'textSecondary', 'primary', 'error'];
const SURFACES = ['background', 'surface', 'surfaceMuted', 'primarySurface'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap(foreground =>
    SURFACES.map(background => ({ foreground, background })),
  ),
  ...Object.values(tones),
  { foreground: 'onError', background: 'error' },
  { foreground: 'onPaper', background: 'paper' },
];

/** The relative luminance of WCAG 2. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (_name, palette) => {
  it.each(COLOR_PAIRS)(
    'gives $foreground on $background a contrast of 4.5',
    ({ foreground, background }) => {
      expect(
        computeContrast(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});

it('defines the same colours in both palettes', () => {
  expect(Object.keys(palettes.dark)).toEqual(Object.keys(palettes.light));
});

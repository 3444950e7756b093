import { darkPalette, lightPalette } from '../palettes';

const TONES = ['text', 'quiet', 'orange', 'green', 'gold', 'warning', 'error'];
const SURFACES = ['page', 'card', 'raised'];
const PAIRS = [
  ...TONES.flatMap((tone) => SURFACES.map((surface) => [tone, surface])),
  ['buttonLabel', 'buttonFill'],
];

/** As WCAG 2 defines it. */
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['dark', darkPalette],
  ['light', lightPalette],
])('in the %s palette', (_name, palette) => {
  test.each(PAIRS)('%s and %s have a contrast of at least 4.5', (ink, surface) => {
    const [darker, lighter] = [palette[ink], palette[surface]].map(luminance).sort((a, b) => a - b);

    expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
  });
});

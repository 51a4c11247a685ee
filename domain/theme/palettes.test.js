import { BRAND_COLORS, PALETTES } from './palettes.js';

const TONES = ['primary', 'success', 'warning', 'error', 'info', 'pink', 'orange', 'neutral'];
const SURFACES = ['background', 'surface', 'surfaceMuted'];

const TEXT_PAIRS = [
  ...['text', 'textSecondary', ...TONES].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ['text', 'primaryTint'],
  ['textSecondary', 'primaryTint'],
  ['onPrimary', 'primary'],
  ['background', 'error'],
];

// The relative luminance and contrast ratio of WCAG 2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairsBelow(minContrast, colors, pairs) {
  return pairs.filter(
    ([first, second]) => calculateContrast(colors[first], colors[second]) < minContrast,
  );
}

describe.each(Object.entries(PALETTES))('the %s theme', (_themeName, palette) => {
  test('has a text contrast of 4.5:1 or more', () => {
    expect(listPairsBelow(4.5, palette, TEXT_PAIRS)).toEqual([]);
  });

  test('has an input border contrast of 3:1 or more', () => {
    expect(listPairsBelow(3, palette, [['borderStrong', 'surface']])).toEqual([]);
  });
});

test('text on the brand colours has a contrast of 4.5:1 or more', () => {
  const pairs = [
    ['textOnBrand', 'gradientStart'],
    ['textOnBrand', 'gradientEnd'],
    ['dark', 'gold'],
    ['white', 'countBadge'],
  ];
  expect(listPairsBelow(4.5, BRAND_COLORS, pairs)).toEqual([]);
});

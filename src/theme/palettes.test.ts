import { palettes, tones } from './palettes';

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(firstColor, secondColor) {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['text', 'muted', 'accentText', 'best', 'positive', 'negative', 'warning'];
const colorPairs = [
  ...TEXT_COLORS.flatMap((foreground) => ['page', 'card', 'well'].map((background) => ({ foreground, background }))),
  ...Object.values(tones),
  { foreground: 'onAccent', background: 'accent' },
];

describe.each(Object.entries(palettes))('%s palette', (_name, palette) => {
  test('every text and background pair has a contrast ratio of at least 4.5', () => {
    const failingPairs = colorPairs.filter(
      ({ foreground, background }) => computeContrastRatio(palette[foreground], palette[background]) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  });
});

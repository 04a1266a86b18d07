import { COLORS, type ColorToken } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_ON_BACKGROUND: [ColorToken, ColorToken][] = [
  ['foreground', 'background'],
  ['muted', 'backgroundTop'],
  ['muted', 'surface'],
  ['muted', 'surfaceMuted'],
  ['primary', 'backgroundTop'],
  ['primary', 'primaryMuted'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['warning', 'warningMuted'],
  ['danger', 'dangerMuted'],
  ['white', 'swap'],
  ['white', 'count'],
  ['onFree', 'free'],
  ['tabInactive', 'tabBar'],
];

/** The relative luminance that WCAG 2 defines. */
function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('the %s theme', (_colorScheme, colors) => {
  test.each(TEXT_ON_BACKGROUND)('has AA contrast for %s on %s', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});

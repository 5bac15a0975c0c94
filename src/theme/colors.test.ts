import { colorsByScheme, gradients } from './colors';

/** WCAG 2 relative luminance of `#RRGGBB`. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const [darker, lighter] = colors.map(calculateLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const combine = (foregrounds, backgrounds) =>
  foregrounds.flatMap(foreground => backgrounds.map(background => [foreground, background]));

const TEXT_PAIRS = [
  ...combine(
    ['text', 'textSecondary', 'textArabic', 'primary', 'goldText', 'danger'],
    ['background', 'surface', 'primaryTint', 'goldTint', 'dangerTint'],
  ),
  ['onPrimary', 'primary'],
  ['onGold', 'gold'],
  ['onInverseSurface', 'inverseSurface'],
];

describe.each(Object.entries(colorsByScheme))('the %s scheme', (_, colors) => {
  const listFailures = (pairs, minimum) =>
    pairs.filter(([a, b]) => calculateContrast(colors[a], colors[b] ?? b) < minimum);

  test('has 4.5:1 for text on every surface', () => {
    expect(listFailures(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('has 4.5:1 for text at both ends of every dark gradient', () => {
    const { day, night, welcome, qibla } = gradients;
    const pairs = combine(
      ['onGradient', 'onGradientSecondary', 'onGradientGold'],
      [day, night, welcome, qibla].flat(),
    );

    expect(listFailures(pairs, 4.5)).toEqual([]);
  });

  test('has 3:1 for control outlines and diamonds', () => {
    expect(listFailures(combine(['outline', 'goldMark'], ['surface', 'primaryTint']), 3)).toEqual(
      [],
    );
  });
});

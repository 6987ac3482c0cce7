import { darkColors, lightColors, TONES } from './colors';

function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground: string, background: string) {
  const luminances = [foreground, background].map(color => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_PAIRS = [
  ...['text', 'textSecondary', ...TONES].flatMap(name => [
    [name, 'background'],
    [name, 'surface'],
  ]),
  ...TONES.map(tone => [tone, `${tone}Tint`]),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onDark', 'emergency'],
  ['onDarkSecondary', 'bannerEnd'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

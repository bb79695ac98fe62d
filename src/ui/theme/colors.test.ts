import { DARK_PALETTE, LIGHT_PALETTE } from './themes';

const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'accent',
  'swim',
  'bike',
  'run',
  'strength',
  'info',
  'success',
  'warning',
  'danger',
];

function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first, second) {
  const [darker, lighter] = [first, second].map(computeLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s theme', (_, { colors, tones }) => {
  const textPairs = [
    ...['background', 'sheet', 'surface', 'control'].flatMap((fill) =>
      TEXT_COLORS.map((text) => [text, fill]),
    ),
    ['onAccent', 'accent'],
    ['onAccent', 'danger'],
    ['onAccent', 'success'],
    ['background', 'textPrimary'],
    ['textSecondary', 'track'],
    ['textPrimary', 'thumb'],
  ];

  test.each(textPairs)('%s on %s reaches 4.5:1', (text, fill) => {
    expect(computeContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(TEXT_COLORS)('the dark %s on surfaceInverse reaches 4.5:1', (text) => {
    expect(
      computeContrast(DARK_PALETTE.colors[text], colors.surfaceInverse),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.keys(tones))('a %s tag reaches 4.5:1', (tone) => {
    expect(computeContrast(tones[tone].text, tones[tone].fill)).toBeGreaterThanOrEqual(4.5);
  });

  test('an unchecked control’s outline reaches 3:1', () => {
    expect(computeContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

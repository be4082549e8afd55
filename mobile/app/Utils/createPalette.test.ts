import { getContrastRatio } from './color';
import { createPalette } from './createPalette';

const CHANNELS = ['00', '33', '66', '99', 'cc', 'ff'];
const STORED_COLORS = [
  ...CHANNELS.flatMap((red) =>
    CHANNELS.flatMap((green) => CHANNELS.map((blue) => `#${red}${green}${blue}`)),
  ),
  ...['#6FC6FF', '#D5B0FF', '#5BE3A5', '#FFA3C7', '#FFC25C', '#AEBBFF', '#FF9E96'],
];

test('the contrast ratio matches the WCAG reference values', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrastRatio('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

test.each([
  ['dark', true],
  ['light', false],
])('any stored colour gives text with 4.5:1 contrast in the %s theme', (_name, isDark) => {
  const { colors, getAccent, getTint } = createPalette(isDark);
  const illegibleColors = STORED_COLORS.filter((color) => {
    const backgrounds = [
      colors.background,
      colors.surface,
      colors.sheet,
      colors.onAccent,
      getTint(color),
    ];
    return (
      backgrounds.some((background) => getContrastRatio(getAccent(color), background) < 4.5) ||
      getContrastRatio(colors.textMuted, getTint(color)) < 4.5
    );
  });
  expect(illegibleColors).toEqual([]);
});

test('an area colour takes its designed light value, in either letter case', () => {
  expect(createPalette(false).getAccent('#6fc6ff')).toBe('#046BB4');
  expect(createPalette(true).getAccent('#6FC6FF')).toBe('#6FC6FF');
});

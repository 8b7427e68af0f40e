import { DARK_THEME, LIGHT_THEME } from '../../constants/theme.ts';
import { contrastRatio, inkOn } from '../../utils/contrast.ts';

const GROUNDS = ['canvas', 'card', 'well'];
const HUES = ['action', 'info', 'caution', 'danger'];

const TEXT_PAIRS = [
  ...GROUNDS.flatMap((ground) => ['ink', 'inkSoft', ...HUES].map((ink) => [ink, ground])),
  ...HUES.flatMap((hue) => ['ink', 'inkSoft', hue].map((ink) => [ink, `${hue}Wash`])),
  ['onBrand', 'brand'],
  ['onAction', 'action'],
];

describe.each([
  ['light', LIGHT_THEME.colours],
  ['dark', DARK_THEME.colours],
])('the %s theme', (_name, colours) => {
  const below = (least, pairs) =>
    pairs.filter(([ink, ground]) => contrastRatio(colours[ink], colours[ground]) < least);

  test('keeps all text at a contrast of 4.5', () => {
    expect(below(4.5, TEXT_PAIRS)).toEqual([]);
  });

  test('keeps the edges of fields and bins at a contrast of 3', () => {
    expect(
      below(
        3,
        GROUNDS.map((ground) => ['outline', ground]),
      ),
    ).toEqual([]);
  });
});

test.each([
  ['#FFD500', '#000000', 14.77],
  ['#0057B8', '#FFFFFF', 6.87],
  ['#E30613', '#FFFFFF', 4.88],
  ['#2E8B57', '#000000', 4.95],
])('a bin of %s is written on in %s', (fill, ink, ratio) => {
  expect(inkOn(fill)).toBe(ink);
  expect(contrastRatio(fill, ink)).toBeCloseTo(ratio, 1);
});

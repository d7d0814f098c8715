import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatFeetAndInches, formatLength } from './format';
import { readFigure, readSize, toMillimetres } from './read';

test.each([
  ['885/2010', 885, 2010],
  ['885 x 2010', 885, 2010],
  ['88,5/201', 885, 2010],
  ['0,885/2,01', 885, 2010],
  ['88⁵/2,13⁵', 885, 2135],
  ['1.010×2.135 mm', 1010, 2135],
  [`3'-0" x 7'-0"`, 914, 2134],
  [`2(3'-0") X 8' - 8 3/8"`, 1829, 2651],
  ['2’ - 10 19/32” x 6’8”', 879, 2032],
  ['1981 x 762', 762, 1981],
  ['2100mmH x 1800mmW', 1800, 2100],
  ['B=88,5 / H=201', 885, 2010],
  ['2510 x 2135', 2510, 2135],
  ['1981 x 762 x 44', 762, 1981],
  ['PR 3’–0” x 7’ – 0” x 1¾”', 1829, 2134],
  ['35 3/4 x 83 1/4', 908, 2115],
  ['8.85E+02 x 2010.', 885, 2010],
])('%s is %i by %i', (text, widthMm, heightMm) => {
  expect(readSize(text)).toEqual({ widthMm, heightMm });
});

test.each([
  'T30',
  'EI2 30-C',
  'BRH 90',
  'B1/2',
  '1:50',
  '17/29',
  '3/4"',
  '1/2/2027',
  '2 x 900 x 2100',
  'nach Aufmaß',
  '',
])('%s is no size', (text) => {
  expect(readSize(text)).toBeNull();
});

test(`914 shows as 3'-0"`, () => {
  expect([914, 2651, 15, -40].map(formatFeetAndInches)).toEqual([`3'-0"`, `8'-8 3/8"`, '9/16"', '-1 9/16"']);
});

test('every length reads back from how it is shown', () => {
  const notations = fc.record({
    unit: fc.constantFrom('mm', 'cm', 'm', 'feetInches'),
    decimalMark: fc.constantFrom('.', ','),
  });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10_000 }), notations, (valueMm, notation) => {
      const readMm = toMillimetres(readFigure(formatLength(valueMm, notation)), 'mm');
      expect(Math.abs(readMm - valueMm)).toBeLessThanOrEqual(notation.unit === 'feetInches' ? 1 : 0);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a pair reads the same in any mix of millimetres, centimetres and metres', () => {
  const spelling = fc.record({ perUnit: fc.constantFrom(1, 10, 1000), mark: fc.constantFrom('.', ',') });
  const spell = (valueMm, { perUnit, mark }) => String(valueMm / perUnit).replace('.', mark);
  const sizes = fc.record({
    widthMm: fc.integer({ min: 400, max: 3999 }),
    heightMm: fc.integer({ min: 1500, max: 3999 }),
  });
  fc.assert(
    fc.property(sizes, spelling, spelling, fc.constantFrom('/', ' / ', 'x', ' × '), (size, first, second, joint) => {
      expect(readSize(spell(size.widthMm, first) + joint + spell(size.heightMm, second))).toEqual(size);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

import { expect, test } from 'vitest';
import { measured, NOMINAL } from '../../../test/support/tablet';
import { assess, isFinished } from './assessment';
import { acceptDeviation, sizesToTake } from './settle';
import { readTypedLength } from './typed';

const orderOn = (sizeBasis = { kind: 'asListed' }) => ({ thresholds: { warnMm: 10, errorMm: 20 }, sizeBasis });
const doorWith = (values, nominal = {}) => ({
  original: { nominal: { ...NOMINAL, ...nominal } },
  ...Object.fromEntries(Object.entries(values).map(([point, valueMm]) => [point, measured(valueMm)])),
});

test.each([
  ['asListed', 900, 910, 'ok'],
  ['asListed', 900, 889, 'warning'],
  ['asListed', 900, 920, 'warning'],
  ['asListed', 900, 879, 'error'],
  ['modular', 875, 875, 'ok'],
  ['modular', 875, 866, 'error'],
  ['wallOpening', 885, 874, 'error'],
  ['rebatedLeaf', 860, 885, 'ok'],
  ['flushLeaf', 834, 900, 'warning'],
])('%s: a listed %i measured at %i is %s', (kind, widthMm, valueMm, status) => {
  expect(assess(doorWith({ 'width.1': valueMm }, { widthMm }), orderOn({ kind }))).toMatchObject({
    status,
    incomplete: true,
  });
});

test('the smallest width and height and the largest wall govern, and the worst level is the status', () => {
  const values = { 'width.1': 905, 'width.2': 898, 'height.1': 2104, 'height.2': 2101, 'wall.1': 125, 'wall.3': 140 };
  expect(assess(doorWith(values, { wallMm: 125 }), orderOn())).toMatchObject({
    status: 'warning',
    measured: true,
    findings: { width: { deviationMm: -2 }, height: { deviationMm: 1 }, wall: { deviationMm: 15 } },
  });
  expect(assess(doorWith(values), orderOn()).status).toBe('ok');
});

test("a measured opening is taken into the order on the order's basis", () => {
  const door = doorWith({ 'width.1': 1010, 'height.1': 2005 }, { widthMm: 860, heightMm: 1985 });
  expect(sizesToTake(door, orderOn({ kind: 'rebatedLeaf' }))).toEqual({ widthMm: 985 });
});

test('an acceptance covers only the deviation that was accepted', () => {
  const order = orderOn();
  const door = doorWith({ 'width.1': 915, 'height.1': 2100 });
  const accepted = { ...door, ...acceptDeviation(door, order, 'Agreed')[0].values };
  expect(
    [door, accepted, { ...accepted, 'wall.1': measured(125) }, { ...accepted, 'width.1': measured(918) }].map((each) =>
      isFinished(each, order),
    ),
  ).toEqual([false, true, true, false]);
});

test('the keypad takes millimetres, and the metres that a keyboard meter types', () => {
  expect(['2099', '2.099', '2,099 m', '2099 mm', '0,9', '88.5', '', 'x'].map(readTypedLength)).toEqual([
    2099,
    2099,
    2099,
    2099,
    900,
    null,
    null,
    null,
  ]);
});

test('taking a measured size leaves out what was accepted before', () => {
  const door = doorWith({ 'width.1': 870 }, { wallMm: 125 });
  const later = { ...door, ...acceptDeviation(door, orderOn(), 'Rework')[0].values, 'wall.1': measured(150) };
  expect(sizesToTake(later, orderOn())).toEqual({ wallMm: 150 });
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { labelBox, labelSides, leaderDp, pinNear, touches } from './pin-layout';

const pinAt = (left, top, selected = false) => ({ left, top, selected, labelSize: { width: 80, height: 26 } });

test('a label covers neither another label nor a door', () => {
  const coordinate = fc.integer({ min: 0, max: 600 });
  const crowds = fc.array(fc.tuple(coordinate, coordinate), { maxLength: 80, size: 'max' });
  fc.assert(
    fc.property(crowds, fc.constantFrom(0.1, 1, 8), (points, dpPerPt) => {
      const [pins, leader] = [points.map((point) => pinAt(...point)), leaderDp(dpPerPt)];
      const labels = labelSides(pins, leader).flatMap((side, index) =>
        side ? labelBox(pins[index], side, leader) : [],
      );
      const all = [...labels, ...pins.map((pin) => labelBox(pin, null, leader))];
      expect(labels.filter((label) => all.some((other) => other !== label && touches(label, other)))).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('close neighbours share the room above and below, and the selected door comes first', () => {
  expect(labelSides([pinAt(0, 0), pinAt(20, 0), pinAt(40, 0)], leaderDp(0.1))).toEqual(['above', 'below', null]);
  expect(labelSides([pinAt(0, 0), pinAt(20, 0), pinAt(40, 0, true)], leaderDp(0.1))).toEqual(['below', null, 'above']);
});

test('a crowd is all dots until the zoom makes room for its labels', () => {
  const row = (apartDp) => Array.from({ length: 100 }, (_, index) => pinAt(index * apartDp, 0, index === 7));
  expect(labelSides(row(10), leaderDp(0.1)).filter(Boolean)).toHaveLength(1);
  expect(labelSides(row(90), leaderDp(0.9)).filter(Boolean)).toHaveLength(100);
});

test('a tap beside a pin means it, and a tap between two means neither', () => {
  const pins = [pinAt(100, 100), pinAt(130, 100)];
  expect(pinNear(pins, { left: 108, top: 100 })).toBe(pins[0]);
  expect(pinNear(pins, { left: 114, top: 100 })).toBe('several');
  expect(pinNear(pins, { left: 100, top: 130 })).toBeNull();
});

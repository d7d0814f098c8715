import fc from 'fast-check';
import { expect, test } from 'vitest';
import { overlap, placeLabels } from './place-labels';

const SHEET = { width: 842, height: 595 };

// Few places, the corners among them, so that many pins coincide.
const label = fc.record({
  pin: fc.record({ x: fc.constantFrom(0, 400, 405, 430, 842), y: fc.constantFrom(0, 300, 304, 595) }),
  width: fc.integer({ min: 20, max: 90 }),
  height: fc.integer({ min: 11, max: 30 }),
});

test('labels stay on the sheet and cover neither each other nor a pin', () => {
  fc.assert(
    fc.property(fc.array(label, { maxLength: 60, size: 'max' }), (labels) => {
      const placed = placeLabels(labels, SHEET);
      const isClear = (box) =>
        box.x >= 0 &&
        box.y >= 0 &&
        box.x + box.width <= SHEET.width &&
        box.y + box.height <= SHEET.height &&
        placed.every(
          (other) => (other === box || !overlap(box, other)) && !overlap(box, { ...other.pin, width: 1, height: 1 }),
        );
      expect(placed.filter(isClear)).toHaveLength(labels.length);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a label with room stands straight above its pin', () => {
  expect(placeLabels([{ pin: { x: 100, y: 100 }, width: 40, height: 11 }], SHEET)).toMatchObject([{ x: 80, y: 82 }]);
});

test('a sheet that is too small is reported, not overfilled', () => {
  const labels = Array.from({ length: 30 }, () => ({ pin: { x: 50, y: 50 }, width: 40, height: 11 }));
  expect(placeLabels(labels, { width: 100, height: 100 })).toBeNull();
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { draggedBy, focusedOn, pageFromScreen, pointSeenAt, sheetBox, visibleBox, zoomedBy } from './camera';

const FIT = { x: 0.5, y: 0.5, span: 1 };
const A0_ON_PHONE = { widthPt: 3370, heightPt: 2384, width: 360, height: 600, pixelRatio: 3 };

const between = (min, max) => fc.integer({ min, max });
const frames = fc.record({
  widthPt: between(100, 14_400),
  heightPt: between(100, 14_400),
  width: between(200, 2000),
  height: between(200, 2000),
  pixelRatio: fc.constantFrom(1, 2, 2.625),
});
const gestures = fc.array(fc.tuple(between(-30, 30), between(-5000, 5000), between(-5000, 5000)));

test('no gestures lose the sheet, and what is drawn is never larger than the view', () => {
  fc.assert(
    fc.property(frames, gestures, (frame, moves) => {
      const camera = moves.reduce(
        (before, [zoom, right, down]) =>
          draggedBy(zoomedBy(before, frame, 1.1 ** zoom, { left: 0, top: 0 }), frame, right, down),
        FIT,
      );
      const { width, height } = visibleBox(camera, frame, 0);
      expect(Math.min(width, height)).toBeGreaterThan(0);
      expect(width).toBeLessThan(frame.width + 1);
      expect(height).toBeLessThan(frame.height + 1);
      expect(zoomedBy(camera, frame, 1e-6)).toEqual(FIT);
    }),
    { seed: 1 },
  );
});

test('zooming to 16× keeps what is under the fingers there', () => {
  const at = { left: 20, top: 400 };
  const zoomed = zoomedBy(FIT, A0_ON_PHONE, 16, at);
  const { x, y } = pageFromScreen(at, FIT, A0_ON_PHONE);
  expect(sheetBox(zoomed, A0_ON_PHONE).width).toBeCloseTo(16 * sheetBox(FIT, A0_ON_PHONE).width);
  expect(pageFromScreen(at, zoomed, A0_ON_PHONE)).toEqual({ x: expect.closeTo(x, 9), y: expect.closeTo(y, 9) });
});

test('following a door zooms in to read its tag, and never out', () => {
  const corner = { x: 0.99, y: 0.01 };
  expect(sheetBox(focusedOn(FIT, A0_ON_PHONE, corner), A0_ON_PHONE).width).toBeCloseTo(3370);
  expect(focusedOn({ ...FIT, span: 0.02 }, A0_ON_PHONE, corner)).toEqual({ ...corner, span: 0.02 });
});

test('a door that is dropped beside the sheet, or on a part that is out of view, is nowhere', () => {
  expect(pointSeenAt({ left: 180, top: 300 }, FIT, A0_ON_PHONE)).toEqual({ x: 0.5, y: 0.5 });
  expect(pointSeenAt({ left: 180, top: 10 }, FIT, A0_ON_PHONE)).toBeNull();
  expect(pointSeenAt({ left: 180, top: 620 }, { ...FIT, span: 0.1 }, A0_ON_PHONE)).toBeNull();
});

import { expect, test } from 'vitest';
import { markPaths } from './marks';
import { createTracer } from './strokes';

/** The marks that these touches, each a list of pixels, make on a photo shown at 1000 × 500. */
function drawn(tool, ...touches) {
  const marks = [];
  const listeners = { onSketch: () => undefined, onMark: (mark) => marks.push(mark) };
  const { move, lift } = createTracer(tool, { width: 1000, height: 500 }, listeners);
  for (const touch of touches) {
    for (const [x, y] of touch.split(' ').map((pixel) => pixel.split(',').map(Number))) move({ x, y });
    lift();
  }
  return marks;
}

test('an arrow runs straight to where the finger lifted, at any size, in red on white', () => {
  const d = 'M200.0 500.0 L1800.0 500.0 M1709.9 543.4 L1800.0 500.0 L1709.9 456.6';
  expect(markPaths(drawn('arrow', '100,250 500,20 900,250'), 2000, 1000)).toEqual([
    { d, colour: '#FFFFFF', strokeWidth: 28 },
    { d, colour: '#E5251F', strokeWidth: 16 },
  ]);
});

test('two taps make the same arrow as a drag, even if they wander, and one makes none', () => {
  expect(drawn('arrow', '100,250 110,252', '900,250')).toEqual(drawn('arrow', '100,250 900,250'));
  expect(drawn('arrow', '100,250 110,252')).toEqual([]);
});

test('a freehand ring stays on the photo and keeps only the points that show', () => {
  const [{ d }] = markPaths(drawn('pen', '100,100 101,100 102,100 1200,-40 300,400 100,100'), 1000, 500);
  expect(d).toBe('M100.0 100.0 L1000.0 0.0 L300.0 400.0 L100.0 100.0');
});

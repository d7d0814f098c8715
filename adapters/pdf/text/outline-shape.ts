import type { Frame, Point } from '../../../src/domain/plans/geometry';
import type { Outline } from '../../../src/domain/plans/page-text';

// An outline can be one path or dozens, with walls and swings running through it. What tells it from
// those is symmetry: rays from the text meet it at the same distance on opposite sides.

/** As seen from the text. */
export type Stroke = readonly [from: Point, to: Point];

/** Where the line through `origin` meets strokes, in multiples of `direction`. */
function crossings(strokes: Stroke[], origin: Point, direction: Point): number[] {
  const found: number[] = [];
  for (const [from, to] of strokes) {
    const fromSide = (from.x - origin.x) * direction.y - (from.y - origin.y) * direction.x;
    const toSide = (to.x - origin.x) * direction.y - (to.y - origin.y) * direction.x;
    if (fromSide * toSide > 0 || fromSide === toSide) continue;
    found.push(((from.x - origin.x) * (to.y - from.y) - (from.y - origin.y) * (to.x - from.x)) / (fromSide - toSide));
  }
  return found;
}

/** The nearest pairs of crossings that lie about evenly on both sides of the text. */
function evenPairs(found: number[], leastPt: number, slackPt: number) {
  const side = (sign: number) =>
    [...new Set(found.map((at) => Math.round(at * sign * 10) / 10))]
      .filter((at) => at > leastPt)
      .sort((a, b) => a - b)
      .slice(0, 8);
  const after = side(1);
  return side(-1)
    .flatMap((before) => after.map((next) => ({ middle: (next - before) / 2, half: (next + before) / 2 })))
    .filter(({ middle }) => Math.abs(middle) < slackPt)
    .sort((a, b) => a.half + Math.abs(a.middle) - b.half - Math.abs(b.middle))
    .slice(0, 6);
}

/** How far the figure reaches towards all four corners of its box: 1 for a box, 0.71 for a circle, 0.5 for a diamond. */
function fullnessOf(strokes: Stroke[], centre: Point, corner: Point): number | undefined {
  const falling = crossings(strokes, centre, corner);
  const rising = crossings(strokes, centre, { x: corner.x, y: -corner.y });
  const meets = (found: number[], at: number) => found.some((other) => Math.abs(other - at) < 0.03);
  return falling
    .filter((at) => at > 0.46 && at < 1.04)
    .sort((a, b) => a - b)
    .find((at) => meets(falling, -at) && meets(rising, at) && meets(rising, -at));
}

function shapeOf(fullness: number, aspect: number): Outline['shape'] {
  if (fullness < 0.57) return 'diamond';
  if (fullness < 0.68) return 'hexagon';
  if (fullness > 0.96) return 'box';
  return aspect < 1.15 ? 'circle' : 'pill';
}

export function outlineAround({ sizePt, lengthPt }: Frame, strokes: Stroke[]): Outline | undefined {
  for (const down of evenPairs(crossings(strokes, { x: 0, y: 0 }, { x: 0, y: 1 }), 0.38 * sizePt, 0.35 * sizePt)) {
    const sides = crossings(strokes, { x: 0, y: down.middle }, { x: 1, y: 0 });
    // A long number can stick out of an outline of fixed width.
    for (const along of evenPairs(sides, 0.4 * lengthPt, 0.5 * sizePt)) {
      const fullness = fullnessOf(strokes, { x: along.middle, y: down.middle }, { x: along.half, y: down.half });
      if (fullness)
        return { shape: shapeOf(fullness, along.half / down.half), heightPt: Math.round(20 * down.half) / 10 };
    }
  }
  return undefined;
}

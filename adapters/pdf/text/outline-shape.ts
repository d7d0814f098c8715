import type { Frame, Point } from '../../../src/domain/plans/geometry';
import type { Outline } from '../../../src/domain/plans/page-text';

// An outline can be one path or dozens, with walls and swings running through it. What tells it from
// those is symmetry: rays from the text meet it at the same distance on opposite sides.

/** As seen from the text. */
export interface Stroke {
  from: Point;
  to: Point;
}

/** Printer drivers round coordinates to their dots, so mirror images agree no closer than this. */
const PLAY_PT = 0.7;
const JOINT_PT = 0.2;

const BOX = 0.95;

/** Where the line through `origin` meets strokes, in multiples of `direction`. */
function crossings(strokes: Stroke[], origin: Point, direction: Point): number[] {
  const length = Math.hypot(direction.x, direction.y);
  const asidePt = ({ x, y }: Point) => ((x - origin.x) * direction.y - (y - origin.y) * direction.x) / length;
  const along = ({ x, y }: Point) => ((x - origin.x) * direction.x + (y - origin.y) * direction.y) / length ** 2;
  const found: number[] = [];
  for (const { from, to } of strokes) {
    const fromPt = asidePt(from);
    const toPt = asidePt(to);
    if (fromPt * toPt < 0) found.push((along(from) * toPt - along(to) * fromPt) / (toPt - fromPt));
    // The line must not slip through the joint between two strokes.
    else if (Math.abs(fromPt) < JOINT_PT) found.push(along(from));
    else if (Math.abs(toPt) < JOINT_PT) found.push(along(to));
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

/** The multiples of `direction` at which all four of its mirror images meet a stroke. */
function mirroredCrossings(strokes: Stroke[], centre: Point, direction: Point): number[] {
  const falling = crossings(strokes, centre, direction);
  const rising = crossings(strokes, centre, { x: direction.x, y: -direction.y });
  const play = PLAY_PT / Math.hypot(direction.x, direction.y);
  const meets = (found: number[], at: number) => found.some((other) => Math.abs(other - at) < play);
  return falling
    .filter((at) => at > 0 && at < 1 + play && meets(falling, -at) && meets(rising, at) && meets(rising, -at))
    .sort((a, b) => b - a);
}

/** Of the convex figure, if there is one, that touches all four sides of the box with this corner. */
function fullnessOf(strokes: Stroke[], centre: Point, { x, y }: Point): number | undefined {
  const between = [
    { x: x / 2, y },
    { x, y: y / 2 },
  ];
  const isConvex = (fullness: number) => {
    const [least, most] = [(2 * fullness) / (1 + fullness) - 0.04, fullness / (1 - fullness / 2) + 0.04];
    return between.every((direction) =>
      mirroredCrossings(strokes, centre, direction).some((at) => at > least && at < most),
    );
  };
  const found = mirroredCrossings(strokes, centre, { x, y }).filter(
    (fullness) => fullness > 0.46 && isConvex(fullness),
  );
  return found.find((fullness) => fullness < BOX) ?? found[0];
}

function shapeOf(fullness: number, aspect: number): Outline['shape'] {
  if (fullness < 0.57) return 'diamond';
  if (fullness < 0.68) return 'hexagon';
  if (fullness >= BOX) return 'box';
  return aspect < 1.15 ? 'circle' : 'pill';
}

/** The closest figure around the text. Walls and frames make straight ones by chance, so a round one goes first. */
export function outlineAround({ sizePt, lengthPt }: Frame, strokes: Stroke[]): Outline | undefined {
  let straight: Outline | undefined;
  for (const down of evenPairs(crossings(strokes, { x: 0, y: 0 }, { x: 0, y: 1 }), 0.4 * sizePt, 0.35 * sizePt)) {
    const sides = crossings(strokes, { x: 0, y: down.middle }, { x: 1, y: 0 });
    // A long number can stick out of an outline of fixed width.
    for (const along of evenPairs(sides, 0.4 * lengthPt, 0.5 * sizePt)) {
      const fullness = fullnessOf(strokes, { x: along.middle, y: down.middle }, { x: along.half, y: down.half });
      if (!fullness) continue;
      const shape = shapeOf(fullness, along.half / down.half);
      const outline = { shape, fullness: Math.round(100 * fullness) / 100, heightPt: Math.round(20 * down.half) / 10 };
      if (shape === 'pill' || shape === 'circle') return outline;
      straight ??= outline;
    }
  }
  return straight;
}

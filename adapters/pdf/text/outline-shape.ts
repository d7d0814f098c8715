import type { Frame, Point } from '../../../src/domain/plans/geometry';
import type { Outline } from '../../../src/domain/plans/page-text';

// An outline can be one path or dozens, with walls and swings running through it. What tells it from
// those is symmetry: rays from the text meet it at the same distance on opposite sides.

/** The x and y of each stroke's two ends, as seen from the text. As objects they would keep the garbage collector busy. */
export type Strokes = number[];

/** Printer drivers round coordinates to their dots, so mirror images agree no closer than this. */
const PLAY_PT = 0.7;
const JOINT_PT = 0.2;

// The least fullness of each.
const ROUND = 0.68;
const BOX = 0.95;

/** Where the line through `origin` meets strokes, in multiples of `direction`. */
function crossings(strokes: Strokes, origin: Point, direction: Point): number[] {
  const length = Math.sqrt(direction.x ** 2 + direction.y ** 2);
  const cos = direction.x / length;
  const sin = direction.y / length;
  const along = ({ x, y }: Point) => ((x - origin.x) * cos + (y - origin.y) * sin) / length;
  const found: number[] = [];
  for (let at = 0; at < strokes.length; at += 4) {
    const from = { x: strokes[at] ?? 0, y: strokes[at + 1] ?? 0 };
    const to = { x: strokes[at + 2] ?? 0, y: strokes[at + 3] ?? 0 };
    const fromPt = (from.x - origin.x) * sin - (from.y - origin.y) * cos;
    const toPt = (to.x - origin.x) * sin - (to.y - origin.y) * cos;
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

/** The multiples of `direction` at which all four of its mirror images meet a stroke, the most exact first. */
function mirroredCrossings(strokes: Strokes, centre: Point, direction: Point) {
  const falling = crossings(strokes, centre, direction);
  const rising = crossings(strokes, centre, { x: direction.x, y: -direction.y });
  const lengthPt = Math.hypot(direction.x, direction.y);
  const missPt = (found: number[], at: number) =>
    lengthPt * found.reduce((least, other) => Math.min(least, Math.abs(other - at)), Infinity);
  return falling
    .filter((at) => at > 0.46 && at < 1 + PLAY_PT / lengthPt)
    .map((at) => ({ at, errorPt: Math.max(missPt(falling, -at), missPt(rising, at), missPt(rising, -at)) }))
    .filter(({ errorPt }) => errorPt < PLAY_PT)
    .sort((a, b) => a.errorPt - b.errorPt);
}

/** The convex figures that touch all four sides of the box with this corner. */
function figuresIn(strokes: Strokes, centre: Point, { x, y }: Point) {
  const diagonal = mirroredCrossings(strokes, centre, { x, y });
  if (diagonal.length === 0) return [];
  const between = [
    mirroredCrossings(strokes, centre, { x: x / 2, y }),
    mirroredCrossings(strokes, centre, { x, y: y / 2 }),
  ];
  return diagonal.flatMap(({ at: fullness, errorPt }) => {
    const [least, most] = [(2 * fullness) / (1 + fullness) - 0.04, fullness / (1 - fullness / 2) + 0.04];
    const [steep, flat] = between.map((found) => found.find(({ at }) => at > least && at < most));
    // A figure leaner than a circle has straight sides.
    if (!steep || !flat || (fullness < ROUND && Math.min(steep.at, flat.at) > least + 0.08)) return [];
    const outline = {
      shape: shapeOf(fullness, x / y),
      fullness: Math.round(100 * fullness) / 100,
      heightPt: Math.round(20 * y) / 10,
    };
    return { outline, errorPt: errorPt + steep.errorPt + flat.errorPt };
  });
}

function shapeOf(fullness: number, aspect: number): Outline['shape'] {
  if (fullness < 0.57) return 'diamond';
  if (fullness < ROUND) return 'hexagon';
  if (fullness >= BOX) return 'box';
  return aspect < 1.15 ? 'circle' : 'pill';
}

/** The most regular figure around the text. Walls and frames make exact boxes by chance, so a box has a handicap. */
export function outlineAround({ sizePt, lengthPt }: Frame, strokes: Strokes): Outline | undefined {
  const levels = crossings(strokes, { x: 0, y: 0 }, { x: 0, y: 1 });
  const figures = evenPairs(levels, 0.4 * sizePt, 0.35 * sizePt).flatMap((down) =>
    // A long number can stick out of an outline of fixed width.
    evenPairs(crossings(strokes, { x: 0, y: down.middle }, { x: 1, y: 0 }), 0.4 * lengthPt, 0.5 * sizePt).flatMap(
      (along) => figuresIn(strokes, { x: along.middle, y: down.middle }, { x: along.half, y: down.half }),
    ),
  );
  const flaw = ({ outline, errorPt }: (typeof figures)[number]) =>
    errorPt + (outline.shape === 'box' ? PLAY_PT : 0) + outline.heightPt / 100;
  return figures.sort((a, b) => flaw(a) - flaw(b))[0]?.outline;
}

import { distance, transform, type Matrix, type Point } from '../geometry';
import type { Survey } from '../matching/survey';

type Link = readonly [before: Point, after: Point];
export type Landmarked = Pick<Survey, 'widthPt' | 'heightPt' | 'landmarks'>;

export interface Alignment {
  /** Lays the old sheet over the new one, from points to points. */
  matrix: Matrix;
  /** How many landmarks it brings together. */
  support: number;
}

/** Of the page's width. Tags are nudged a little from issue to issue. */
const TOLERANCE = 0.003;
const MOST_TRIALS = 60;

/** The shift, turn and scaling that fits the links best, by least squares. One link gives a shift. */
function fit(links: Link[]): Matrix {
  const mean = (valueOf: (link: Link) => number) => links.reduce((sum, link) => sum + valueOf(link), 0) / links.length;
  const centreOf = (side: 0 | 1) => ({ x: mean((link) => link[side].x), y: mean((link) => link[side].y) });
  const [from, to] = [centreOf(0), centreOf(1)];
  const spread = mean(([p]) => distance(p, from) ** 2);
  const a = spread < 1 ? 1 : mean(([p, q]) => (p.x - from.x) * (q.x - to.x) + (p.y - from.y) * (q.y - to.y)) / spread;
  const b = spread < 1 ? 0 : mean(([p, q]) => (p.x - from.x) * (q.y - to.y) - (p.y - from.y) * (q.x - to.x)) / spread;
  return [a, b, -b, a, to.x - a * from.x + b * from.y, to.y - b * from.x - a * from.y];
}

export function linksBetween(before: Landmarked, after: Landmarked): Link[] {
  const places = new Map(after.landmarks.map((landmark) => [landmark.text, landmark]));
  return before.landmarks.flatMap((landmark) => {
    const place = places.get(landmark.text);
    return place ? [[landmark, place] as const] : [];
  });
}

/**
 * Finds the movement that most landmarks agree on, so the doors that really moved do not pull on it.
 * Without such agreement, as with a scan, the sheets are laid edge to edge.
 */
export function align(before: Landmarked, after: Landmarked): Alignment {
  const links = linksBetween(before, after);
  const agreeing = (matrix: Matrix) =>
    links.filter(([p, q]) => distance(transform(matrix, p), q) < TOLERANCE * after.widthPt);
  const scale = after.widthPt / before.widthPt;
  const edgeToEdge: Matrix = [scale, 0, 0, scale, 0, 0];
  let best = { matrix: edgeToEdge, support: agreeing(edgeToEdge).length };

  const stride = Math.ceil(links.length / MOST_TRIALS);
  for (const [index, link] of links.entries()) {
    if (index % stride !== 0) continue;
    const distant = links[(index + (links.length >> 1)) % links.length] ?? link;
    for (const sample of [[link], [link, distant]]) {
      const agreed = agreeing(fit(sample));
      // A sample always agrees with itself.
      if (agreed.length > Math.max(best.support, sample.length)) best = { matrix: fit(agreed), support: agreed.length };
    }
  }
  return best;
}

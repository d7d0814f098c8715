import type { Mark } from './attachment';

export type Point = Mark['points'][number];

// As shares of the photo. A gloved tap wanders, and a finger reports far more points than show.
const TAP_WITHIN = 0.025;
const SMALLEST_STEP = 0.004;

const distance = (a: Point, b: Point) => Math.hypot(a[0] - b[0], a[1] - b[1]);
const onPhoto = (share: number) => Number(Math.min(1, Math.max(0, share)).toFixed(4));

/** The mark that a finger's path makes, or null for a tap. */
export function markOf(tool: Mark['tool'], path: Point[]): Mark | null {
  const [start, ...rest] = path.map(([x, y]): Point => [onPhoto(x), onPhoto(y)]);
  if (!start) return null;
  const points = [start];
  for (const point of tool === 'arrow' ? rest.slice(-1) : rest)
    if (distance(points.at(-1) ?? start, point) >= SMALLEST_STEP) points.push(point);
  return points.some((point) => distance(start, point) > TAP_WITHIN) ? { tool, points } : null;
}

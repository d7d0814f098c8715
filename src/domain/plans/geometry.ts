import type { Spot } from './pin';
import type { PageSize } from './plan';

/** In points from a page's displayed top left. */
export interface Point {
  x: number;
  y: number;
}

/** Where text stands: its centre, the clockwise turn of its baseline, its font size and its length. */
export interface Frame extends Point {
  angleDeg: number;
  sizePt: number;
  lengthPt: number;
}

/** As in PDF and SVG: x′ = a·x + c·y + e and y′ = b·x + d·y + f. */
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

export function transform(matrix: Matrix, { x, y }: Point): Point {
  return { x: matrix[0] * x + matrix[2] * y + matrix[4], y: matrix[1] * x + matrix[3] * y + matrix[5] };
}

export function distance(a: Point, b: Point): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

const RADIANS_PER_DEGREE = Math.PI / 180;

/** A point as the frame's reader sees it: x along the text, y down from it. */
export function seenFrom(frame: Frame, { x, y }: Point): Point {
  const angle = frame.angleDeg * RADIANS_PER_DEGREE;
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: (x - frame.x) * cos + (y - frame.y) * sin, y: (y - frame.y) * cos - (x - frame.x) * sin };
}

/** The stretch of a frame's baseline between two distances from its centre. */
export function stretchOf({ x, y, angleDeg, sizePt }: Frame, fromPt: number, toPt: number): Frame {
  const angle = angleDeg * RADIANS_PER_DEGREE;
  const middlePt = (fromPt + toPt) / 2;
  const lengthPt = toPt - fromPt;
  return { x: x + middlePt * Math.cos(angle), y: y + middlePt * Math.sin(angle), angleDeg, sizePt, lengthPt };
}

export function areParallel(a: Frame, b: Frame): boolean {
  const turnDeg = Math.abs(a.angleDeg - b.angleDeg) % 360;
  return turnDeg < 3 || turnDeg > 357;
}

/** Whether the larger of two lengths is at most `ratio` times the smaller. */
export function areWithin(ratio: number, a: number, b: number): boolean {
  return a <= b * ratio && b <= a * ratio;
}

const fraction = (part: number, whole: number) => Math.round(Math.min(1, Math.max(0, part / whole)) * 1e5) / 1e5;

export function spotFromPoint({ page, widthPt, heightPt }: PageSize & { page: number }, { x, y }: Point): Spot {
  return { page, x: fraction(x, widthPt), y: fraction(y, heightPt) };
}

export function pointFromSpot({ widthPt, heightPt }: PageSize, { x, y }: Spot): Point {
  return { x: x * widthPt, y: y * heightPt };
}

export function isOnPage({ widthPt, heightPt }: PageSize, { x, y }: Point): boolean {
  return x >= 0 && x <= widthPt && y >= 0 && y <= heightPt;
}

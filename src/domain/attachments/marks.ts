import type { Mark } from './attachment';
import type { Point } from './strokes';

/** To be stroked in turn, with no fill and with round caps and joins. `y` runs down. */
export interface MarkPath {
  d: string;
  strokeWidth: number;
  colour: string;
}

/** Red on a white casing shows on brick, concrete and shadow alike. Widths are shares of the longer side. */
const STROKES = [
  { colour: '#FFFFFF', width: 0.014 },
  { colour: '#E5251F', width: 0.008 },
];

const BARB_LENGTH = 0.05;
const BARB_ANGLE = Math.PI / 7;

const line = (points: Point[]) =>
  points.map(([x, y], index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`).join(' ');

function arrow(tail: Point, tip: Point, barbPx: number): string {
  const backwards = Math.atan2(tail[1] - tip[1], tail[0] - tip[0]);
  const barb = (angle: number): Point => [tip[0] + barbPx * Math.cos(angle), tip[1] + barbPx * Math.sin(angle)];
  return `${line([tail, tip])} ${line([barb(backwards - BARB_ANGLE), tip, barb(backwards + BARB_ANGLE)])}`;
}

/** The marks as SVG paths, for the photo shown at this size. */
export function markPaths(marks: readonly Mark[] | undefined, widthPx: number, heightPx: number): MarkPath[] {
  if (!marks?.length) return [];
  const sidePx = Math.max(widthPx, heightPx);
  const outlines = marks.map(({ tool, points }) => {
    const scaled = points.map(([x, y]): Point => [x * widthPx, y * heightPx]);
    const [tail, tip] = [scaled[0], scaled.at(-1)];
    return tool === 'arrow' && tail && tip ? arrow(tail, tip, BARB_LENGTH * sidePx) : line(scaled);
  });
  return STROKES.map(({ colour, width }) => ({ d: outlines.join(' '), strokeWidth: width * sidePx, colour }));
}

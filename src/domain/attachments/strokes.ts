import type { Mark } from './attachment';
import type { Box } from './fit';

export type Point = Mark['points'][number];

// As shares of the photo. A gloved tap wanders, and a finger reports far more points than show.
const TAP_WITHIN = 0.025;
const SMALLEST_STEP = 0.004;

const distance = (a: Point, b: Point) => Math.hypot(a[0] - b[0], a[1] - b[1]);
const onPhoto = (share: number) => Number(Math.min(1, Math.max(0, share)).toFixed(4));
const goesAnywhere = ([start, ...rest]: Point[]) => rest.some((point) => start && distance(start, point) > TAP_WITHIN);

interface Listeners {
  /** The mark so far, or a dot at the first of two taps. */
  onSketch: (mark: Mark) => void;
  onMark: (mark: Mark) => void;
}

/** Follows a finger over a photo that is shown at this size, and makes a mark of each drag or pair of taps. */
export function createTracer(tool: Mark['tool'], { width, height }: Box, { onSketch, onMark }: Listeners) {
  let path: Point[] = [];
  let firstTap: Point | undefined;
  return {
    move: ({ x, y }: { x: number; y: number }) => {
      const point: Point = [onPhoto(x / width), onPhoto(y / height)];
      const last = path.at(-1);
      if (last && distance(last, point) < SMALLEST_STEP) return;
      path = [...(tool === 'arrow' ? path.slice(0, 1) : path), point];
      if (goesAnywhere(path)) onSketch({ tool, points: path });
    },
    lift: () => {
      const [start] = path;
      if (!start) return;
      const points = goesAnywhere(path) ? path : [firstTap ?? start, start];
      const mark = goesAnywhere(points) ? { tool, points } : null;
      path = [];
      firstTap = mark ? undefined : start;
      onSketch(mark ?? { tool: 'pen', points: [start, start] });
      if (mark) onMark(mark);
    },
  };
}

import type { Frame, Point } from './geometry';

const CELL_PT = 48;

/** Enough for a sheet of 2.7 m. Whatever lies beyond shares the outermost cells. */
const CELLS_ACROSS = 160;

const cellOf = (pt: number) => Math.min(CELLS_ACROSS - 1, Math.max(0, Math.floor(pt / CELL_PT)));

/** Gives every item that comes within reach of a point, and some that are a little further. */
export type Near<Item> = (point: Point, reachPt: number) => readonly Item[];

const NOTHING: never[] = [];

function cellsAround({ x, y }: Point, reachPt: number): number[] {
  const cells: number[] = [];
  for (let row = cellOf(y - reachPt); row <= cellOf(y + reachPt); row++)
    for (let column = cellOf(x - reachPt); column <= cellOf(x + reachPt); column++)
      cells.push(row * CELLS_ACROSS + column);
  return cells;
}

/** Files items by place, so that looking around one costs the same on any size of sheet. */
export function indexByPlace<Item extends Point>(items: Iterable<Item>, radiusOf: (item: Item) => number): Near<Item> {
  const cells = new Array<Item[] | undefined>(CELLS_ACROSS ** 2);
  for (const item of items) for (const cell of cellsAround(item, radiusOf(item))) (cells[cell] ??= []).push(item);
  return (point, reachPt) => {
    if (reachPt === 0) return cells[cellOf(point.y) * CELLS_ACROSS + cellOf(point.x)] ?? NOTHING;
    const found = new Set<Item>();
    for (const cell of cellsAround(point, reachPt)) for (const item of cells[cell] ?? NOTHING) found.add(item);
    return [...found];
  };
}

export function indexFrames<Item extends Frame>(frames: Iterable<Item>): Near<Item> {
  return indexByPlace(frames, (frame) => frame.lengthPt / 2);
}

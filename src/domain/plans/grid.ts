import type { Frame, Point } from './geometry';

const CELL_PT = 48;

/** The cells repeat after 2.2 m, so a sheet of any size fits. */
const CELLS_ACROSS = 128;

const stepOf = (pt: number) => Math.floor(pt / CELL_PT);
const cellAt = (column: number, row: number) =>
  (row & (CELLS_ACROSS - 1)) * CELLS_ACROSS + (column & (CELLS_ACROSS - 1));

/** Gives every item that comes within reach of a point, and a few that do not. */
export type Near<Item> = (point: Point, reachPt: number) => readonly Item[];

const NOTHING: never[] = [];

function cellsAround({ x, y }: Point, wantedPt: number): number[] {
  const reachPt = Math.min(wantedPt, (CELLS_ACROSS * CELL_PT) / 2);
  const cells: number[] = [];
  for (let row = stepOf(y - reachPt); row <= stepOf(y + reachPt); row++)
    for (let column = stepOf(x - reachPt); column <= stepOf(x + reachPt); column++) cells.push(cellAt(column, row));
  return cells;
}

/** Files items by place, so that looking around one costs the same on any size of sheet. */
export function indexByPlace<Item extends Point>(items: Iterable<Item>, radiusOf: (item: Item) => number): Near<Item> {
  const cells = new Array<Item[] | undefined>(CELLS_ACROSS ** 2);
  for (const item of items) for (const cell of cellsAround(item, radiusOf(item))) (cells[cell] ??= []).push(item);
  return (point, reachPt) => {
    if (reachPt === 0) return cells[cellAt(stepOf(point.x), stepOf(point.y))] ?? NOTHING;
    const found = new Set<Item>();
    for (const cell of cellsAround(point, reachPt)) for (const item of cells[cell] ?? NOTHING) found.add(item);
    return [...found];
  };
}

export function indexFrames<Item extends Frame>(frames: Iterable<Item>): Near<Item> {
  return indexByPlace(frames, (frame) => frame.lengthPt / 2);
}

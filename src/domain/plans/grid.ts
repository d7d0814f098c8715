import type { Frame, Point } from './geometry';

const CELL_PT = 48;

/** Enough for the largest page that PDF allows. Whatever lies beyond shares the outermost cells. */
const CELLS_ACROSS = 300;

const cellOf = (pt: number) => Math.min(CELLS_ACROSS - 1, Math.max(0, Math.floor(pt / CELL_PT)));

function forEachCell({ x, y }: Point, reachPt: number, visit: (cell: number) => void): void {
  const lastColumn = cellOf(x + reachPt);
  const lastRow = cellOf(y + reachPt);
  for (let row = cellOf(y - reachPt); row <= lastRow; row++)
    for (let column = cellOf(x - reachPt); column <= lastColumn; column++) visit(row * CELLS_ACROSS + column);
}

/** Gives every item that comes within reach of a point, and some that are a little further. */
export type Near<Item> = (point: Point, reachPt: number) => Item[];

/** Files items by place, so that looking around one costs the same on any size of sheet. */
export function indexByPlace<Item extends Point>(items: Iterable<Item>, radiusOf: (item: Item) => number): Near<Item> {
  const cells = new Map<number, { item: Item; lastSearch: number }[]>();
  for (const item of items) {
    const entry = { item, lastSearch: 0 };
    forEachCell(item, radiusOf(item), (cell) => cells.get(cell)?.push(entry) ?? cells.set(cell, [entry]));
  }
  let search = 0;
  return (point, reachPt) => {
    const found: Item[] = [];
    search += 1;
    forEachCell(point, reachPt, (cell) => {
      for (const entry of cells.get(cell) ?? []) {
        if (entry.lastSearch !== search) found.push(entry.item);
        entry.lastSearch = search;
      }
    });
    return found;
  };
}

export function indexFrames<Item extends Frame>(frames: Iterable<Item>): Near<Item> {
  return indexByPlace(frames, (frame) => frame.lengthPt / 2);
}

import type { Size } from '../sizes/millimetres';
import { readFigure, readFigurePair } from '../sizes/read';
import { meaningOf } from './header-words';
import type { ListColumn } from './list';
import { readCell } from './read-cell';
import { dimensionIn, sizeKindOf } from './size-columns';
import type { Row } from './table';

/** Whether the size that was read from a row may not be its door's. */
type Suspicion = (cells: string[], size: Size) => boolean;

const SECOND_LEAF = /slave|passiv|inactive|second|standfl|stehfl|\bs leaf|2/i;

/** Beside a count of two leaves, a width below this is that of each. */
const NARROWEST_PAIR_MM = 1100;

/** The width is one leaf's, and another column gives a second leaf or counts two. */
export function oneLeafCheck(columns: ListColumn[]): Suspicion {
  const all = columns.map((column, index) => ({ ...column, index, meaning: meaningOf(column.header) }));
  const leaves = all.filter(({ meaning }) => dimensionIn(meaning) === 'width' && sizeKindOf(meaning) === 'leaf');
  if (!leaves.some(({ field }) => field === 'widthMm')) return () => false;
  // Of three leaf widths, one is the sum.
  const second = leaves.find(({ field, header }) => leaves.length === 2 && !field && SECOND_LEAF.test(header));
  const count = all.find(({ meaning }) => /^(?:(?:number|part) leaf|leaf(?: part)?)$/.test(meaning));
  return (cells, { widthMm }) =>
    Boolean(second && readFigure(cells[second.index] ?? '')?.value) ||
    (count !== undefined && cells[count.index] === '2' && widthMm < NARROWEST_PAIR_MM);
}

/** Beside `1981 x 762`, `1981 x 1524` is likelier a British pair of doors than a wide, low hatch. */
export function unclearOrderCheck(columns: ListColumn[], rows: Row[]): Suspicion {
  const index = columns.findIndex(({ field, order }) => field === 'size' && !order);
  const column = columns[index];
  if (!column) return () => false;
  const leadingHeightsMm = new Set<number | undefined>();
  for (const cell of new Set(rows.map(({ cells }) => cells[index] ?? ''))) {
    const { heightMm } = readCell(column, cell);
    if (heightMm !== readCell({ ...column, order: 'widthFirst' }, cell).heightMm) leadingHeightsMm.add(heightMm);
  }
  return (cells, { widthMm, heightMm }) =>
    leadingHeightsMm.has(widthMm) &&
    widthMm > heightMm &&
    readFigurePair(cells[index] ?? '')?.[0].isHeight === undefined;
}

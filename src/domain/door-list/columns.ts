import { meaningOf } from './header-words';
import { isLengthField, LIST_FIELDS, type ListColumn, type Mapping, type Units } from './list';
import { sharesSizeCell } from './mapping';
import { orderIn } from './size-columns';
import { memoize } from '../memoize';

export function columnsFor(headers: string[], mapping: Mapping, units: Units): ListColumn[] {
  return headers.map((header, index): ListColumn => {
    const field = LIST_FIELDS.find((candidate) => mapping[candidate] === index);
    if (!isLengthField(field)) return { header, ...(field && { field }) };
    const unit = units[field];
    const column = { header, field, ...(unit && unit !== 'bySize' && { unit }) };
    if (field !== 'widthMm' || !sharesSizeCell(mapping)) return column;
    const order = orderIn(meaningOf(header));
    return { ...column, field: 'size', ...(order && { order }) };
  });
}

/** Two lists' columns are the same if their headers are, and of equal headers the first is the first. */
const placesOf = memoize((columns: ListColumn[]): Map<string, number> => {
  const counts = new Map<string, number>();
  return new Map(
    columns.map(({ header }, index) => {
      const name = header.toLowerCase();
      const count = (counts.get(name) ?? 0) + 1;
      counts.set(name, count);
      return [`${count} ${name}`, index];
    }),
  );
});

/** For each column of `to`, where it stands in `from`, or −1. */
export const sourcesOf = memoize((from: ListColumn[], to: ListColumn[]): number[] =>
  Array.from(placesOf(to).keys(), (key) => placesOf(from).get(key) ?? -1),
);

/** The columns of `others` that `columns` lacks. */
export function missingFrom(columns: ListColumn[], others: ListColumn[]): ListColumn[] {
  const sources = sourcesOf(columns, others);
  return others.filter((_, index) => sources[index] === -1);
}

/** A row's cells under another list's columns. */
export function rearranged(cells: string[], from: ListColumn[], to: ListColumn[]): string[] {
  return sourcesOf(from, to).map((source) => cells[source] ?? '');
}

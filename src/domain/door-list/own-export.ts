import { rowOf, type Row } from './table';

/** The words by which this app's own export is known, in every language. */
export interface ExportWords {
  /** In each language, first the header of the column that marks a door as `dropped`. */
  resultHeaders: string[][];
  dropped: string[];
}

/**
 * Takes the result columns off a list that this app exported. Kept as the maker's, they would
 * stand in the next export as old measurements beside the new.
 */
export function withoutResults(rows: Row[], words: ExportWords) {
  const headers = rows[0]?.cells ?? [];
  const found = words.resultHeaders
    .map((all) => ({ all, columns: all.map((header) => headers.lastIndexOf(header)).filter((column) => column >= 0) }))
    .find(({ all, columns }) => 2 * columns.length > all.length);
  if (!found) return { rows, droppedRows: new Set<number>(), isOwnExport: false };

  const results = new Set(found.columns);
  const makersCells = (cells: string[]) => cells.filter((_, column) => !results.has(column));
  const isDropped = ({ cells }: Row) => words.dropped.includes(cells[found.columns[0] ?? -1] ?? '');
  return {
    rows: rows.map(({ row, cells }) => rowOf(row, makersCells(cells))),
    droppedRows: new Set(rows.filter(isDropped).map(({ row }) => row)),
    isOwnExport: true,
  };
}

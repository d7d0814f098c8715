import { AppError } from '../errors';

export const MAX_LIST_BYTES = 20 * 1024 * 1024;
export const MAX_LIST_ROWS = 50_000;
export const MAX_LIST_COLUMNS = 2000;

/** The header is looked for among this many rows. */
export const HEAD_ROWS = 100;

/** A row that holds something. Its cells are trimmed, and the blank ones at its end are left off. */
export interface Row {
  /** From 1, as a spreadsheet counts. */
  row: number;
  cells: string[];
}

/** A workbook's cell that is merged with those below it. */
export interface Span {
  column: number;
  firstRow: number;
  lastRow: number;
}

export interface Table {
  rows: Row[];
  spans?: Span[];
}

export function rowOf(row: number, texts: (string | undefined)[]): Row {
  const cells = [...texts].map((text) => text?.trim() ?? '');
  while (cells.at(-1) === '') cells.pop();
  return { row, cells };
}

/** Keeps the rows that hold something, and stops reading at the first sign that the file is past the limits. */
export function collectRows(source: Iterable<Row>): Row[] {
  const rows: Row[] = [];
  let width = 0;
  for (const row of source) {
    if (row.cells.length > 0) rows.push(row);
    width = Math.max(width, row.cells.length);
    if (width > MAX_LIST_COLUMNS) throw new AppError('listDamaged');
    if (rows.length > MAX_LIST_ROWS + HEAD_ROWS) throw new AppError('listTooLong');
    // Written out in full, each cell takes a byte at least.
    if (rows.length * width > MAX_LIST_BYTES) throw new AppError('listTooLarge');
  }
  return rows;
}

export function widthOf(rows: Row[]): number {
  return rows.reduce((width, { cells }) => Math.max(width, cells.length), 0);
}

const SAMPLE_CELLS = 499;

/** Enough of a column's filled cells, from all over the list, to judge the column by. */
export function sampleOf(rows: Row[], column: number): string[] {
  const filled = rows.map(({ cells }) => cells[column] ?? '').filter(Boolean);
  const step = Math.max(1, filled.length / SAMPLE_CELLS);
  return filled.filter((_, index) => index % step < 1);
}

/** For schedules that give each door a column, as ArchiCAD's do. */
export function transposed(rows: Row[]): Row[] {
  const columnAt = (column: number) => rows.map(({ cells }) => cells[column]);
  return collectRows(Array.from({ length: widthOf(rows) }, (_, column) => rowOf(column + 1, columnAt(column))));
}

/** A floor or a size that is merged over several doors holds for each. A door merged over two rows stays one door. */
export function withSpansFilled(rows: Row[], spans: Span[], numberColumn: number): Row[] {
  const startingAt = new Map(spans.map((span) => [`${span.firstRow},${span.column}`, span]));
  const open = new Map<number, { text: string; lastRow: number }>();
  return rows.map(({ row, cells }) => {
    cells.forEach((text, column) => {
      const span = startingAt.get(`${row},${column}`);
      if (span) open.set(column, { text, lastRow: span.lastRow });
    });
    const filled = [...cells];
    if (cells[numberColumn]) for (const [column, { text, lastRow }] of open) if (row <= lastRow) filled[column] = text;
    return rowOf(row, filled);
  });
}

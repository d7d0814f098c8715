import { unzipSync } from 'fflate';
import { formatValue } from 'hucre';
import { readXlsx, type Cell, type Sheet } from 'hucre/xlsx';
import { collectRows, MAX_LIST_BYTES, rowOf, type Row, type Table } from '../domain/door-list/table';
import { AppError } from '../domain/errors';
import { groupBy } from '../domain/group-by';
import type { Bytes } from '../ports';

/** A zip archive, or the older container of an XLS file and of a workbook with a password. */
export function isWorkbook(bytes: Bytes): boolean {
  return ['80,75,3,4', '208,207,17,224'].includes(bytes.subarray(0, 4).join());
}

/** By the archive's directory. The reader stops at an entry that turns out larger than it says there. */
function unpackedSize(bytes: Bytes): number {
  let size = 0;
  unzipSync(bytes, {
    filter: (entry) => {
      // An entry that states no size counts with the most that deflating can hide.
      size += entry.originalSize || entry.size * 1032;
      return false;
    },
  });
  return size;
}

const digitsOf = (text: string) => text.replace(/\D/g, '').replace(/^0+/, '');

/** What the cell shows, so that 1.10 and 007 stay door numbers; but a size that is shown rounded keeps its digits. */
function textOf({ value, style }: Cell): string {
  if (value instanceof Date) return formatValue(value, style?.numFmt ?? 'yyyy-mm-dd');
  if (typeof value !== 'number') return String(value ?? '');
  const stored = String(Number(value.toPrecision(15)));
  const shown = style?.numFmt ? formatValue(value, style.numFmt) : stored;
  return digitsOf(shown).includes(digitsOf(stored)) ? shown : stored;
}

function* rowsIn({ cells = new Map<string, Cell>() }: Sheet): Generator<Row> {
  const filled = [...cells].filter(([, { value }]) => value !== null);
  for (const [row, entries] of [...groupBy(filled, ([place]) => parseInt(place))].sort(([a], [b]) => a - b)) {
    const texts: string[] = [];
    for (const [place, cell] of entries) texts[Number(place.slice(place.indexOf(',') + 1))] = textOf(cell);
    yield rowOf(row + 1, texts);
  }
}

function tableOf(sheet: Sheet): Table & { name: string } {
  const spans = (sheet.merges ?? [])
    .filter(({ startRow, endRow }) => endRow > startRow)
    .map(({ startCol, startRow, endRow }) => ({ column: startCol, firstRow: startRow + 1, lastRow: endRow + 1 }));
  return { name: sheet.name, rows: collectRows(rowsIn(sheet)), spans };
}

/** The sheets, with the hidden ones last. */
export async function readWorkbook(bytes: Bytes): Promise<(Table & { name: string })[]> {
  try {
    if (unpackedSize(bytes) > MAX_LIST_BYTES) throw new AppError('listTooLarge');
    const { sheets } = await readXlsx(bytes, { readStyles: true, sparse: true, maxDecompressedBytes: MAX_LIST_BYTES });
    const isHidden = (sheet: Sheet) => Number(Boolean(sheet.hidden) || Boolean(sheet.veryHidden));
    return sheets.sort((a, b) => isHidden(a) - isHidden(b)).map(tableOf);
  } catch (cause) {
    throw cause instanceof AppError ? cause : new AppError('listDamaged', { cause });
  }
}

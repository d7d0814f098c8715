import { rangeRef, writeXlsx, type CellStyle } from 'hucre/xlsx';
import type { Unit } from '../../domain/sizes/millimetres';
import { readFigure } from '../../domain/sizes/read';
import { unpack } from '../../lists/parcels';
import type { Bytes } from '../../ports';
import { valueOf, type Sheet, type SheetCell, type SheetValue, type Tint } from './sheet';

const filled = (rgb: string, bold = false): CellStyle => ({
  fill: { type: 'pattern', pattern: 'solid', fgColor: { rgb } },
  font: { name: 'Calibri', size: 11, bold },
});

const TINTS: Record<Tint, CellStyle> = {
  ok: filled('E3F4E8'),
  warning: filled('FFE49E', true),
  error: filled('FAC4BF', true),
  changed: filled('CFE0FC', true),
};
const HEADER: CellStyle = { ...filled('E4E7EA', true), alignment: { wrapText: true, vertical: 'top' } };

/** With this format a cell stays text when the office edits it. */
const TEXT: CellStyle = { numFmt: '@' };

/** The number that is written exactly so. 1.10 and 007 are not, and stay text. */
function exactNumber(text: string, decimalMark: string): number | undefined {
  const number = Number(text.replace(decimalMark, '.'));
  return /^-?[\d.,]{1,11}$/.test(text) && String(number).replace('.', decimalMark) === text ? number : undefined;
}

function lengthNumber(text: string, unit: Unit): number | undefined {
  const figure = readFigure(text);
  if (!figure || figure.unit) return undefined;
  return unit === 'mm' ? (figure.grouped ?? figure.value) : figure.value;
}

/** Excel calls a workbook damaged if one cell holds more. */
const LONGEST_CELL = 32_767;

const fitted = (text: string) => (text.length > LONGEST_CELL ? `${text.slice(0, LONGEST_CELL - 1)}…` : text);

function widthFor(header: string, values: SheetValue[]): number {
  const texts = [...header.split(' '), ...values.slice(0, 1000).map(String)];
  return Math.min(50, 3 + Math.max(8, ...texts.map(({ length }) => length)));
}

export async function writeWorkbook({ name, columns, decimalMark, parcels }: Sheet): Promise<Bytes> {
  const rows = parcels.flatMap(unpack);
  const values = columns.map((_, column) =>
    rows.map((row) => valueOf(row[column] ?? '')).filter((value) => value !== ''),
  );
  const numberReaders = columns.map(({ isText, unit }, column): ((text: string) => number | undefined) | null => {
    if (isText) return null;
    if (unit) return (text) => lengthNumber(text, unit);
    const read = (text: string) => exactNumber(text, decimalMark);
    return values[column]?.every((value) => read(String(value)) !== undefined) ? read : null;
  });

  function cellOf(cell: SheetCell, column: number) {
    const written = valueOf(cell);
    const value =
      typeof written === 'number' ? written : written ? (numberReaders[column]?.(written) ?? fitted(written)) : null;
    const format = typeof value === 'string' ? TEXT : undefined;
    const style = typeof cell === 'object' ? { ...format, ...TINTS[cell.tint] } : format;
    return style ? { value, style } : value;
  }

  const sheet = {
    name,
    columns: columns.map(({ header }, column) => ({ width: widthFor(header, values[column] ?? []) })),
    rows: [columns.map(({ header }) => ({ value: header, style: HEADER })), ...rows.map((row) => row.map(cellOf))],
    freezePane: { rows: 1 },
    autoFilter: { range: rangeRef(0, 0, rows.length, columns.length - 1) },
  };
  return new Uint8Array(await writeXlsx({ sheets: [sheet] }));
}

import { formatCsvValue } from 'hucre/csv';
import type { Separator } from '../../domain/door-list/list';
import { unpack } from '../../lists/parcels';
import type { Bytes } from '../../ports';
import { valueOf, type Sheet, type SheetCell } from './sheet';

/** A basement's door -1.01 and a dash for "none" start as a formula does, and are none. */
const HARMLESS = /^(?:-\d+(?:[.,]\d+)?|-+)$/;

export function writeCsv({ columns, parcels }: Sheet, delimiter: Separator): Bytes {
  const fieldOf = (cell: SheetCell) => {
    const text = String(valueOf(cell)).trim();
    return text && formatCsvValue(text, { delimiter, escapeFormulae: !HARMLESS.test(text) });
  };
  const rows = [columns.map(({ header }) => header), ...parcels.flatMap(unpack)];
  // Without the byte-order mark Excel garbles umlauts.
  return new TextEncoder().encode(`\uFEFF${rows.map((row) => `${row.map(fieldOf).join(delimiter)}\r\n`).join('')}`);
}

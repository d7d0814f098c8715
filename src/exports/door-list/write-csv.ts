import { formatCsvValue } from 'hucre/csv';
import type { Separator } from '../../domain/door-list/list';
import { guarded } from '../../lists/formula-guard';
import { unpack } from '../../lists/parcels';
import type { Bytes } from '../../ports';
import { valueOf, type Sheet, type SheetCell } from './sheet';

export function writeCsv({ columns, parcels }: Sheet, delimiter: Separator): Bytes {
  const fieldOf = (cell: SheetCell) => {
    const text = String(valueOf(cell)).trim();
    return text && formatCsvValue(guarded(text), { delimiter });
  };
  const rows = [columns.map(({ header }) => header), ...parcels.flatMap(unpack)];
  // Without the byte-order mark Excel garbles umlauts.
  return new TextEncoder().encode(`\uFEFF${rows.map((row) => `${row.map(fieldOf).join(delimiter)}\r\n`).join('')}`);
}

import type { DecimalMark } from '../../domain/door-list/write-cell';
import type { Level } from '../../domain/measuring/deviation';
import type { Unit } from '../../domain/sizes/millimetres';
import type { Parcel } from '../../lists/parcels';

export type Tint = Level | 'changed';
export type SheetValue = string | number;
export type SheetCell = SheetValue | { value: SheetValue; tint: Tint };

/** The export as both formats take it. */
export interface Sheet {
  name: string;
  /** In a workbook, `isText` keeps door and room numbers from becoming numbers, and lengths with a `unit` become them. */
  columns: { header: string; isText: boolean; unit?: Unit }[];
  decimalMark: DecimalMark;
  parcels: Parcel<SheetCell[]>[];
}

export function tinted(value: SheetValue, tint: Tint | false | undefined): SheetCell {
  return tint ? { value, tint } : value;
}

export function valueOf(cell: SheetCell): SheetValue {
  return typeof cell === 'object' ? cell.value : cell;
}

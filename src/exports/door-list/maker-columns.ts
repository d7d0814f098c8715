import { cellsUnder } from '../../domain/door-list/apply-import';
import { missingFrom } from '../../domain/door-list/columns';
import { unitIn } from '../../domain/door-list/header-words';
import { isLengthField, LIST_FIELDS, newestFirst, type ListColumn, type ListField } from '../../domain/door-list/list';
import { isUnknown } from '../../domain/door-list/plan-import';
import { readCell } from '../../domain/door-list/read-cell';
import { isInSmallerUnit } from '../../domain/door-list/units';
import { writeLength, writeSize, type DecimalMark } from '../../domain/door-list/write-cell';
import { nominalOf, type Door, type NominalField } from '../../domain/doors/door';
import type { OrderState } from '../../domain/order/state';
import type { Wording } from '../../i18n/wording';
import { tinted, type SheetCell } from './sheet';

/** Enough doors to learn from how the maker writes a column. */
const MODEL_DOORS = 200;

function fieldsOf({ field }: Pick<ListColumn, 'field'>): NominalField[] {
  if (field === 'size') return ['widthMm', 'heightMm'];
  return field && field !== 'number' ? [field] : [];
}

/** For a column that the export adds, or that came without a header. */
export function ownHeader({ field, unit }: Omit<ListColumn, 'header'>, { t }: Wording): string {
  if (!field) return '';
  if (field === 'number') return t('door.number');
  const names = fieldsOf({ field }).map((one) => t(`door.field.${one}`));
  return names.join(' × ') + (unit ? ` (${unit})` : '');
}

/** The newest list's columns, those of earlier lists that a door still has, and one for each value that has none. */
function columnsOf({ lists }: OrderState, doors: Door[], wording: Wording): ListColumn[] {
  const used = new Set(doors.map((door) => door.original.row?.listId));
  const [newest, ...earlier] = newestFirst(lists).filter(({ id }) => used.has(id));
  const listed = earlier.reduce<ListColumn[]>(
    (columns, { layout }) => [...columns, ...missingFrom(columns, layout.columns).map(({ header }) => ({ header }))],
    newest?.layout.columns ?? [],
  );
  const covered = new Set(listed.flatMap((column) => [column.field, ...fieldsOf(column)]));
  const isNeeded = (field: ListField) =>
    field === 'number' ||
    doors.some((door) => !isUnknown(door[`edited.${field}`]) || !isUnknown(door.original.nominal[field]));
  const added = LIST_FIELDS.filter((field) => !covered.has(field) && isNeeded(field)).map((field): ListColumn => {
    const column = isLengthField(field) ? ({ field, unit: 'mm' } as const) : { field };
    return { ...column, header: ownHeader(column, wording) };
  });
  return [...listed, ...added];
}

/** The mark in the list's own lengths. Among millimetres, one before three digits marks the thousands. */
function decimalMarkIn(columns: ListColumn[], models: string[][]): DecimalMark | undefined {
  const marks = columns.flatMap(({ field, unit }, column) => {
    if (field !== 'size' && !isLengthField(field)) return [];
    const decimal = unit === 'mm' ? /\d([.,])(?!\d{3}\b)\d/ : /\d([.,])\d/;
    return models.flatMap((cells) => decimal.exec(cells[column] ?? '')?.[1] ?? []);
  });
  return marks[0] as DecimalMark | undefined;
}

/** The maker's part of the export: each cell as it came, unless the order now says something else. */
export function makerColumns(state: OrderState, doors: Door[], wording: Wording, usualMark: DecimalMark) {
  const columns = columnsOf(state, doors, wording);
  const models = doors.slice(0, MODEL_DOORS).map((door) => cellsUnder(columns, state, door));
  const decimalMark = decimalMarkIn(columns, models) ?? usualMark;

  function rewritten(door: Door, column: ListColumn, index: number, cell: string): string {
    const now = nominalOf(door);
    const [field = 'type'] = fieldsOf(column);
    const value = now[field];
    const like = (isModel: (read: unknown) => boolean) =>
      [cell, ...models.map((cells) => cells[index] ?? '')].find((text) => isModel(readCell(column, text)[field]));
    if (field === 'handing' && now.handing)
      return like((read) => read === value) ?? wording.t(`door.handing.${now.handing}`);
    if (typeof value !== 'number') return value ?? '';
    // In an empty column whose header names no unit, a bare figure could be read either way.
    const model = like(Boolean) ?? (unitIn(column.header) ? '' : '0 mm');
    const write = (pattern: string) =>
      column.field === 'size'
        ? writeSize(now, column, pattern, decimalMark)
        : writeLength(value, column.unit ?? 'mm', pattern, decimalMark);
    const text = write(model);
    // A bare 500 among centimetres would be turned down as stray millimetres when it is imported again.
    const isStray = fieldsOf(column).some(
      (one) => isLengthField(one) && isInSmallerUnit(one, now[one] ?? 0, column, text),
    );
    return isStray ? write(column.field === 'size' ? '0 mm x 0 mm' : '0 mm') : text;
  }

  function cellsOf(door: Door): SheetCell[] {
    const [before, now] = [door.original.nominal, nominalOf(door)];
    const cells = cellsUnder(columns, state, door);
    return columns.map((column, index) => {
      const cell = cells[index] ?? '';
      if (column.field === 'number') return door.number;
      const [fields, read] = [fieldsOf(column), readCell(column, cell)];
      const isChanged = fields.some((field) => now[field] !== before[field]);
      // A cell that could not be read, such as a wall "as existing", stays as long as nobody gave a value.
      const holds = fields.every((field) => read[field] === now[field] || (isUnknown(now[field]) && !isChanged));
      return tinted(holds ? cell : rewritten(door, column, index, cell), isChanged && 'changed');
    });
  }

  return { columns, decimalMark, cellsOf };
}

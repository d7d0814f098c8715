import type { Nominal } from '../doors/door';
import { normaliseNumber } from '../doors/number';
import { isInRange } from '../sizes/millimetres';
import { SMALLEST_DOOR_MM } from '../sizes/read';
import { oneLeafCheck, unclearOrderCheck } from './double-doors';
import { namesSizes } from './header';
import type { LengthField, ListColumn, Mapping } from './list';
import { isBlank, readCell, type CellValues } from './read-cell';
import type { Row } from './table';
import { isInSmallerUnit } from './units';

export type Rejection =
  | 'noNumber'
  | 'noWidth'
  | 'noHeight'
  | 'unreadableSize'
  | 'outOfRange'
  | 'otherUnit'
  | 'unclearOrder'
  | 'oneLeaf'
  | 'heading'
  | 'total'
  | 'repeatedHeader'
  | 'otherTable'
  | 'dropped';

export interface ListedDoor extends Row {
  kind: 'door';
  number: string;
  nominal: Nominal;
}

export type RowOutcome =
  | ListedDoor
  | (Row & { kind: 'rejected'; reason: Rejection })
  | (Row & { kind: 'duplicate'; number: string; firstRow: number });

export interface Reading {
  header: Row[];
  columns: ListColumn[];
  mapping: Mapping;
  /** The rows that an export of this app marks as no longer in the list. */
  droppedRows: ReadonlySet<number>;
}

const UNKNOWN = { type: '', wallMm: null, buildUpMm: null, floor: '', room: '', handing: null };

const TOTAL = /^(?:(?:grand |sub-?)?totals?|sum|(?:zwischen|gesamt|end)?summe|(?:ins)?gesamt|anzahl)(?=$|[\s:])/i;
const FLOOR_HEADING =
  /^(?=[^:]{1,40}$)(?:.*gescho(?:ss|ß)|.*\b(?:level|floor|storey|basement|ebene|etage)\b|[\d. ]*[eoudk]g$)/i;

function sizeFault(valueMm: number | undefined, cell: string, missing: Rejection): Rejection | undefined {
  if (valueMm === undefined) return isBlank(cell) ? missing : 'unreadableSize';
  if (!isInRange(valueMm)) return 'outOfRange';
  // Among millimetres, 88,5 and 2,01 are no doors of 89 and 2 mm.
  return valueMm < SMALLEST_DOOR_MM && /[.,⁵]/.test(cell) ? 'otherUnit' : undefined;
}

/** Forms number their columns in a row below the header. */
const countsColumns = (cells: string[]) => cells.length > 3 && cells.every((cell, index) => cell === String(index + 1));

function readRow({ row, cells }: Row, { columns, mapping }: Reading): ListedDoor | Rejection {
  if (countsColumns(cells)) return 'heading';
  const cellAt = (column = -1) => cells[column] ?? '';
  const values: CellValues = {};
  for (const index of Object.values(mapping))
    if (columns[index]) Object.assign(values, readCell(columns[index], cellAt(index)));
  const isStray = (field: LengthField) => {
    const column = columns[mapping[field] ?? -1];
    return column && isInSmallerUnit(field, values[field] ?? 0, column, cellAt(mapping[field]));
  };
  for (const field of ['wallMm', 'buildUpMm'] as const) if (isStray(field)) values[field] = null;
  const { number = '', widthMm = 0, heightMm = 0, ...rest } = values;

  const first = cells.find(Boolean) ?? '';
  const fault = isBlank(number)
    ? 'noNumber'
    : (sizeFault(values.widthMm, cellAt(mapping.widthMm), 'noWidth') ??
      sizeFault(values.heightMm, cellAt(mapping.heightMm), 'noHeight'));
  if (TOTAL.test(number) || (TOTAL.test(first) && (fault || /^\S+$/.test(first)))) return 'total';
  if (!fault && (['widthMm', 'heightMm'] as const).some(isStray)) return 'otherUnit';
  if (!fault) return { kind: 'door', row, cells, number, nominal: { ...UNKNOWN, ...rest, widthMm, heightMm } };
  const standsAlone = cells.filter(Boolean).length === 1;
  return standsAlone && (FLOOR_HEADING.test(first) || !/\d/.test(first)) ? 'heading' : fault;
}

function repeatsHeader({ cells }: Row, { header, mapping }: Reading): boolean {
  const labelsOf = (row: string[]) =>
    [mapping.number, mapping.widthMm, mapping.heightMm].map((column = -1) => normaliseNumber(row[column] ?? ''));
  const labels = labelsOf(cells);
  return labels.some(Boolean) && header.some((tier) => labelsOf(tier.cells).join('\n') === labels.join('\n'));
}

/** Door D5 of type "B" and handing "LH" names a width and a height too. */
function startsOtherTable(row: Row, { mapping }: Reading): boolean {
  return !row.cells.some((cell, column) => (column === mapping.number ? /\d/ : /^\d/).test(cell)) && namesSizes(row);
}

/** One outcome for each row. Of doors with one number the first is kept. */
export function readRows(rows: Row[], reading: Reading): RowOutcome[] {
  const firstRows = new Map<string, number>();
  let headingFloor = '';
  // Under a header with other columns, a height could be taken for a width.
  let inOtherTable = false;
  const isOneLeaf = oneLeafCheck(reading.columns);
  const hasUnclearOrder = unclearOrderCheck(reading.columns, rows);

  function outcomeOf(row: Row): ListedDoor | Rejection {
    const read = reading.droppedRows.has(row.row) ? 'dropped' : readRow(row, reading);
    if (typeof read === 'string' && repeatsHeader(row, reading)) {
      inOtherTable = false;
      return 'repeatedHeader';
    }
    if (typeof read === 'string' && startsOtherTable(row, reading)) inOtherTable = true;
    if (inOtherTable) return 'otherTable';
    if (typeof read === 'string') return read;
    if (isOneLeaf(read.cells, read.nominal)) return 'oneLeaf';
    return hasUnclearOrder(read.cells, read.nominal) ? 'unclearOrder' : read;
  }

  return rows.map((row): RowOutcome => {
    const door = outcomeOf(row);
    if (door === 'heading') headingFloor = row.cells.find((cell) => FLOOR_HEADING.test(cell)) ?? '';
    if (typeof door === 'string') return { ...row, kind: 'rejected', reason: door };

    const key = normaliseNumber(door.number);
    const firstRow = firstRows.get(key);
    if (firstRow) return { ...row, kind: 'duplicate', number: door.number, firstRow };
    firstRows.set(key, row.row);
    if (reading.mapping.floor === undefined) door.nominal.floor = headingFloor;
    return door;
  });
}

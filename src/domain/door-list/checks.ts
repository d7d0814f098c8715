import { readFigure, readFigurePair, SMALLEST_DOOR_MM } from '../sizes/read';
import { LENGTH_FIELDS, type LengthField, type Mapping, type Separator, type Units } from './list';
import { isBlank } from './read-cell';
import type { ListedDoor, RowOutcome } from './rows';
import type { Row } from './table';

/** What keeps a list from being imported until the user has changed a choice or the file. */
export type Problem =
  | { kind: 'encoding' | 'empty' | 'noNumberColumn' | 'noSizeColumn' | 'noDoors' }
  | { kind: 'unit'; field: LengthField }
  | { kind: 'openQuote'; row: number };

/** What is imported, but worth a look: how often it occurs, and the first case. */
export interface Doubt {
  about: 'smallSize' | 'wallMm' | 'buildUpMm' | 'handing';
  count: number;
  row: number;
  cell: string;
}

export function mappingProblem(mapping: Mapping, units: Units): Problem | undefined {
  if (mapping.number === undefined) return { kind: 'noNumberColumn' };
  if (mapping.widthMm === undefined || mapping.heightMm === undefined) return { kind: 'noSizeColumn' };
  const field = LENGTH_FIELDS.find((length) => mapping[length] !== undefined && !units[length]);
  return field && { kind: 'unit', field };
}

/** A quotation mark that is never closed makes one cell of the rows after it, and their doors would be lost. */
function swallowsDoors({ cells }: Row, { number = 0, widthMm = 0, heightMm = 0 }: Mapping, separator: Separator) {
  const isSize = (cell = '') => readFigure(cell.trim()) ?? readFigurePair(cell);
  const isDoor = (line: string[]) => line[number] && isSize(line[widthMm]) && isSize(line[heightMm]);
  const laterLines = cells.filter((cell) => /[\r\n]/.test(cell)).flatMap((cell) => cell.split(/[\r\n]/).slice(1));
  return laterLines.some((line) => isDoor(line.split(separator)));
}

export function rowsProblem(
  outcomes: RowOutcome[],
  mapping: Mapping,
  separator: Separator | null,
): Problem | undefined {
  const swallowing = separator && outcomes.find((outcome) => swallowsDoors(outcome, mapping, separator));
  if (swallowing) return { kind: 'openQuote', row: swallowing.row };
  if (outcomes.some(({ kind }) => kind === 'door')) return undefined;
  const unnumbered = outcomes.filter((outcome) => outcome.kind === 'rejected' && outcome.reason === 'noNumber');
  return { kind: 2 * unnumbered.length > outcomes.length ? 'noNumberColumn' : 'noDoors' };
}

export function doubtsAbout(doors: ListedDoor[], mapping: Mapping): Doubt[] {
  function doubt(about: Doubt['about'], column = -1, holds: (door: ListedDoor, cell: string) => boolean): Doubt[] {
    const cases = doors.filter((door) => holds(door, door.cells[column] ?? ''));
    return cases.slice(0, 1).map(({ row, cells }) => ({ about, count: cases.length, row, cell: cells[column] ?? '' }));
  }
  return [
    ...doubt(
      'smallSize',
      mapping.number,
      ({ nominal }) => Math.min(nominal.widthMm, nominal.heightMm) < SMALLEST_DOOR_MM,
    ),
    ...(['wallMm', 'buildUpMm', 'handing'] as const).flatMap((field) =>
      doubt(field, mapping[field], ({ nominal }, cell) => nominal[field] === null && !isBlank(cell)),
    ),
  ];
}

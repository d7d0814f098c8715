import { readFigure } from '../sizes/read';
import { meaningOf } from './header-words';
import { LIST_FIELDS, type ListField, type Mapping } from './list';
import { readHanding } from './read-cell';
import { dimensionIn, proposeSizeColumns, type Candidate } from './size-columns';

interface Rule {
  field: ListField;
  /** Patterns for what a header means, the best first. */
  meanings: RegExp[];
  /** A column in which no cell passes gives way to one in which some do. */
  suits?: (cell: string) => unknown;
}

const RULES: Rule[] = [
  {
    field: 'number',
    meanings: [
      /^door (?:opening |element )?(?:number|mark|tag)(?: number| mark| id| door)*$/,
      /^mark(?: number)?$/,
      /^door id(?: number)?$/,
      /^(?:element|opening) (?:number|mark|tag)$/,
      /^(?:unknown |position |element |room |floor )*door (?:number|mark|id)(?: unknown| position| name)*$/,
      /^door(?: position(?: number)?)?$/,
      /^tag(?: number| id)?$/,
      /^(?:element |opening )?id(?: number)?$/,
      /^(?:element )?position(?: number)?$|^number$/,
      /^running(?: number)?$/,
    ],
  },
  {
    field: 'wallMm',
    meanings: [/wall (?:thickness|width)|thickness wall|^structural thickness$/, /throat/, /^wall$/],
    suits: readFigure,
  },
  { field: 'buildUpMm', meanings: [/buildUp/, /^floor thickness$/], suits: readFigure },
  { field: 'handing', meanings: [/^(?:door |leaf |opening |unknown )*handing/], suits: readHanding },
  { field: 'floor', meanings: [/^(?:door |room |position )?floor(?: name| number| id)?$/], suits: Boolean },
  {
    field: 'room',
    meanings: [
      /^(?:door )?room(?: number| id)?$/,
      /^(?:door )?room(?: number)? name$/,
      /to room(?: number| name)?$|^room to$/,
      /(?:from|unknown) room(?: number| name)?$|^room from$/,
    ],
    suits: Boolean,
  },
  {
    field: 'type',
    meanings: [
      /^(?:door|element) type(?: mark| name| unknown)?$/,
      /^type(?: name)?$/,
      /^type mark$|^family type$/,
      /^(?:door )?leaf type$/,
      /^(?:door )?family(?: name)?$/,
    ],
    suits: Boolean,
  },
];

/** The fields that a cell would name if it were a header. */
export function fieldsNamedBy(cell: string): ListField[] {
  const meaning = meaningOf(cell);
  const rule = RULES.find(({ meanings }) => meanings.some((pattern) => pattern.test(meaning)));
  if (rule) return [rule.field];
  const dimension = dimensionIn(meaning);
  if (dimension === 'both') return ['widthMm', 'heightMm'];
  return dimension ? [`${dimension}Mm`] : [];
}

/** 1, 2, 3 … counts the rows. It is the door number only if no column with as good a header is. */
const countsRows = ({ cells }: Candidate) =>
  cells.length > 1 && cells.slice(0, 3).every((cell, index) => cell === String(index + 1));

/** A bare "Door" heads the numbers in one list and, where its cells repeat, the types in another. */
function candidateOf(header: string, index: number, cells: string[] = []): Candidate {
  const meaning = meaningOf(header);
  const repeats = cells.length > 2 && 2 * new Set(cells).size <= cells.length;
  return { index, cells, meaning: meaning === 'door' && repeats ? 'door type' : meaning };
}

/** `samples` holds some cells of each column. */
export function proposeMapping(headers: string[], samples: string[][]): Mapping {
  const candidates = headers
    .map((header, index) => candidateOf(header, index, samples[index]))
    .sort((a, b) => Number(countsRows(a)) - Number(countsRows(b)));
  const mapping: Mapping = proposeSizeColumns(candidates);
  for (const { field, meanings, suits } of RULES) {
    const free = candidates.filter(({ index }) => !Object.values(mapping).includes(index));
    const named = meanings.flatMap((pattern) => free.filter(({ meaning }) => pattern.test(meaning)));
    const chosen =
      named.find(({ cells }) => !suits || cells.some((cell) => suits(cell))) ??
      named.find(({ cells }) => cells.length === 0);
    if (chosen) mapping[field] = chosen.index;
  }
  return mapping;
}

/** Gives a field another column, or none. Only width and height can share one. */
export function remapped(mapping: Mapping, field: ListField, column: number | undefined): Mapping {
  const isSize = (one: ListField) => one === 'widthMm' || one === 'heightMm';
  const result: Mapping = {};
  for (const other of LIST_FIELDS) {
    const isTaken = mapping[other] === column && !(isSize(other) && isSize(field));
    const kept = other === field ? column : isTaken ? undefined : mapping[other];
    if (kept !== undefined) result[other] = kept;
  }
  return result;
}

export function sharesSizeCell({ widthMm, heightMm }: Mapping): boolean {
  return widthMm !== undefined && widthMm === heightMm;
}

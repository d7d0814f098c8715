import { readFigure, readFigurePair } from '../sizes/read';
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

/** As programs and IFC write it. No plan shows one. */
const GUID = /^\{?[\da-f]{8}-[\da-f-]{26,}\}?$|^[0-3][\w$]{21}$/i;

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
      /^(?:element )?position(?: number)?$|^number$|^unique door name$/,
      /^unique /,
      /^running(?: number)?$/,
    ],
    suits: (cell) => !GUID.test(cell),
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

const looksLikeNumber = (cell: string) =>
  /^(?=.*\d)(?:\S{1,16}|(?:\S{1,3}|door) \d\S*)$/i.test(cell) && !readFigurePair(cell);

/** Some headers mean one thing in one list and another in the next, and only the cells or a neighbour can tell. */
function meaningIn(header: string, nextHeader: string, cells: string[]): string {
  // "WD" is a Wanddicke, unless it stands before an American "HGT".
  const meaning = meaningOf(/\bhg?t\b/i.test(nextHeader) ? header.replace(/\bwd\b/i, 'width') : header);
  const repeats = cells.length > 2 && 2 * new Set(cells).size <= cells.length;
  if (meaning === 'door' && repeats) return 'door type';
  if (!/^(?:door |element )?name$/.test(meaning)) return meaning;
  return new Set(cells.filter(looksLikeNumber)).size > 0.75 * cells.length ? `unique ${meaning}` : 'family';
}

/** Beside a name such as `D1`, a tag or id of digits alone is the CAD program's own, as in IFC. */
function isElementId({ meaning, cells }: Candidate, all: Candidate[]): boolean {
  return (
    /^(?:tag|(?:element )?id)$/.test(meaning) &&
    cells.every((cell) => /^\d+$/.test(cell)) &&
    all.some((name) => name.meaning.startsWith('unique') && !name.cells.some((cell) => cell.includes(' ')))
  );
}

/** `samples` holds some cells of each column. */
export function proposeMapping(headers: string[], samples: string[][]): Mapping {
  const candidates = headers
    .map((header, index): Candidate => {
      const cells = samples[index] ?? [];
      return { index, cells, meaning: meaningIn(header, headers[index + 1] ?? '', cells) };
    })
    .sort((a, b) => Number(countsRows(a)) - Number(countsRows(b)));
  const mapping: Mapping = proposeSizeColumns(candidates);
  const shown = candidates.filter((candidate) => !isElementId(candidate, candidates));
  for (const { field, meanings, suits } of RULES) {
    const free = shown.filter(({ index }) => !Object.values(mapping).includes(index));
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

import { z } from 'zod';
import { normaliseNumber } from '../doors/number';
import { AppError } from '../errors';
import { doubtsAbout, mappingProblem, rowsProblem, type Doubt, type Problem } from './checks';
import { columnsFor } from './columns';
import { findHeader, headerAround, isDoorList } from './header';
import { meaningOf, unitIn } from './header-words';
import { LENGTH_FIELDS, mappingSchema, unitsSchema, type Layout, type Mapping, type Units } from './list';
import { proposeMapping } from './mapping';
import { withoutResults, type ExportWords } from './own-export';
import { readRows, type RowOutcome } from './rows';
import { sizeKindOf } from './size-columns';
import { headersOf } from './stacked-header';
import {
  HEAD_ROWS,
  MAX_LIST_ROWS,
  sampleOf,
  transposed,
  widthOf,
  withSpansFilled,
  type Row,
  type Table,
} from './table';
import { proposeUnits } from './units';

/** What the user has set in the preview. The rest is proposed. */
export interface TableChoices {
  /** 0 for a list without a header. */
  headerRow?: number;
  mapping?: Mapping;
  units?: Units;
}

/** What the user set for an earlier list with these headers. */
export const rememberedSchema = z.object({
  signature: z.string(),
  mapping: mappingSchema.optional(),
  units: unitsSchema.optional(),
});

export interface TableContext {
  separator: Layout['separator'];
  remembered: z.infer<typeof rememberedSchema>[];
  exportWords: ExportWords;
}

export interface TableReading {
  /** The rows that can be chosen as the header. */
  head: { row: number; text: string }[];
  headerRow: number;
  signature: string;
  layout: Layout;
  /** A few cells of each column. */
  examples: string[][];
  mapping: Mapping;
  units: Units;
  remarks: ('remembered' | 'transposed' | 'ownExport')[];
  doubts: Doubt[];
  problem?: Problem;
  outcomes: RowOutcome[];
}

const SHOWN_CHARACTERS = 80;

function chosenHeader(rows: Row[], headerRow: number | undefined): Row[] {
  if (headerRow === undefined) return findHeader(rows);
  const index = rows.findIndex(({ row }) => row === headerRow);
  return index < 0 ? [] : headerAround(rows, index);
}

function unitsInHeaders(headers: string[], mapping: Mapping): Units {
  return Object.fromEntries(LENGTH_FIELDS.map((field) => [field, unitIn(headers[mapping[field] ?? -1] ?? '')]));
}

function examplesOf(sample: string[]): string[] {
  return [...new Set(sample)].slice(0, 3).map((cell) => cell.slice(0, SHOWN_CHARACTERS));
}

export function readTable(table: Table, choices: TableChoices, context: TableContext): TableReading {
  const isTransposed = table.rows.length <= HEAD_ROWS && !isDoorList(table.rows) && isDoorList(transposed(table.rows));
  const upright = isTransposed ? transposed(table.rows) : table.rows;
  const { rows, droppedRows, isOwnExport } = withoutResults(upright, context.exportWords);

  const header = chosenHeader(rows, choices.headerRow);
  const body = rows.filter(({ row }) => row > (header.at(-1)?.row ?? 0));
  if (body.length > MAX_LIST_ROWS) throw new AppError('listTooLong');
  const headers = headersOf(header, widthOf([...header, ...body]));
  const signature = normaliseNumber(headersOf(header).join('|'));
  const remembered = context.remembered.find((earlier) => signature && earlier.signature === signature);

  const samples = headers.map((_, column) => sampleOf(body, column));
  const mapping = choices.mapping ?? remembered?.mapping ?? proposeMapping(headers, samples);
  const stated = { ...unitsInHeaders(headers, mapping), ...remembered?.units };
  const units = proposeUnits(mapping, samples, stated, choices.units ?? {});
  const columns = columnsFor(headers, mapping, units);
  const sizeKind = sizeKindOf(
    [mapping.widthMm, mapping.heightMm].map((at = -1) => meaningOf(headers[at] ?? '')).join(' '),
  );

  const unreadable: Problem | undefined = rows.length === 0 ? { kind: 'empty' } : mappingProblem(mapping, units);
  const spans = rows === table.rows ? (table.spans ?? []) : [];
  const filled = spans.length > 0 ? withSpansFilled(body, spans, mapping.number ?? 0) : body;
  const outcomes = unreadable ? [] : readRows(filled, { header, columns, mapping, droppedRows });
  const doors = outcomes.filter((outcome) => outcome.kind === 'door');
  const remarks = { remembered: Boolean(remembered), transposed: isTransposed, ownExport: isOwnExport };

  return {
    head: rows.slice(0, HEAD_ROWS).map(({ row, cells }) => ({ row, text: summaryOf(cells) })),
    headerRow: choices.headerRow ?? header[0]?.row ?? 0,
    signature,
    layout: { columns, separator: context.separator, sizeKind },
    examples: samples.map(examplesOf),
    mapping,
    units,
    remarks: (['remembered', 'transposed', 'ownExport'] as const).filter((remark) => remarks[remark]),
    doubts: doubtsAbout(doors, mapping),
    problem: unreadable ?? rowsProblem(outcomes, mapping, context.separator),
    outcomes,
  };
}

/** A row in one line, for the user to know it by. */
export function summaryOf(cells: string[]): string {
  return cells.filter(Boolean).join(' · ').slice(0, SHOWN_CHARACTERS).replace(/\s+/g, ' ');
}

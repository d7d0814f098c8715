import { best } from '../domain/door-list/best';
import { isDoorList } from '../domain/door-list/header';
import type { Separator } from '../domain/door-list/list';
import { readTable, type TableChoices, type TableContext, type TableReading } from '../domain/door-list/read-table';
import { MAX_LIST_BYTES } from '../domain/door-list/table';
import { AppError } from '../domain/errors';
import { EXPORT_WORDS } from '../exports/door-list/export-words';
import type { Bytes } from '../ports';
import { decode, proposeSeparator, readText } from './read-text';
import { isWorkbook, readWorkbook } from './read-workbook';

export interface ListChoices extends TableChoices {
  encoding?: string;
  separator?: Separator;
  sheet?: string;
}

/** What this tablet keeps from earlier imports. */
export interface ListMemory extends Pick<TableContext, 'remembered'> {
  encoding: string;
}

export interface ListReading extends TableReading {
  source:
    | { kind: 'text'; encoding: string; hasByteOrderMark: boolean }
    | { kind: 'workbook'; sheet: string; sheets: string[]; otherLists: string[] };
}

async function readAsWorkbook(bytes: Bytes, choices: ListChoices, context: TableContext): Promise<ListReading> {
  const sheets = await readWorkbook(bytes);
  const lists = sheets.filter(({ rows }) => isDoorList(rows));
  const sheet =
    sheets.find(({ name }) => name === choices.sheet) ?? lists[0] ?? best(sheets, ({ rows }) => rows.length);
  if (!sheet) throw new AppError('listDamaged');
  const otherLists = lists.filter((list) => list !== sheet).map(({ name }) => name);
  return {
    ...readTable(sheet, choices, context),
    source: { kind: 'workbook', sheet: sheet.name, sheets: sheets.map(({ name }) => name), otherLists },
  };
}

export async function readList(bytes: Bytes, choices: ListChoices, memory: ListMemory): Promise<ListReading> {
  if (bytes.length > MAX_LIST_BYTES) throw new AppError('listTooLarge');
  const context = { separator: null, remembered: memory.remembered, exportWords: EXPORT_WORDS };
  if (isWorkbook(bytes)) return readAsWorkbook(bytes, choices, context);

  const encoding = choices.encoding ?? memory.encoding;
  const { text, hasByteOrderMark } = decode(bytes, encoding);
  const source = { kind: 'text', encoding, hasByteOrderMark } as const;
  if (text === null) return { ...readTable({ rows: [] }, {}, context), source, problem: { kind: 'encoding' } };
  const separator = choices.separator ?? proposeSeparator(text);
  return { ...readTable({ rows: readText(text, separator) }, choices, { ...context, separator }), source };
}

import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { streamCsvRows } from 'hucre/csv';
import { best } from '../domain/door-list/best';
import { listScoreOf } from '../domain/door-list/header';
import { SEPARATORS, type Separator } from '../domain/door-list/list';
import { collectRows, HEAD_ROWS, MAX_LIST_COLUMNS, rowOf, type Row } from '../domain/door-list/table';
import type { Bytes } from '../ports';
import { unguarded } from './formula-guard';

/** The text is null if the bytes are not in that encoding. A byte-order mark overrules the choice. */
export function decode(bytes: Bytes, chosen: string): { text: string | null; hasByteOrderMark: boolean } {
  const marked = getBOMEncoding(bytes);
  const decoder = new TextDecoder(marked ?? chosen, { fatal: true });
  const hasByteOrderMark = marked !== null;
  try {
    const text = decoder.decode(bytes);
    return { text: text.includes('\0') ? null : text, hasByteOrderMark };
  } catch {
    return { text: null, hasByteOrderMark };
  }
}

function* rowsIn(text: string, delimiter: Separator): Generator<Row> {
  let row = 0;
  // A quoted cell is one only if its mark follows the separator at once, and people type a space there.
  const closedUp = text.replace(new RegExp(`[${delimiter}] +(?="[^"])`, 'g'), delimiter);
  for (const cells of streamCsvRows(closedUp, { delimiter })) {
    row += 1;
    if (cells.some(Boolean)) yield rowOf(row, (cells as string[]).map(unguarded));
  }
}

export function readText(text: string, separator: Separator): Row[] {
  return collectRows(rowsIn(text, separator));
}

const HEAD_CHARACTERS = 64_000;

/** The separator that gives a door list's header. Counting them would be misled by titles and decimal commas. */
export function proposeSeparator(text: string): Separator {
  const scoreOf = (separator: Separator) => {
    const rows = [...rowsIn(text.slice(0, HEAD_CHARACTERS), separator)]
      .filter(({ cells }) => cells.length > 0 && cells.length <= MAX_LIST_COLUMNS)
      .slice(0, HEAD_ROWS);
    const split = rows.filter(({ cells }) => cells.length > 1).length;
    return split === 0 ? 0 : listScoreOf(rows) + split / (HEAD_ROWS + 1);
  };
  return best(SEPARATORS, scoreOf) ?? ';';
}

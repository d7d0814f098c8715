// In a CSV file only an apostrophe keeps a spreadsheet from running a text as a formula. A text
// that has apostrophes there already gets one more, so that reading takes off only the guard.
const FORMULA_START = /^'*[=+\-@]/;

/** A basement's door -1.01, a deviation of -15 and a dash for "none" start as a formula does, and are none. */
const HARMLESS = /^(?:-\d+(?:[.,]\d+)?|-+)$/;

export function guarded(text: string): string {
  return FORMULA_START.test(text) && !HARMLESS.test(text) ? `'${text}` : text;
}

/** Also of `="007"`, which other programs write to keep Excel from making a number of it. */
export function unguarded(cell: string): string {
  if (cell.startsWith('="') && cell.endsWith('"')) return cell.slice(2, -1);
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}

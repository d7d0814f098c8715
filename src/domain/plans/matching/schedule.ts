import { memoize } from '../../memoize';
import { seenFrom } from '../geometry';
import { indexFrames } from '../grid';
import type { Label } from './labels';
import { patternOf } from './numbers';
import { areAligned, phrasesBeside, type Sheet } from './sheet';
import { NUMBER_HEADER } from './vocabulary';

// In font sizes.
const TALLEST_ROW = 5;
const USUAL_ROW = 3;
const NEXT_CELLS = 40;

const MANY_ROWS = 6;

const rowsApart = (upper: Label, lower: Label) => seenFrom(upper, lower).y / upper.sizePt;

/** Labels that stand one below another, from the top. */
function columnsOf(labels: Label[]): Label[][] {
  const near = indexFrames(labels);
  const next = new Map<Label, Label>();
  const continuing = new Set<Label>();
  for (const label of labels) {
    const [below] = near(label, TALLEST_ROW * label.sizePt)
      .filter(
        (other) => rowsApart(label, other) > 0.7 && rowsApart(label, other) < TALLEST_ROW && areAligned(label, other),
      )
      .sort((a, b) => rowsApart(label, a) - rowsApart(label, b));
    if (!below || continuing.has(below)) continue;
    next.set(label, below);
    continuing.add(below);
  }
  return labels
    .filter((label) => !continuing.has(label))
    .map((top) => {
      const column = [top];
      for (let label = next.get(top); label; label = next.get(label)) column.push(label);
      return column;
    });
}

/** Other tags on the same line are a corridor's doors, not a row's cells. */
const cellsBeside = memoize((sheet: Sheet, label: Label) =>
  phrasesBeside(sheet, label.phrase, NEXT_CELLS).filter(({ text }) => patternOf(text) !== patternOf(label.text)),
);

/** How many of a row's cells have another row's cell in their column. A row can also be one line of text. */
function sharedColumns(sheet: Sheet, row: Label, other: Label): number {
  const cells = cellsBeside(sheet, row).filter((cell) =>
    cellsBeside(sheet, other).some((each) => areAligned(cell, each)),
  );
  return cells.length + Math.min(...[row, other].map(({ after }) => after.split(' ').length - 1));
}

function standsUnderHeader(sheet: Sheet, top: Label): boolean {
  return sheet.near(top, 6 * top.sizePt).some((header) => {
    if (!NUMBER_HEADER.test(header.text)) return false;
    const { x, y } = seenFrom(top, header);
    return y < 0 && y > -6 * top.sizePt && Math.abs(x) < (top.lengthPt + header.lengthPt) / 2 + top.sizePt;
  });
}

function isSchedule(sheet: Sheet, column: Label[]): boolean {
  const [top] = column;
  if (!top || column.length < 2) return false;
  const pairs = column.slice(1).map((lower, index) => [column[index] ?? top, lower] as const);
  const mostRows = (holds: (upper: Label, lower: Label) => boolean) =>
    pairs.filter((pair) => holds(...pair)).length >= 0.6 * pairs.length;
  if (standsUnderHeader(sheet, top)) return mostRows((upper, lower) => sharedColumns(sheet, upper, lower) >= 1);
  // Like rooms above each other line their tags up too, but further apart or each in its outline.
  const tallest = column.length >= MANY_ROWS ? TALLEST_ROW : USUAL_ROW;
  const isBare = ({ phrase: { outline } }: Label) => !outline || outline.shape === 'box';
  return (
    column.length >= 3 &&
    mostRows(
      (upper, lower) => isBare(lower) && rowsApart(upper, lower) < tallest && sharedColumns(sheet, upper, lower) >= 2,
    )
  );
}

/** A heading for a storey can part a row or two from the rest. */
function continues(schedule: Label[], label: Label): boolean {
  return [schedule[0], schedule.at(-1)].some(
    (end) =>
      end?.phrase.pen === label.phrase.pen &&
      areAligned(end, label) &&
      Math.abs(rowsApart(end, label)) < 2 * TALLEST_ROW,
  );
}

/** A schedule lists numbers in a close column, each with further cells in its row. Its rows are no hits at all. */
export function withoutScheduleRows(sheet: Sheet, labels: Label[]): Label[] {
  const schedules = columnsOf(labels).filter((column) => isSchedule(sheet, column));
  const rows = new Set(schedules.flat());
  const isStrayRow = (label: Label) =>
    schedules.some((schedule) => continues(schedule, label)) && cellsBeside(sheet, label).length >= 2;
  return labels.filter((label) => !rows.has(label) && !isStrayRow(label));
}

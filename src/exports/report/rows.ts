import type { Alignment, Paint, Pen } from '../pdf/pen';
import { caption, HAIRLINE, INKS, lineHeight, words, type Words } from '../pdf/styles';
import { BOTTOM, LEFT, type Flow } from './flow';

export const PAD = 5;
const PAD_Y = 3.5;

/** A row up to this height moves to the next page whole. A higher one flows on. */
const KEPT_WHOLE = 110;

export interface Cell {
  width: number;
  /** Paragraphs, one below another. */
  content: (Words | false | '' | null | undefined)[];
  align?: Exclude<Alignment, 'centre'>;
}

interface RowLook {
  /** Around each cell, in place of the rule below the row. */
  frame?: Paint;
  ruled?: boolean;
}

/** Where a row began. */
export interface Anchor {
  pen: Pen;
  y: number;
}

const heightOf = (lines: Words[]) => lines.reduce((sum, line) => sum + lineHeight(line), 2 * PAD_Y);

/** Takes from `lines` those that fit into `room`. */
function takeFitting(lines: Words[], room: number): Words[] {
  let used = 2 * PAD_Y;
  const overflow = lines.findIndex((line) => (used += lineHeight(line)) > room + 0.01);
  return lines.splice(0, overflow < 0 ? lines.length : overflow);
}

/** Cells side by side. All of the report's text is set by this, so any of it can run over any number of pages. */
export function drawRow(flow: Flow, cells: Cell[], { frame, ruled = !frame }: RowLook = {}): Anchor {
  const columns = cells.map((cell) => ({
    ...cell,
    lines: cell.content.flatMap((paragraph) =>
      paragraph
        ? flow.pen.type.wrap(paragraph.text, paragraph, cell.width - 2 * PAD).map((text) => ({ ...paragraph, text }))
        : [],
    ),
  }));
  flow.need(Math.min(KEPT_WHOLE, Math.max(...columns.map(({ lines }) => heightOf(lines)))));
  const anchor = { pen: flow.pen, y: flow.y };

  for (;;) {
    const { pen, y } = flow;
    const shown = columns.map((column) => ({ ...column, lines: takeFitting(column.lines, BOTTOM - y) }));
    const height = Math.max(...shown.map(({ lines }) => heightOf(lines)));
    let x = LEFT;
    for (const { width, lines, align } of shown) {
      if (frame) pen.box({ x, y, width, height }, frame);
      let top = y + PAD_Y;
      for (const line of lines) {
        pen.text(line, { x: align === 'right' ? x + width - PAD : x + PAD, y: top }, align);
        top += lineHeight(line);
      }
      x += width;
    }
    flow.y += height;
    if (ruled) pen.line({ x: LEFT, y: flow.y }, { x, y: flow.y }, HAIRLINE);
    if (columns.every(({ lines }) => lines.length === 0)) return anchor;
    flow.need(Infinity);
  }
}

/** A small caption above its value. */
export function fact(label: string, value: Words | string, width: number): Cell {
  return { width, content: [caption(label), typeof value === 'string' ? words(value || '–') : value] };
}

export type Column = Omit<Cell, 'content'> & { title: string };

/** A table whose head is repeated on each page. `drawBody` adds its rows, with each cell's content in the columns' order. */
export function drawTable(
  flow: Flow,
  columns: Column[],
  drawBody: (addRow: (...contents: Cell['content'][]) => Anchor) => void,
): void {
  const heads = columns.map((column) => ({ ...column, content: [caption(column.title, INKS.ink)] }));
  const drawHead = () => drawRow(flow, heads, { frame: { fill: INKS.shade, stroke: INKS.shade, weight: 0.3 } });
  flow.need(KEPT_WHOLE / 2);
  drawHead();
  flow.under(drawHead, () =>
    drawBody((...contents) =>
      drawRow(
        flow,
        columns.map((column, index) => ({ ...column, content: contents[index] ?? [] })),
      ),
    ),
  );
}

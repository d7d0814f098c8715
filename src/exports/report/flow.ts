import { PageSizes } from '@cantoo/pdf-lib';
import type { Document } from '../pdf/document';
import { createPen, type Pen } from '../pdf/pen';

export const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;

/** The left margin takes the holes of a binder. */
export const LEFT = 57;
export const WIDTH = PAGE_WIDTH - LEFT - 34;
const TOP = 40;
export const BOTTOM = PAGE_HEIGHT - 68;

/** A4 pages that are filled from top to bottom. `pen` and `y` are where the next thing goes. */
export function createFlow({ pdf, type }: Document) {
  const pens: Pen[] = [];
  const runningHeads: (() => void)[] = [];

  function addPage(): Pen {
    const pen = createPen(pdf.addPage(PageSizes.A4), type, [1, 0, 0, -1, 0, PAGE_HEIGHT]);
    pens.push(pen);
    return pen;
  }

  const flow = {
    pens,
    pen: addPage(),
    y: TOP,
    /** Turns the page unless this much still fits. */
    need(height: number): void {
      if (flow.y + height <= BOTTOM) return;
      flow.pen = addPage();
      flow.y = TOP;
      runningHeads.forEach((drawHead) => drawHead());
    },
    /** Any page that `draw` runs onto starts with this head. */
    under(drawHead: () => void, draw: () => void): void {
      runningHeads.push(drawHead);
      draw();
      runningHeads.pop();
    },
  };
  return flow;
}

export type Flow = ReturnType<typeof createFlow>;

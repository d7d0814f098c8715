import type { Point } from '../../domain/plans/geometry';
import type { Pen } from './pen';
import { caption, FRAME, words } from './styles';

export const TITLE_BLOCK_HEIGHT = 27;
const PAD = 5;

export interface TitleField {
  label: string;
  value: string;
  /** Its share of the block's width. */
  share: number;
}

/** One row of boxed facts, as in the corner of a drawing. */
export function drawTitleBlock(pen: Pen, fields: TitleField[], corner: Point, blockWidth: number): void {
  const shares = fields.reduce((sum, { share }) => sum + share, 0);
  const { y } = corner;
  let { x } = corner;
  for (const { label, value, share } of fields) {
    const width = (blockWidth * share) / shares;
    const fitted = pen.type.fit(value, words(value), width - 2 * PAD);
    pen.box({ x, y, width, height: TITLE_BLOCK_HEIGHT }, FRAME);
    pen.text(caption(label), { x: x + PAD, y: y + 3 });
    pen.text(words(fitted), { x: x + PAD, y: y + 11.5 });
    x += width;
  }
}

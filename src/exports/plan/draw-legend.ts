import type { Point } from '../../domain/plans/geometry';
import type { Extent } from '../../domain/report/place-labels';
import { STATUSES, type Tally } from '../../domain/report/surveyed-door';
import type { Thresholds } from '../../domain/measuring/deviation';
import type { Wording } from '../../i18n/wording';
import type { Pen } from '../pdf/pen';
import { INKS, RULE, words } from '../pdf/styles';
import { drawReportDot, drawStatus } from '../pdf/symbols';
import { drawTitleBlock, TITLE_BLOCK_HEIGHT, type TitleField } from '../pdf/title-block';
import { ROUTE_LINE, UNCONFIRMED_FRAME } from './draw-labels';

const [MARGIN, SYMBOL, LINE, GAP] = [14, 10, 15, 16];

export interface LegendItem {
  text: string;
  drawSymbol?: (pen: Pen, corner: Point) => void;
}

export function legendItems(
  tally: Tally,
  thresholds: Thresholds,
  hasRoute: boolean,
  { t, length }: Wording,
): LegendItem[] {
  const limits = { warn: length(thresholds.warnMm), error: length(thresholds.errorMm) };
  const statuses = STATUSES.map((status): LegendItem => ({
    text: `${tally[status]} × ${t(`pdf.legend.${status}`, limits)}`,
    drawSymbol: (pen, corner) => drawStatus(pen, status, corner, SYMBOL),
  }));
  const dots = (['report', 'issue'] as const).map((dot): LegendItem => ({
    text: t(`pdf.dot.${dot}`),
    drawSymbol: (pen, { x, y }) => drawReportDot(pen, dot, { x: x + SYMBOL - 3, y: y + SYMBOL / 2 }, 3),
  }));
  const unconfirmed: LegendItem = {
    text: t('pdf.unconfirmed'),
    drawSymbol(pen, { x, y }) {
      pen.box({ x, y, width: SYMBOL, height: SYMBOL }, UNCONFIRMED_FRAME);
      pen.text(words('?', 'caption', INKS.ink), { x: x + SYMBOL / 2, y: y + 0.6 }, 'centre');
    },
  };
  const route: LegendItem = {
    text: t('pdf.legend.route'),
    drawSymbol: (pen, { x, y }) => pen.path(`M${x} ${y + 8}l3 -6l4 6l3 -6`, ROUTE_LINE),
  };
  return [...statuses, ...dots, unconfirmed, ...(hasRoute ? [route] : [])];
}

/** Draws the legend and a title block below the sheet, where they hide nothing of it. Gives the height that they took. */
export function drawLegend(pen: Pen, sheet: Extent, items: LegendItem[], fields: TitleField[]): number {
  pen.line({ x: 0, y: sheet.height + 1 }, { x: sheet.width, y: sheet.height + 1 }, RULE);
  let [x, y] = [MARGIN, sheet.height + 9];
  for (const { text, drawSymbol } of items) {
    const label = words(text, 'small', INKS.ink);
    const width = SYMBOL + 4 + pen.type.widthOf(text, label);
    if (x + width > sheet.width - MARGIN) [x, y] = [MARGIN, y + LINE];
    drawSymbol?.(pen, { x, y });
    pen.text(label, { x: x + SYMBOL + 4, y });
    x += width + GAP;
  }
  drawTitleBlock(pen, fields, { x: MARGIN, y: y + LINE + 2 }, sheet.width - 2 * MARGIN);
  return y + LINE + TITLE_BLOCK_HEIGHT + MARGIN - sheet.height;
}

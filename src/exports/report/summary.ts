import { STATUSES } from '../../domain/report/surveyed-door';
import { STATUS_MARKS } from '../../ui/status-colours';
import { caption, FRAME, HAIRLINE, INKS, words } from '../pdf/styles';
import { drawStatus } from '../pdf/symbols';
import { LEFT, WIDTH } from './flow';
import { drawChapter, type Report } from './report';
import { drawRow, drawTable, fact, PAD } from './rows';

export function drawTitle({ flow, order, floors, wholeOrder, date, wording }: Report, title: string): void {
  const { t, length } = wording;
  flow.pen.text({ ...caption(t('pdf.survey')), size: 8 }, { x: LEFT, y: flow.y });
  flow.pen.text(words(title, 'title'), { x: LEFT - 1, y: flow.y + 10 });
  flow.y += 48;

  const scope = wholeOrder ? t('pdf.wholeOrder') : floors.map(({ label }) => label || t('pdf.noFloor')).join(', ');
  const limits = { warn: length(order.thresholds.warnMm), error: length(order.thresholds.errorMm) };
  const rows = [
    [
      fact(t('pdf.order'), words(order.name, 'heading'), WIDTH * 0.42),
      fact(t('pdf.site'), { ...words(order.siteLabel || '–', 'heading'), face: 'regular' }, WIDTH * 0.38),
      fact(t('pdf.date'), { ...words(date, 'heading'), face: 'regular' }, WIDTH * 0.2),
    ],
    [
      fact(t('pdf.scope'), scope, WIDTH * 0.42),
      fact(t('pdf.tolerances'), t('pdf.thresholds', limits), WIDTH * 0.38),
      fact(t('door.sizeBasis'), t(`door.basis.${order.sizeBasis.kind}`), WIDTH * 0.2),
    ],
  ];
  for (const row of rows) drawRow(flow, row, { frame: FRAME });
}

const COUNT_WIDTH = 68;
const LEAD_WIDTH = WIDTH - STATUSES.length * COUNT_WIDTH;

function drawTotals({ flow, total, openCount, wording: { t } }: Report): void {
  const measured = t('pdf.countOf', { count: total.measured, total: total.doors });
  const cells = [
    fact(
      t('pdf.openIssues'),
      words(String(openCount), 'largeFigure', openCount > 0 ? INKS.error : INKS.ink),
      LEAD_WIDTH * 0.4,
    ),
    fact(t('pdf.doorsMeasured'), words(measured, 'largeFigure'), LEAD_WIDTH * 0.6),
    ...STATUSES.map((status) =>
      fact(t(`door.status.${status}`), words(String(total[status]), 'largeFigure'), COUNT_WIDTH),
    ),
  ];
  const { pen, y } = drawRow(flow, cells, { frame: HAIRLINE });

  let x = LEFT;
  STATUSES.forEach((status, index) => {
    drawStatus(pen, status, { x: LEFT + LEAD_WIDTH + (index + 1) * COUNT_WIDTH - 13 - PAD, y: y + 16 }, 13);
    const width = (WIDTH * total[status]) / total.doors;
    if (width > 0) pen.box({ x, y: flow.y, width, height: 5 }, { fill: STATUS_MARKS[status].fill });
    x += width;
  });
  flow.y += 5;
}

function drawFloors({ flow, floors, wording: { t } }: Report): void {
  const count = (title: string) => ({ title, width: COUNT_WIDTH, align: 'right' as const });
  const columns = [
    { title: t('door.field.floor'), width: LEAD_WIDTH - 90 },
    { ...count(t('pdf.measured')), width: 90 },
    ...STATUSES.map((status) => count(t(`door.status.${status}`))),
  ];
  flow.y += 10;
  drawTable(flow, columns, (addRow) => {
    for (const floor of floors)
      addRow(
        [words(floor.label || t('pdf.noFloor'))],
        [words(t('pdf.countOf', { count: floor.measured, total: floor.doors }), 'figure')],
        ...STATUSES.map((status) => [
          floor[status] > 0 ? words(String(floor[status]), 'figure') : words('–', 'figure', INKS.muted),
        ]),
      );
  });
}

export function drawSummary(report: Report): void {
  drawChapter(report, report.wording.t('pdf.summary'));
  drawTotals(report);
  if (report.part === 1 && report.floors.length > 1) drawFloors(report);
}

import { nominalOf, reportDotOf, type Door } from '../../domain/doors/door';
import { assess } from '../../domain/measuring/assessment';
import type { Order } from '../../domain/order/order';
import type { Mention } from '../../domain/report/site-report';
import { openingFromListed } from '../../domain/sizes/basis';
import type { Wording } from '../../i18n/wording';
import { allRemarks } from '../pdf/remarks';
import { INKS, TYPE, words } from '../pdf/styles';
import { drawStatus } from '../pdf/symbols';
import { LEFT, PAGE_HEIGHT, WIDTH } from './flow';
import type { Report } from './report';
import { drawTable, PAD, type Anchor, type Cell } from './rows';

const FINDING_WIDTH = 182;

/** A table's row that still lacks the page of its door's section. */
export type Reference = Anchor & { mention: Mention };

/** Width by height as measured, above what was expected. */
function sizeCell(door: Door, order: Order, { t, figure, length, size }: Wording): Cell['content'] {
  const { width, height } = assess(door, order).findings;
  const measured = `${width ? figure(width.governing.valueMm) : '–'} × ${height ? length(height.governing.valueMm) : '–'}`;
  const expected = size(openingFromListed(nominalOf(door), order.sizeBasis));
  return [words(width || height ? measured : '–'), words(t('pdf.expected', { size: expected }), 'small')];
}

/** A table with a row for each door and what there is to say about it. */
export function drawMentions({ flow, order, wording }: Report, mentions: Mention[]): Reference[] {
  const { t } = wording;
  const columns = [
    { title: '', width: 17 },
    { title: t('pdf.door'), width: 76 },
    { title: t('pdf.place'), width: WIDTH - 17 - 76 - 98 - FINDING_WIDTH - 36 },
    { title: t('pdf.measured'), width: 98 },
    { title: t('pdf.finding'), width: FINDING_WIDTH },
    { title: t('pdf.page'), width: 36, align: 'right' as const },
  ];
  const references: Reference[] = [];
  drawTable(flow, columns, (addRow) => {
    for (const mention of mentions) {
      const { door, floor } = mention;
      const { status, acceptedReason } = assess(door, order);
      // The door's section has the whole text.
      const issue = flow.pen.type.fit(
        [t('pdf.issue'), door.reportText].filter(Boolean).join(': '),
        TYPE.strong,
        1.7 * FINDING_WIDTH,
      );
      const anchor = addRow(
        [],
        [words(door.number, 'figure')],
        [floor && words(floor), nominalOf(door).room && words(nominalOf(door).room, 'small')],
        sizeCell(door, order, wording),
        [
          reportDotOf(door) === 'issue' && words(issue, 'strong'),
          ...allRemarks(mention, order, wording).map(({ text, colour }) => words(text, 'body', colour)),
          acceptedReason && words(t('pdf.reason', { reason: acceptedReason }), 'body', INKS.muted),
        ],
      );
      drawStatus(anchor.pen, status, { x: LEFT + 4, y: anchor.y + 4 }, 11);
      references.push({ ...anchor, mention });
    }
  });
  return references;
}

/** Fills in the page column, once the sections have their pages, and makes each row a link. */
export function drawReferences(
  { pdf, flow, wording }: Report,
  references: Reference[],
  sections: Map<string, Anchor>,
): void {
  const pageNumbers = new Map(flow.pens.map((pen, index) => [pen, index + 1]));
  for (const { pen, y, mention } of references) {
    if (!mention.part) continue;
    const section = sections.get(mention.door.id);
    const target = section
      ? words(String(pageNumbers.get(section.pen)), 'figure')
      : words(wording.t('pdf.part', { part: mention.part }));
    pen.text(target, { x: LEFT + WIDTH - PAD, y: y + 3.5 }, 'right');
    if (!section) continue;
    const link = pdf.context.obj({
      Subtype: 'Link',
      Rect: [LEFT, PAGE_HEIGHT - y - 19, LEFT + WIDTH, PAGE_HEIGHT - y],
      Border: [0, 0, 0],
      Dest: [section.pen.page.ref, 'XYZ', null, PAGE_HEIGHT - section.y, null],
    });
    pen.page.node.addAnnot(pdf.context.register(link));
  }
}

import type { Attachment } from '../../domain/attachments/attachment';
import { nominalOf, reportDotOf, type NominalField } from '../../domain/doors/door';
import { assess } from '../../domain/measuring/assessment';
import { cropOf, CROP_ASPECT } from '../../domain/report/pictures';
import type { SurveyedDoor } from '../../domain/report/surveyed-door';
import { stateRemarks } from '../pdf/remarks';
import { caption, FRAME, HAIRLINE, INKS, TYPE, words } from '../pdf/styles';
import { drawReportDot, drawStatus } from '../pdf/symbols';
import { drawAttachments, drawLabelled, drawPicture } from './attachments';
import { LEFT, WIDTH } from './flow';
import type { Report } from './report';
import { drawRow, fact, type Anchor } from './rows';
import { drawSizes, nominalWords } from './sizes';

const CROP_WIDTH = 168;
const CROP_HEIGHT = CROP_WIDTH / CROP_ASPECT;

/** A door's heading, facts, sizes and plan stay together. */
export const SECTION_HEAD_HEIGHT = CROP_HEIGHT + 120;

function drawHeading({ flow, order, wording }: Report, { door, inConflict }: SurveyedDoor): Anchor {
  const assessment = assess(door, order);
  const { status } = assessment;
  const dot = reportDotOf(door);
  const state = inConflict
    ? words(`${wording.status(assessment)}, ${wording.t('door.conflict')}`, 'strong', INKS.error)
    : words(wording.status(assessment), 'strong', status === 'unmeasured' ? INKS.muted : INKS[status]);
  const cells = [
    { width: 24, content: [] },
    { width: 220, content: [words(door.number, 'largeFigure')] },
  ];
  const { pen, y } = drawRow(flow, cells, { ruled: false });
  const right = LEFT + WIDTH - 7;
  pen.box({ x: LEFT, y, width: WIDTH, height: flow.y - y }, FRAME);
  drawStatus(pen, status, { x: LEFT + 6, y: y + 5.5 }, 16);
  pen.text(state, { x: right - (dot ? 13 : 0), y: y + 7.5 }, 'right');
  if (dot) drawReportDot(pen, dot, { x: right - 4, y: y + 13.5 }, 4);
  return { pen, y };
}

function drawFacts({ flow, wording }: Report, { door, floor }: SurveyedDoor): void {
  const cell = (field: NominalField, share: number) => {
    const isPlansFloor = field === 'floor' && !nominalOf(door).floor;
    return fact(
      wording.t(`door.field.${field}`),
      isPlansFloor ? floor : nominalWords(door, field, 'body', wording),
      WIDTH * share,
    );
  };
  flow.y += 0.6;
  drawRow(
    flow,
    [cell('floor', 0.18), cell('room', 0.24), cell('type', 0.26), cell('handing', 0.15), cell('buildUpMm', 0.17)],
    { frame: HAIRLINE },
  );
}

/** The plan around the pin, at the right edge. Gives the height that it took. */
function drawCrop(report: Report, { pin }: SurveyedDoor): number {
  const { t } = report.wording;
  const { pen, y } = report.flow;
  const crop = cropOf(pin, report.plans);
  if (!pin || !crop) return 0;
  const { plan, name } = crop;
  const x = LEFT + WIDTH - CROP_WIDTH;
  const ring = { x: CROP_WIDTH / 2, y: CROP_HEIGHT / 2 };
  drawPicture(report, name, { x, y, width: CROP_WIDTH, height: CROP_HEIGHT }, () => {
    pen.disc(ring, 17, { stroke: INKS.paper, weight: 3 });
    pen.disc(ring, 17, { stroke: INKS.blue, weight: 1.5, dash: pin.unconfirmed ? [2, 3.5] : undefined });
  });
  const source = t('pdf.cropSource', { floor: plan.floorLabel, version: plan.versionLabel, page: pin.page });
  pen.text(words(pen.type.fit(source, TYPE.small, CROP_WIDTH), 'small'), { x, y: y + CROP_HEIGHT + 2 });
  if (pin.unconfirmed) pen.text(words(t('pdf.unconfirmed'), 'small', INKS.warning), { x, y: y + CROP_HEIGHT + 12 });
  return CROP_HEIGHT + (pin.unconfirmed ? 24 : 14);
}

/** A door with its values, its place on the plan, its report, notes and photos. */
export function drawDoorSection(report: Report, surveyed: SurveyedDoor, attachments: Attachment[]): Anchor {
  const { flow, order, wording } = report;
  const { t } = wording;
  const { door } = surveyed;
  const drawContinued = () => {
    const number = flow.pen.type.fit(door.number, TYPE.figure, WIDTH / 2);
    drawRow(flow, [{ width: WIDTH, content: [words(t('pdf.continued', { number }), 'figure')] }], { frame: FRAME });
    flow.y += 4;
  };

  flow.need(SECTION_HEAD_HEIGHT);
  const anchor = drawHeading(report, surveyed);
  flow.under(drawContinued, () => {
    drawFacts(report, surveyed);
    flow.y += 7;
    flow.need(CROP_HEIGHT + 24);
    const { pen, y } = flow;
    const cropHeight = drawCrop(report, surveyed);
    const width = cropHeight > 0 ? WIDTH - CROP_WIDTH - 8 : WIDTH;
    drawSizes(report, door, width);
    const { acceptedReason } = assess(door, order);
    const remarks = stateRemarks(surveyed, order, wording).map(({ text, colour }) => words(text, 'strong', colour));
    if (acceptedReason) remarks.splice(1, 0, words(t('pdf.reason', { reason: acceptedReason })));
    if (remarks.length > 0) drawRow(flow, [{ width, content: remarks }], { ruled: false });
    if (flow.pen === pen) flow.y = Math.max(flow.y, y + cropHeight);

    const dot = reportDotOf(door);
    const label = dot === 'issue' ? caption(t('pdf.issue'), INKS.error) : caption(t('pdf.dot.report'), INKS.blue);
    const text = door.reportText ?? '';
    if (dot === 'issue' || (dot && text.trim())) drawLabelled(flow, [label], text);
    drawAttachments(report, attachments);
  });
  return anchor;
}

import type { PDFImage } from '@cantoo/pdf-lib';
import { batches } from '../../domain/batches';
import type { ReportPart } from '../../domain/report/site-report';
import type { JobTools } from '../../jobs/tools';
import type { Bytes, LocalFile } from '../../ports';
import { createDocument, type Edition } from '../pdf/document';
import { partTitle } from '../pdf/part-title';
import { words } from '../pdf/styles';
import { drawTitleBlock } from '../pdf/title-block';
import { drawAttachments } from './attachments';
import { drawPlanVersions, drawSignatures } from './closing';
import { drawDoorSection, SECTION_HEAD_HEIGHT } from './door-section';
import { BOTTOM, createFlow, LEFT, WIDTH } from './flow';
import { drawMentions, drawReferences, type Reference } from './mentions';
import { drawChapter, type Report } from './report';
import { drawRow, type Anchor } from './rows';
import { drawSummary, drawTitle } from './summary';

const READ_AT_ONCE = 8;

export interface ReportJob extends ReportPart, Edition {
  /** Exactly the pictures that this part shows: one that is embedded stays in the file, drawn or not. */
  pictures: LocalFile[];
}

function drawOpenIssues(report: Report): Reference[] {
  const { t } = report.wording;
  if (report.part > 1) return [];
  drawChapter(report, t('pdf.openIssues'));
  if (report.open.length > 0) return drawMentions(report, report.open);
  drawRow(report.flow, [{ width: WIDTH, content: [words(t('pdf.noOpenIssues'))] }], { ruled: false });
  return [];
}

function drawDoors(report: Report): Map<string, Anchor> {
  const sections = new Map<string, Anchor>();
  for (const { surveyed, attachments } of report.entries) {
    if (!surveyed) continue;
    if (sections.size === 0) drawChapter(report, report.wording.t('pdf.reportedDoors'), SECTION_HEAD_HEIGHT);
    else report.flow.y += 14;
    sections.set(surveyed.door.id, drawDoorSection(report, surveyed, attachments));
  }
  return sections;
}

function drawGeneral(report: Report): void {
  const general = report.entries.flatMap(({ surveyed, attachments }) => (surveyed ? [] : attachments));
  if (general.length === 0) return;
  drawChapter(report, report.wording.t('pdf.general'), 260);
  drawAttachments(report, general);
}

function drawSettled(report: Report): Reference[] {
  if (report.settled.length === 0) return [];
  drawChapter(report, report.wording.t('pdf.settled'));
  return drawMentions(report, report.settled);
}

function drawFooters({ flow: { pens }, order, date, wording: { t } }: Report, title: string): void {
  pens.forEach((pen, index) => {
    const fields = [
      { label: t('pdf.order'), value: order.name, share: 38 },
      { label: t('pdf.survey'), value: title, share: 31 },
      { label: t('pdf.date'), value: date, share: 16 },
      { label: t('pdf.page'), value: t('pdf.countOf', { count: index + 1, total: pens.length }), share: 15 },
    ];
    drawTitleBlock(pen, fields, { x: LEFT, y: BOTTOM + 12 }, WIDTH);
  });
}

export async function drawSiteReport(tools: JobTools, job: ReportJob): Promise<Bytes> {
  const document = await createDocument(tools, job);
  const images = new Map<string, PDFImage>();
  const embed = async ({ name, uri }: LocalFile) =>
    images.set(name, await document.pdf.embedJpg(await tools.readFile(uri)));
  for (const batch of batches(job.pictures, READ_AT_ONCE)) await Promise.all(batch.map(embed));
  const report = { ...job, ...document, images, flow: createFlow(document) };
  const title = partTitle(document.wording.t('pdf.siteReport'), job, document.wording);

  drawTitle(report, title);
  drawSummary(report);
  const open = drawOpenIssues(report);
  const sections = drawDoors(report);
  drawGeneral(report);
  const settled = drawSettled(report);
  if (job.plans.length > 0) drawPlanVersions(report);
  drawSignatures(report);

  drawReferences(report, [...open, ...settled], sections);
  drawFooters(report, title);
  for (const pen of report.flow.pens) pen.finish();
  return document.save(`${job.order.name} – ${title}`);
}

import { PDFName } from '@cantoo/pdf-lib';
import type { Order } from '../../domain/order/order';
import type { MarkedPlan, MarkedSheet } from '../../domain/report/marked-plan';
import type { PartNumber } from '../../domain/report/parts';
import type { Extent } from '../../domain/report/place-labels';
import { tallyOf } from '../../domain/report/surveyed-door';
import type { JobTools } from '../../jobs/tools';
import type { Bytes } from '../../ports';
import { createDocument, type Edition } from '../pdf/document';
import { createPen } from '../pdf/pen';
import { partTitle } from '../pdf/part-title';
import { listLayers, openPlan, type Layer } from './copy-sheets';
import { drawLabels } from './draw-labels';
import { drawLegend, legendItems } from './draw-legend';
import { transformedBounds } from './sheet-space';

export interface PlanJob extends Edition, PartNumber {
  order: Order;
  plans: (MarkedPlan & { uri: string })[];
  unplaced: number;
}

/**
 * Marks grow with the sheet, but more slowly: on A0 they are twice their size on A4, so that they
 * can be read when it is printed on A3 and still leave room between the doors.
 */
function markScale({ width, height }: Extent): number {
  return Math.min(Math.sqrt(Math.max(width, height) / 842), width / 595);
}

/** The original sheets, with each door's label at its pin and a legend below. */
export async function drawMarkedPlan(tools: JobTools, job: PlanJob): Promise<Bytes> {
  const { pdf, type, wording, date, bookmarks, save } = await createDocument(tools, job);
  const { t } = wording;
  const { order } = job;
  const title = partTitle(t('pdf.markedPlan'), job, wording);
  const sheetCount = job.plans.flatMap(({ sheets }) => sheets).length;

  const titleFields = ({ plan }: MarkedPlan, { page }: MarkedSheet) => [
    { label: t('pdf.survey'), value: title, share: 4 },
    { label: t('pdf.order'), value: [order.name, order.siteLabel].filter(Boolean).join(' · '), share: 6 },
    { label: t('door.field.floor'), value: plan.floorLabel, share: 3 },
    { label: t('pdf.version'), value: plan.versionLabel, share: 2 },
    { label: t('pdf.source', { page }), value: plan.title, share: 4 },
    { label: t('pdf.date'), value: date, share: 3.2 },
    { label: t('pdf.sheet'), value: `${pdf.getPageCount()} / ${sheetCount}`, share: 2 },
  ];

  const layers: Layer[] = [];
  for (const marked of job.plans) {
    const original = await openPlan(await tools.readFile(marked.uri), pdf);
    layers.push(...original.layers);
    for (const sheet of marked.sheets) {
      const { page, space } = original.addSheet(sheet.page);
      const scale = markScale(space);
      const [a, b, c, d, x, y] = space.toPage;
      const toPage = [a * scale, b * scale, c * scale, d * scale, x, y] as const;
      const pen = createPen(page, type, toPage);
      const extent = { width: space.width / scale, height: space.height / scale };
      drawLabels(pen, extent, sheet.doors, order, wording);

      const hasRoute = sheet.doors.some(({ stop }) => stop);
      const items = legendItems(tallyOf(sheet.doors, order), order.thresholds, hasRoute, wording);
      if (job.unplaced > 0) items.push({ text: t('exports.unplaced', { count: job.unplaced }) });
      const strip = drawLegend(pen, extent, items, titleFields(marked, sheet));
      pen.finish();
      const paper = transformedBounds(toPage, { x: 0, y: 0, width: extent.width, height: extent.height + strip });
      page.node.set(PDFName.MediaBox, pdf.context.obj(paper));
      const { floorLabel, pages } = marked.plan;
      bookmarks.push({
        page,
        title: pages.length > 1 ? `${floorLabel} · ${t('pdf.pageNumber', { page: sheet.page })}` : floorLabel,
      });
    }
  }
  listLayers(pdf, layers);
  return save(`${order.name} – ${title}`);
}

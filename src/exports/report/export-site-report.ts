import type { OrderState } from '../../domain/order/state';
import { siteReportParts, type ReportOptions, type ReportPart } from '../../domain/report/site-report';
import { chosenLabels } from '../../domain/report/surveyed-door';
import { partOf, stopIfCancelled, type Task } from '../../domain/task';
import type { Wording } from '../../i18n/wording';
import type { Bytes, LocalFile } from '../../ports';
import type { Edition } from '../pdf/document';
import { writeParts, type PdfServices } from '../pdf/write-parts';
import { preparePictures } from './prepare-pictures';

/** Of the time that a part takes. */
const PICTURES_SHARE = 0.85;

/** The site report, in as many parts as it needs. A picture whose file is gone leaves a marked gap, and is counted. */
export async function exportSiteReport(
  services: PdfServices,
  state: OrderState,
  options: ReportOptions,
  wording: Wording,
  task: Task,
): Promise<{ files: LocalFile[]; missingPictures: number }> {
  let missingPictures = 0;

  async function draw(part: ReportPart, edition: Edition, stage: Task): Promise<Bytes> {
    const { pictures, missing } = await preparePictures(services, part, wording, partOf(stage, 0, PICTURES_SHARE));
    missingPictures += missing;
    stopIfCancelled(stage);
    stage.report({ fraction: PICTURES_SHARE });
    return services.background.drawSiteReport({ ...part, ...edition, pictures });
  }

  const pdf = { order: state.order, title: wording.t('pdf.siteReport'), floors: chosenLabels(state, options.floors) };
  const files = await writeParts(services, { ...pdf, parts: siteReportParts(state, options), draw }, wording, task);
  return { files, missingPictures };
}

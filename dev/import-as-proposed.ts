import { readOrder } from '../src/data/order-state';
import { proposeSizeBasis } from '../src/domain/door-list/plan-import';
import { AppError } from '../src/domain/errors';
import { unwatched } from '../src/domain/task';
import { wordingFor } from '../src/i18n/wording';
import { importList } from '../src/lists/import-list';
import { previewList, type ListPreview } from '../src/lists/preview-list';
import { problemText } from '../src/lists/problem-text';
import type { ListChoices } from '../src/lists/read-list';
import type { PlanServices } from '../src/plans/match-plans';
import type { LocalFile } from '../src/ports';

const wording = wordingFor('en', 'mm');

/** The preview of a file, or an error with the app's message if it shows a problem. */
export async function previewAsProposed(
  services: PlanServices,
  file: LocalFile,
  choices?: ListChoices,
): Promise<ListPreview> {
  const preview = await previewList(services, file, choices);
  if (!preview.problem) return preview;
  const { title, message } = problemText(preview.problem, wording);
  throw new Error(`${title}\n${message}`);
}

/** Imports a list as a user would who changes nothing in the preview, and merges it if the order has one. */
export async function importListAsProposed(services: PlanServices, orderId: string, file: LocalFile): Promise<void> {
  const preview = await previewAsProposed(services, file);
  const sizeBasis = proposeSizeBasis(await readOrder(services.store, orderId), preview.layout.sizeKind);
  if (!sizeBasis)
    throw new Error(`${wording.t('listImport.chooseBasis')}\n${wording.t('listImport.chooseBasisMessage')}`);
  const decisions = { mode: 'merge', sizeBasis, overwritten: new Set<string>() } as const;
  const { pinningStopped } = await importList(services, orderId, preview, decisions, unwatched);
  if (pinningStopped) throw new AppError(pinningStopped);
}

import { addFile, discardFiles } from '../data/order-files';
import { readOrder } from '../data/order-state';
import { editOrder } from '../data/write-order';
import { AppError } from '../domain/errors';
import { put } from '../domain/merge/edit';
import type { OrderState } from '../domain/order/state';
import type { Survey } from '../domain/plans/matching/survey';
import { pinMatches } from '../domain/plans/pin-matches';
import { floorId, MAX_PLAN_BYTES, type PageSize, type Plan } from '../domain/plans/plan';
import { addPlan, removePlan } from '../domain/plans/versions/floors';
import { stopIfCancelled, unwatched, type Task } from '../domain/task';
import type { LocalFile } from '../ports';
import { inTurn } from './in-turn';
import { readPlans, type PlanServices } from './read-plan';
import { prepareTakeOver } from './versions';

export interface PlanLabels extends Pick<Plan, 'floorLabel' | 'versionLabel'> {
  /** False keeps the floor's current version, as when an older issue is imported for comparing. */
  makeCurrent?: boolean;
}

/** Gives the PDF's pages, or refuses a file that is too large, damaged or protected by a password. */
export async function checkPlanFile({ planText }: PlanServices, picked: LocalFile): Promise<PageSize[]> {
  if (picked.size > MAX_PLAN_BYTES) throw new AppError('planTooLarge');
  return planText.pageSizes(picked.uri);
}

/** Reads every sheet, then saves the pins, the change of version and `hasText` in one transaction. */
async function finish(services: PlanServices, orderId: string, plan: Plan, task: Task): Promise<void> {
  const state = await readOrder(services.store, orderId);
  const pinFirstSheet = async (survey: Survey) => {
    if (survey.page > 1 || plan.pages.length === 1) return;
    const findings = await services.background.matchPlan([survey]);
    await editOrder(services.store, orderId, (latest) => pinMatches(latest, plan.id, findings));
  };
  const readings = await readPlans(services, state, [plan], task, pinFirstSheet);
  const version = { floorId: floorId(plan.floorLabel), versionLabel: plan.versionLabel };
  const takeOver = plan.becomesCurrent && (await prepareTakeOver(services, state, version, readings));
  const hasText = readings.some(({ surveys }) => surveys.some((survey) => survey.hasText));
  stopIfCancelled(task);
  await editOrder(services.store, orderId, (latest) => [
    put('plan', plan.id, { hasText, becomesCurrent: undefined }),
    ...readings.flatMap(({ findings }) => pinMatches(latest, plan.id, findings)),
    ...(takeOver?.(latest) ?? []),
  ]);
}

/**
 * Stores a PDF as a sheet of a floor's version and pins the doors on it. Gives the plan's id.
 * If it fails or is cancelled, nothing of the plan is left.
 */
export function importPlan(
  services: PlanServices,
  orderId: string,
  picked: LocalFile,
  { makeCurrent = true, ...labels }: PlanLabels,
  task: Task,
): Promise<string> {
  const { store, files } = services;
  return inTurn(store, async () => {
    const pages = await checkPlanFile(services, picked);
    const file = await addFile(services, orderId, await files.read(picked), 'pdf');
    const id = store.newId();
    try {
      const fields = { ...labels, id, title: picked.name, file: file.name, pages, importedAt: store.now() };
      const plan = (await editOrder(store, orderId, (state) => addPlan(state, fields, makeCurrent))).plans.get(id);
      if (plan) await finish(services, orderId, plan, task);
      return id;
    } catch (error) {
      await discardFiles(services, await editOrder(store, orderId, (state) => removePlan(state, id)), [file.name]);
      throw error;
    }
  });
}

export function unfinishedPlans({ plans }: OrderState): Plan[] {
  return [...plans.values()].filter(({ hasText }) => hasText === undefined);
}

/** Finishes the imports that the app was closed in. During an import it waits, and then finds nothing to do. */
export function finishImports(services: PlanServices, orderId: string): Promise<void> {
  return inTurn(services.store, async () => {
    for (const plan of unfinishedPlans(await readOrder(services.store, orderId)))
      await finish(services, orderId, plan, unwatched);
  });
}

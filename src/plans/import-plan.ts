import { addFile } from '../data/order-files';
import { editOrder } from '../data/write-order';
import { AppError } from '../domain/errors';
import { put } from '../domain/merge/edit';
import { floorId, MAX_PLAN_BYTES, type Plan } from '../domain/plans/plan';
import type { Task } from '../domain/task';
import type { LocalFile } from '../ports';
import { matchPlans, type PlanServices } from './match-plans';

/** Stores a PDF as a sheet of the floor's current version and pins the doors on it. Gives the plan's id. */
export async function importPlan(
  services: PlanServices,
  orderId: string,
  picked: LocalFile,
  labels: Pick<Plan, 'floorLabel' | 'versionLabel'>,
  task: Task,
): Promise<string> {
  const { store, files, planText } = services;
  if (picked.size > MAX_PLAN_BYTES) throw new AppError('planTooLarge');
  const pages = await planText.pageSizes(picked.uri);
  const file = await addFile(services, orderId, await files.read(picked), 'pdf');
  const planId = store.newId();
  await editOrder(store, orderId, () => [
    put('plan', planId, { ...labels, title: picked.name, file: file.name, pages, importedAt: store.now() }),
    put('floor', floorId(labels.floorLabel), { currentVersion: labels.versionLabel }),
  ]);
  await matchPlans(services, orderId, task);
  return planId;
}

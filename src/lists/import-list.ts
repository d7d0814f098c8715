import { editOrder } from '../data/write-order';
import { importEdits, type ImportDecisions } from '../domain/door-list/apply-import';
import { stopIfCancelled, type Task } from '../domain/task';
import { matchPlans, type PlanServices } from '../plans/match-plans';
import { rememberChoices } from './memory';
import type { ListPreview } from './preview-list';

/** Saves the previewed doors in one transaction, then pins them on the order's plans. */
export async function importList(
  services: PlanServices,
  orderId: string,
  preview: ListPreview,
  decisions: ImportDecisions,
  task: Task,
): Promise<void> {
  const { store } = services;
  await rememberChoices(store, preview.signature, preview.choices);
  stopIfCancelled(task);
  await editOrder(store, orderId, (state) => importEdits(state, preview, decisions, store.newId()));
  await matchPlans(services, orderId, task);
}

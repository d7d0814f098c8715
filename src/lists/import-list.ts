import { editOrder } from '../data/write-order';
import { importEdits, type ImportDecisions } from '../domain/door-list/apply-import';
import { errorCodeOf, type ErrorCode } from '../domain/errors';
import { partOf, type Task } from '../domain/task';
import { matchPlans, type PlanServices } from '../plans/match-plans';
import { rememberChoices } from './memory';
import type { ListPreview } from './preview-list';

const SAVING_SHARE = 0.7;

/**
 * Saves the previewed doors in one transaction, then pins them on the order's plans. If pinning
 * stops, the doors are saved all the same, so that is a result and no failure.
 */
export async function importList(
  services: PlanServices,
  orderId: string,
  preview: ListPreview,
  decisions: ImportDecisions,
  task: Task,
): Promise<{ pinningStopped?: ErrorCode }> {
  const { store } = services;
  await rememberChoices(store, preview.signature, preview.choices);
  await editOrder(
    store,
    orderId,
    (state) => importEdits(state, preview, decisions, store.newId()),
    partOf(task, 0, SAVING_SHARE),
  );
  return matchPlans(services, orderId, partOf(task, SAVING_SHARE, 1)).then(
    () => ({}),
    (error: unknown) => ({ pinningStopped: errorCodeOf(error) }),
  );
}

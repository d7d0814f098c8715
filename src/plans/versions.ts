import { editAndDiscard } from '../data/order-files';
import { readOrder } from '../data/order-state';
import { editOrder } from '../data/write-order';
import { put, type Edit } from '../domain/merge/edit';
import type { OrderState } from '../domain/order/state';
import { pinMatches } from '../domain/plans/pin-matches';
import { carryOver } from '../domain/plans/versions/carry-over';
import { plansOfVersion, removePlan } from '../domain/plans/versions/floors';
import type { Reading } from '../domain/plans/versions/pair-sheets';
import { stopIfCancelled, unwatched, type Task } from '../domain/task';
import { inTurn } from './in-turn';
import { matchPlans } from './match-plans';
import { doorNumbersOf, readPlans, type PlanServices } from './read-plan';

export interface VersionRef {
  floorId: string;
  versionLabel: string;
}

/** Prepares the edits that make a version current, with its `arriving` PDFs taking over from the version before. */
export async function prepareTakeOver(
  services: PlanServices,
  state: OrderState,
  { floorId, versionLabel }: VersionRef,
  arriving: Reading[],
): Promise<(state: OrderState) => Edit[]> {
  const floor = state.floors.get(floorId);
  const previousVersion = floor?.currentVersion === versionLabel ? floor.previousVersion : floor?.currentVersion;
  const oldPlans = plansOfVersion(state, floorId, previousVersion);
  const becomeCurrent = put('floor', floorId, { currentVersion: versionLabel, previousVersion });
  if (oldPlans.length === 0) return () => [becomeCurrent];

  const sheets = plansOfVersion(state, floorId, versionLabel);
  const earlier = sheets.filter(({ id }) => !arriving.some(({ plan }) => plan.id === id));
  const oldVersion = await readPlans(services, state, oldPlans, unwatched);
  const newVersion = [...arriving, ...(await readPlans(services, state, earlier, unwatched))].sort(
    (a, b) => sheets.indexOf(a.plan) - sheets.indexOf(b.plan),
  );
  const comparison = await services.background.compareReadings(oldVersion, newVersion, doorNumbersOf(state));
  return (latest) => [becomeCurrent, ...carryOver(latest, { ...comparison, oldPlans, newVersion, arriving })];
}

export function makeVersionCurrent(
  services: PlanServices,
  orderId: string,
  version: VersionRef,
  task: Task,
): Promise<OrderState> {
  return inTurn(services.store, async () => {
    const state = await readOrder(services.store, orderId);
    const readings = await readPlans(
      services,
      state,
      plansOfVersion(state, version.floorId, version.versionLabel),
      task,
    );
    const takeOver = await prepareTakeOver(services, state, version, readings);
    stopIfCancelled(task);
    return editOrder(services.store, orderId, (latest) => [
      ...readings.flatMap(({ plan, findings }) => pinMatches(latest, plan.id, findings)),
      ...takeOver(latest),
    ]);
  });
}

/** Deletes a plan with its pins, its text and its file. */
export async function deletePlan(services: PlanServices, orderId: string, planId: string): Promise<void> {
  await inTurn(services.store, () => editAndDiscard(services, orderId, (state) => removePlan(state, planId)));
  // An older version may be current again, and the list may have changed since it was.
  await matchPlans(services, orderId, unwatched);
}

import { editAndDiscard } from '../data/order-files';
import { readOrder } from '../data/order-state';
import { editOrder } from '../data/write-order';
import { errorCodeOf } from '../domain/errors';
import type { AfterMerge } from '../domain/merge/after-merge';
import { put, type Edit } from '../domain/merge/edit';
import type { OrderState } from '../domain/order/state';
import { pinMatches } from '../domain/plans/pin-matches';
import { currentPlans } from '../domain/plans/placements';
import { floorId as idOfFloor, type Plan } from '../domain/plans/plan';
import { carryOver, markUncompared } from '../domain/plans/versions/carry-over';
import { replaces } from '../domain/plans/versions/compare';
import { floorsWithVersions, isKeptBy, plansOfVersion, removePlan, versionsOf } from '../domain/plans/versions/floors';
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
  const versions = versionsOf(state, floorId);
  const current = versions.find(({ isCurrent }) => isCurrent);
  const joins = current?.label === versionLabel;
  const previousVersion = joins ? state.floors.get(floorId)?.previousVersion : current?.label;
  const before = [...new Set([...plansOfVersion(state, floorId, previousVersion), ...(joins ? current.kept : [])])];
  const becomeCurrent = put('floor', floorId, { currentVersion: versionLabel, previousVersion });
  if (before.length === 0) return () => [becomeCurrent];

  const isOwn = (plan: Plan) => plan.versionLabel === versionLabel;
  const sheets = plansOfVersion(state, floorId, versionLabel).filter((plan) => isOwn(plan) || !before.includes(plan));
  const earlier = sheets.filter(({ id }) => !arriving.some(({ plan }) => plan.id === id));
  const oldVersion = await readPlans(services, state, before, unwatched);
  const readings = [...arriving, ...(await readPlans(services, state, earlier, unwatched))];
  const newVersion = sheets.flatMap(({ id }) => readings.filter(({ plan }) => plan.id === id));
  const comparison = await services.background.compareReadings(oldVersion, newVersion, doorNumbersOf(state));

  // Going back to an earlier version keeps nothing of a later one.
  const labels = versions.map(({ label }) => label);
  const older = before.filter((plan) => labels.indexOf(plan.versionLabel) < labels.indexOf(versionLabel));
  const own = newVersion
    .filter(({ plan }) => isOwn(plan))
    .map((now) => {
      const replaced = oldVersion.filter((old) => replaces(now, old, comparison.pairs)).map(({ plan }) => plan.id);
      const { id, keptPlans = older.map((plan) => plan.id) } = now.plan;
      return { id, keptPlans: keptPlans.filter((planId) => !replaced.includes(planId)) };
    });
  const oldPlans = before.filter((plan) => !isOwn(plan) && !isKeptBy(own, plan.id));
  return (latest) => [
    becomeCurrent,
    ...own.map(({ id, keptPlans }) => put('plan', id, { keptPlans })),
    ...carryOver(latest, { ...comparison, oldPlans, newVersion, arriving }),
  ];
}

/** Prepares the edits that carry over what the side `behind` did on plans that the side `ahead` had replaced. */
export async function prepareCatchUp(
  services: PlanServices,
  merged: OrderState,
  behind: OrderState,
  ahead: OrderState,
  { signal }: Task,
): Promise<AfterMerge[]> {
  if (merged.revision === ahead.revision) return [];
  const steps: AfterMerge[] = [];
  const lacks = (plans: Plan[], plan: Plan) => !plans.some(({ id }) => id === plan.id);
  const read = (plans: Plan[]) => readPlans(services, merged, plans, { ...unwatched, signal });
  for (const floor of floorsWithVersions(merged)) {
    const inUse = (side: OrderState) => currentPlans(side).filter((plan) => idOfFloor(plan.floorLabel) === floor.id);
    const [before, now] = [inUse(behind), inUse(merged)];
    const oldPlans = before.filter((plan) => lacks(now, plan));
    if (oldPlans.length === 0) continue;
    try {
      const [oldVersion, newVersion] = [await read(before), await read(now)];
      const arriving = newVersion.filter(({ plan }) => lacks(before, plan));
      const comparison = await services.background.compareReadings(oldVersion, newVersion, doorNumbersOf(merged));
      steps.push((state) => carryOver(state, { ...comparison, oldPlans, newVersion, arriving, settled: ahead }));
    } catch (error) {
      if (errorCodeOf(error) !== 'fileMissing') throw error;
      steps.push((state) => markUncompared(state, oldPlans, behind, ahead));
    }
  }
  return steps;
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

import { stateInQueue } from '../data/order-state';
import { previewChanges } from '../data/record';
import { receiveChanges, type Written } from '../data/write-order';
import { followBasis } from '../domain/door-list/apply-import';
import { followBuildUps, type AfterMerge } from '../domain/merge/after-merge';
import type { Change } from '../domain/merge/change';
import { settleAsListed } from '../domain/merge/choices';
import { unlessDamaged } from '../domain/merge/payload';
import { withProjections, type OrderState } from '../domain/order/state';
import { currentPlans } from '../domain/plans/placements';
import type { Task } from '../domain/task';
import { inTurn } from '../plans/in-turn';
import type { PlanServices } from '../plans/read-plan';
import { prepareCatchUp } from '../plans/versions';

export interface Offer {
  orderId: string;
  /** The changes that are new to this tablet. */
  parts: Change[][];
  /** The order as its sender has it, less photos and notes. */
  theirs: OrderState;
  theirChangeIds: ReadonlySet<string>;
}

/** Plans are too slow to read in a transaction, so they are read for a preview of the merge. */
async function planSteps(services: PlanServices, { orderId, parts, theirs }: Offer, task: Task): Promise<AfterMerge[]> {
  const { store } = services;
  const ours = await store.db.read((tx) => stateInQueue(store, tx, orderId));
  const inUse = (side: OrderState) => String(currentPlans(side).map(({ id }) => id));
  if (!ours || inUse(ours) === unlessDamaged(() => inUse(theirs))) return [];
  const previews = await Promise.all(parts.map((part) => store.db.read((tx) => previewChanges(tx, orderId, part))));
  const merged = withProjections(ours, previews.flat(), ours.revision + parts.flat().length) ?? ours;
  return [
    ...(await prepareCatchUp(services, merged, ours, theirs, task)),
    ...(await prepareCatchUp(services, merged, theirs, ours, task)),
  ];
}

function listSteps({ parts, theirs, theirChangeIds }: Offer): AfterMerge[] {
  const newIds = new Set(parts.flat().map(({ id }) => id));
  return [
    (merged, ours) => [
      ...followBasis(merged, ours, theirs, (id) => !theirChangeIds.has(id)),
      ...followBasis(merged, theirs, ours, (id) => newIds.has(id)),
    ],
    settleAsListed,
    followBuildUps,
  ];
}

/**
 * Either side of a merge may have worked with a list or a plan that the other had replaced. What mends that
 * is saved with the merge, because afterwards nothing tells the two sides apart.
 */
export function mergeAndReconcile(services: PlanServices, offer: Offer, task: Task): Promise<Written> {
  return inTurn(services.store, async () => {
    const isNews = offer.parts.some((part) => part.length > 0);
    const steps = isNews ? [...listSteps(offer), ...(await planSteps(services, offer, task))] : [];
    return receiveChanges(services.store, offer.orderId, offer.parts, steps, task);
  });
}

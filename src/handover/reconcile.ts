import { editOrder } from '../data/write-order';
import { followBasis } from '../domain/door-list/apply-import';
import { settleAsListed } from '../domain/merge/choices';
import type { OrderState } from '../domain/order/state';
import type { PlanServices } from '../plans/read-plan';
import { catchUp } from '../plans/versions';

/**
 * Either side of a merge may have worked with a list or a plan that the other had replaced.
 * The merge is saved by now, so a failure here, such as a PDF that both lack, does not fail it.
 */
export async function reconcile(services: PlanServices, ours: OrderState, theirs: OrderState): Promise<void> {
  await Promise.allSettled([
    editOrder(services.store, ours.order.id, (state) => [
      ...followBasis(state, ours, theirs),
      ...followBasis(state, theirs, ours),
      ...settleAsListed(state),
    ]),
    catchUp(services, ours, theirs),
    catchUp(services, theirs, ours),
  ]);
}

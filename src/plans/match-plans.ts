import { readOrder } from '../data/order-state';
import { editOrder } from '../data/write-order';
import { pinMatches } from '../domain/plans/pin-matches';
import { currentPlans } from '../domain/plans/placements';
import type { Task } from '../domain/task';
import { inTurn } from './in-turn';
import { readPlans, type PlanServices } from './read-plan';

export type { PlanServices };

/** Matches the order's doors against its current plans' stored text. Call it whenever door numbers change. */
export function matchPlans(services: PlanServices, orderId: string, task: Task): Promise<void> {
  return inTurn(services.store, async () => {
    const state = await readOrder(services.store, orderId);
    const plans = currentPlans(state).filter(({ hasText }) => hasText !== false);
    const readings = await readPlans(services, state, plans, task);
    await editOrder(services.store, orderId, (latest) =>
      readings.flatMap(({ plan, findings }) => pinMatches(latest, plan.id, findings)),
    );
  });
}

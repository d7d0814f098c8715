import { DOOR_FILTERS } from '../domain/doors/filters';
import type { OrderState } from '../domain/order/state';
import { currentPlans } from '../domain/plans/placements';
import type { Suggestions } from '../domain/plans/suggestions';
import type { Task } from '../domain/task';
import { readPlans, type PlanServices } from './read-plan';

/** Near misses and unlisted tags on the current plans. They are worked out when asked for and never stored. */
export async function findSuggestions(services: PlanServices, state: OrderState, task: Task): Promise<Suggestions> {
  const readings = await readPlans(services, state, currentPlans(state), task);
  return services.background.suggest(
    readings.map(({ plan, findings: { unlisted, leftovers } }) => ({ planId: plan.id, unlisted, leftovers })),
    DOOR_FILTERS.unplaced(state).map((door) => door.number),
  );
}

import { nominalOf, type Door } from '../doors/door';
import { naturalKey, sortByKey } from '../doors/number';
import { memoize } from '../memoize';
import type { OrderState } from '../order/state';
import { hitOf, pinOwners, type Hit, type Pin } from './pin';
import type { Plan } from './plan';
import { floorsWithVersions } from './versions/floors';

/** A pin that is on its plan. */
export interface Placement {
  doorId: string;
  plan: Plan;
  pin: Pin;
  hit: Hit;
}

type Plans = OrderState['plans'];
type Pins = OrderState['pins'];
type Floors = OrderState['floors'];
type PlanState = Pick<OrderState, 'plans' | 'floors' | 'pins'>;

const currentOf = memoize((plans: Plans, floors: Floors): Plan[] => {
  const inUse = floorsWithVersions({ plans, floors })
    .flatMap(({ versions }) => versions.filter(({ isCurrent }) => isCurrent))
    .flatMap((version) => [...version.plans, ...version.kept]);
  return sortByKey(inUse, (plan) => naturalKey(`${plan.floorLabel} ${plan.title} ${plan.id}`));
});

/** The sheets of each floor's current version. */
export function currentPlans(state: PlanState): Plan[] {
  return currentOf(state.plans, state.floors);
}

const placementsByPlan = memoize((plans: Plans, pins: Pins) => {
  const byPlan = new Map(Array.from(plans.keys(), (id): [string, Placement[]] => [id, []]));
  for (const pin of pins.values()) {
    const { planId, doorId } = pinOwners(pin.id);
    const plan = plans.get(planId);
    const hit = hitOf(pin);
    if (plan && hit) byPlan.get(planId)?.push({ doorId, plan, pin, hit });
  }
  return byPlan;
});

/** Every pin of a plan, also those that `placementsOn` leaves out. */
export function pinsOn(state: OrderState, planId: string): Pin[] {
  return (
    placementsByPlan(state.plans, state.pins)
      .get(planId)
      ?.map(({ pin }) => pin) ?? []
  );
}

const certainty = ({ pin }: Placement): number => (pin.placed ? 2 : (pin.match?.confidence ?? 0));

const placementsByDoor = memoize((plans: Plans, floors: Floors, pins: Pins) => {
  const byDoor = new Map<string, Placement>();
  for (const plan of currentOf(plans, floors))
    for (const placement of placementsByPlan(plans, pins).get(plan.id) ?? []) {
      const rival = byDoor.get(placement.doorId);
      if (!rival || certainty(placement) > certainty(rival)) byDoor.set(placement.doorId, placement);
    }
  return byDoor;
});

/** At most this sure is a hit that reads as a room or a note. */
const LAST_RESORT = 0.3;

const shownByPlan = memoize((plans: Plans, floors: Floors, pins: Pins) => {
  const byDoor = placementsByDoor(plans, floors, pins);
  const isShown = (placement: Placement) =>
    certainty(placement) > LAST_RESORT || certainty(byDoor.get(placement.doorId) ?? placement) < 1;
  return new Map(Array.from(placementsByPlan(plans, pins), ([planId, all]) => [planId, all.filter(isShown)]));
});

/** A plan's pins. One that was a last resort, as on a finish plan, is gone once another plan has the door for sure. */
export function placementsOn(state: PlanState, planId: string): Placement[] {
  return shownByPlan(state.plans, state.floors, state.pins).get(planId) ?? [];
}

/** Where each door is on the current plans, by door id. On two sheets, the surer pin counts. */
export function currentPlacements(state: PlanState): ReadonlyMap<string, Placement> {
  return placementsByDoor(state.plans, state.floors, state.pins);
}

/** The list's word comes first, because one PDF can hold the sheets of many storeys. */
export function floorLabelOf(state: OrderState, door: Door): string {
  return nominalOf(door).floor || (currentPlacements(state).get(door.id)?.plan.floorLabel ?? '');
}

/** How many of the order's doors have a pin on this plan. */
export function pinCountOn(state: OrderState, planId: string): number {
  return placementsOn(state, planId).filter(
    ({ doorId }) => state.doors.has(doorId) && !state.doors.get(doorId)?.dropped,
  ).length;
}

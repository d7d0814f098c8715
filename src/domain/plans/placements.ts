import { nominalOf, type Door } from '../doors/door';
import { naturalKey, sortByKey } from '../doors/number';
import { memoize } from '../memoize';
import type { OrderState } from '../order/state';
import { hitOf, pinOwners, type Hit, type Pin } from './pin';
import { floorId, type Plan } from './plan';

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

const currentOf = memoize((plans: Plans, floors: Floors): Plan[] =>
  sortByKey(plans.values(), (plan) => naturalKey(`${plan.floorLabel} ${plan.title} ${plan.id}`)).filter(
    (plan) => floors.get(floorId(plan.floorLabel))?.currentVersion === plan.versionLabel,
  ),
);

/** The sheets of each floor's current version. */
export function currentPlans(state: OrderState): Plan[] {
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

export function placementsOn(state: OrderState, planId: string): Placement[] {
  return placementsByPlan(state.plans, state.pins).get(planId) ?? [];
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

/** Where each door is on the current plans, by door id. On two sheets, the surer pin counts. */
export function currentPlacements(state: OrderState): ReadonlyMap<string, Placement> {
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

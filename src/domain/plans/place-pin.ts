import { keep, put, type Edit } from '../merge/edit';
import type { OrderState } from '../order/state';
import { pinId, type Hit } from './pin';
import { currentPlans } from './placements';

/** Puts or confirms a door's pin. Matching never moves it, and it outlives a deletion that did not see it. */
export function placePin(planId: string, doorId: string, { page, x, y, size }: Hit): Edit[] {
  const placed = { page, x, y, ...(size && { size }) };
  return [put('pin', pinId(planId, doorId), { placed }), keep('plan', planId), keep('door', doorId)];
}

/** Takes a door's pin off a plan. Matching does not bring it back. */
export function removePin(planId: string, doorId: string): Edit[] {
  return [put('pin', pinId(planId, doorId), { placed: null })];
}

/** A hit on one of the order's plans. */
export interface Place extends Hit {
  planId: string;
}

/** Says where a door is, or with null that it is at none of its pins: it leaves every other current plan. */
export function settlePin(state: OrderState, doorId: string, place: Place | null): Edit[] {
  const others = currentPlans(state).filter(({ id }) => id !== place?.planId && state.pins.has(pinId(id, doorId)));
  return [
    ...(place ? placePin(place.planId, doorId, place) : []),
    ...others.flatMap(({ id }) => removePin(id, doorId)),
  ];
}

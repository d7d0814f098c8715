import type { Door } from '../doors/door';
import type { OrderState } from '../order/state';
import { currentPlacements, currentPlans, placementsOn, type Placement } from '../plans/placements';
import { floorId, type Plan } from '../plans/plan';
import { questionsOf } from '../plans/questions';
import { walksOf, walkWith } from '../route/walks';
import type { PagePoint } from './camera';

/** One page of one plan. */
export interface Sheet {
  plan: Plan;
  page: number;
}

export interface SheetPin extends PagePoint {
  door: Door;
  /** The app put it there, and wants the user to check it. */
  unconfirmed: boolean;
  /** Its number on the route. */
  stop?: number;
}

/** The pins on a sheet, in walking order if there is a route. */
export function pinsOn(state: OrderState, { plan, page }: Sheet, route: readonly string[] = []): SheetPin[] {
  const stops = new Map(route.map((doorId, index) => [doorId, index + 1]));
  const questions = questionsOf(state);
  const isCurrent = currentPlans(state).includes(plan);
  return placementsOn(state, plan.id)
    .flatMap(({ doorId, hit }) => {
      const door = state.doors.get(doorId);
      if (!door || door.dropped || hit.page !== page) return [];
      const unconfirmed = isCurrent && questions.has(doorId);
      return { door, x: hit.x, y: hit.y, unconfirmed, stop: stops.get(doorId) };
    })
    .sort((a, b) => (a.stop ?? route.length + 1) - (b.stop ?? route.length + 1));
}

export function plansOfFloor(plans: Plan[], floor: string | undefined): Plan[] {
  return plans.filter((plan) => floor === undefined || floorId(plan.floorLabel) === floor);
}

/** A set of drawings often starts with a cover, so a plan opens on its first page that has pins. */
function firstPinnedPage(placements: Placement[]): number {
  return placements.reduce((first, { hit }) => Math.min(first, hit.page), placements[0]?.hit.page ?? 1);
}

export interface SheetWish {
  planId?: string;
  page?: number;
  doorId?: string;
  floorId?: string;
}

/** The sheet that was named, or else the door's, the floor's or the first. Null if the order has no plan. */
export function sheetFor(state: OrderState, wish: SheetWish): Sheet | null {
  const { planId = '', doorId = '' } = wish;
  const plan =
    state.plans.get(planId) ??
    currentPlacements(state).get(doorId)?.plan ??
    plansOfFloor(currentPlans(state), doorId ? walkWith(state, doorId)?.floorId : wish.floorId)[0] ??
    currentPlans(state)[0];
  if (!plan) return null;
  if (plan.id === planId && wish.page && plan.pages[wish.page - 1]) return { plan, page: wish.page };
  const placements = placementsOn(state, plan.id);
  return { plan, page: placements.find((placed) => placed.doorId === doorId)?.hit.page ?? firstPinnedPage(placements) };
}

/** The doors without a pin, those of the plan's floor first. */
export function unplacedDoors(state: OrderState, plan: Plan): Door[] {
  const placements = currentPlacements(state);
  const isElsewhere = (walk: { floorId: string }) => Number(walk.floorId !== floorId(plan.floorLabel));
  return [...walksOf(state)]
    .sort((a, b) => isElsewhere(a) - isElsewhere(b))
    .flatMap(({ doors }) => doors.filter(({ id }) => !placements.has(id)));
}

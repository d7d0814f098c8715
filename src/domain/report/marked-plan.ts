import { groupBy } from '../group-by';
import type { OrderState } from '../order/state';
import { currentPlans } from '../plans/placements';
import type { Plan } from '../plans/plan';
import { walksOf } from '../route/walks';
import { chosenFloors, type FloorChoice, type PrintedPin, type SurveyedDoor } from './surveyed-door';

export interface PlanOptions {
  floors: FloorChoice;
  includeRoute: boolean;
}

export interface MarkedDoor extends SurveyedDoor {
  pin: PrintedPin;
  /** Its number on the route, counted from 1. */
  stop?: number;
}

export interface MarkedSheet {
  page: number;
  doors: MarkedDoor[];
}

export interface MarkedPlan {
  plan: Plan;
  sheets: MarkedSheet[];
}

function doorsOn(state: OrderState, floors: FloorChoice): SurveyedDoor[] {
  return chosenFloors(state, floors).flatMap(({ doors }) => doors.filter(({ door }) => !door.dropped));
}

/** The doors that the plan PDF cannot show. */
export function unplacedCount(state: OrderState, floors: FloorChoice): number {
  return doorsOn(state, floors).filter(({ pin }) => !pin).length;
}

/** Every sheet of the current plans or, for chosen floors, the sheets with their doors. A sheet shows all of its pins. */
export function markedPlans(state: OrderState, { floors, includeRoute }: PlanOptions): MarkedPlan[] {
  const routes = includeRoute ? walksOf(state).filter(({ planned }) => planned) : [];
  const stops = new Map(routes.flatMap(({ doors }) => doors.map(({ id }, index) => [id, index + 1] as const)));
  const placed = doorsOn(state, null).flatMap(({ pin, ...rest }) =>
    pin ? { ...rest, pin, stop: stops.get(rest.door.id) } : [],
  );
  const bySheet = groupBy(placed, ({ pin }) => `${pin.planId} ${pin.page}`);
  const chosen = new Set(doorsOn(state, floors).map(({ door }) => door));

  return currentPlans(state).flatMap((plan) => {
    const sheets = plan.pages
      .map((_, index): MarkedSheet => ({ page: index + 1, doors: bySheet.get(`${plan.id} ${index + 1}`) ?? [] }))
      .filter((sheet) => floors === null || sheet.doors.some(({ door }) => chosen.has(door)));
    return sheets.length > 0 ? { plan, sheets } : [];
  });
}

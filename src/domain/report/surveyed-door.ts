import { changedFields, nominalOf, type Door, type NominalField } from '../doors/door';
import { naturalKey, sortByKey } from '../doors/number';
import { groupBy } from '../group-by';
import { assess, type DoorStatus } from '../measuring/assessment';
import { memoize } from '../memoize';
import { activeDoors, doorIdsInConflict, droppedDoors } from '../order/doors';
import type { Order } from '../order/order';
import type { OrderState } from '../order/state';
import type { Spot } from '../plans/pin';
import { currentPlacements, floorLabelOf } from '../plans/placements';
import { floorId } from '../plans/plan';
import { questionsOf } from '../plans/questions';

export interface PrintedPin extends Spot {
  planId: string;
  unconfirmed: boolean;
}

/** A door with what only its order knows of it, so that it can be printed away from the order's state. */
export interface SurveyedDoor {
  door: Door;
  floor: string;
  inConflict: boolean;
  pin: PrintedPin | null;
}

export interface SurveyedFloor {
  id: string;
  /** Empty for the doors that neither the list nor a plan puts on a floor. */
  label: string;
  doors: SurveyedDoor[];
  tally: Tally;
}

/** The ids of the chosen floors, or null for the whole order. */
export type FloorChoice = readonly string[] | null;

function printedPin(state: OrderState, doorId: string): PrintedPin | null {
  const placement = currentPlacements(state).get(doorId);
  if (!placement) return null;
  const { page, x, y } = placement.hit;
  return { planId: placement.plan.id, page, x, y, unconfirmed: questionsOf(state).has(doorId) };
}

/** Every door by floor, both in natural order. */
export const surveyedFloors = memoize((state: OrderState): SurveyedFloor[] => {
  const inConflict = doorIdsInConflict(state);
  const surveyed = [...activeDoors(state), ...droppedDoors(state)].map((door) => ({
    door,
    floor: floorLabelOf(state, door),
    inConflict: inConflict.has(door.id),
    pin: printedPin(state, door.id),
  }));
  const floors = Array.from(
    groupBy(surveyed, ({ floor }) => floorId(floor)),
    ([id, doors]) => ({ id, label: id && doors[0].floor, doors, tally: tallyOf(doors, state.order) }),
  );
  return sortByKey(floors, ({ id }) => (id ? naturalKey(id) : '\uFFFF'));
});

export function chosenFloors(state: OrderState, choice: FloorChoice): SurveyedFloor[] {
  return surveyedFloors(state).filter(({ id }) => choice?.includes(id) ?? true);
}

/** None for the whole order. */
export function chosenLabels(state: OrderState, choice: FloorChoice): string[] {
  return chosenFloors(state, choice ?? []).map(({ label }) => label);
}

/** The changes that make it another door to build. A build-up is often set for a whole floor, and would mark them all. */
export function orderedChanges(door: Door): NominalField[] {
  if (nominalOf(door) === door.original.nominal) return [];
  return changedFields(door).filter((field) => !['buildUpMm', 'floor', 'room'].includes(field));
}

export const STATUSES = ['ok', 'warning', 'error', 'unmeasured'] as const satisfies DoorStatus[];
export type Tally = Record<DoorStatus | 'doors' | 'measured', number>;

export function tallyOf(doors: SurveyedDoor[], order: Order): Tally {
  const tally = { doors: 0, measured: 0, ok: 0, warning: 0, error: 0, unmeasured: 0 };
  for (const { door } of doors) {
    if (door.dropped) continue;
    const { status, measured } = assess(door, order);
    tally.doors += 1;
    tally.measured += Number(measured);
    tally[status] += 1;
  }
  return tally;
}

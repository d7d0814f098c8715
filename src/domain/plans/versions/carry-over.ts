import { dequal } from 'dequal';
import type { Door } from '../../doors/door';
import { normaliseNumber } from '../../doors/number';
import { groupBy } from '../../group-by';
import { ALL_POINTS } from '../../measuring/measurement';
import { put, type Edit } from '../../merge/edit';
import { doorByNumber } from '../../order/doors';
import type { OrderState } from '../../order/state';
import { pinId, pinOwners, type Pin } from '../pin';
import type { Place } from '../place-pin';
import type { Plan } from '../plan';
import type { Comparison } from './compare';
import { carryPlace, isSamePlace, type Reading, type SheetPair } from './pair-sheets';

/** The step from one version of a floor to the next. */
export interface Succession extends Comparison {
  /** The PDFs that go out of use. */
  oldPlans: Plan[];
  newVersion: Reading[];
  /** The PDFs that take over now. Others of their version may have done so before. */
  arriving: Reading[];
  /** After a merge, the side that had the new version. The work that it holds needs no carrying. */
  settled?: OrderState;
}

/** What the user's word on an old pin means for the new version, where the door's number stands at `hits`. */
function carriedPin(
  pairs: SheetPair[],
  { id, placed, match }: Pin,
  hits: Place[],
): { planId: string; placed: Pin['placed'] } | undefined {
  const { planId } = pinOwners(id);
  if (placed === undefined) return undefined;
  if (placed === null) {
    const [likeliest] = hits;
    const wasRefused = likeliest && match?.hits.some((hit) => isSamePlace(pairs, { ...hit, planId }, likeliest));
    return wasRefused ? { planId: likeliest.planId, placed: null } : undefined;
  }
  const old = { ...placed, planId };
  const wasOnTag = match?.hits.some(({ page, x, y }) => page === old.page && x === old.x && y === old.y);
  const sameTag = wasOnTag ? hits.find((hit) => isSamePlace(pairs, old, hit)) : undefined;
  const place = wasOnTag ? (sameTag ?? hits[0] ?? carryPlace(pairs, old)) : carryPlace(pairs, old);
  if (!place) return undefined;
  const { planId: newPlanId, ...hit } = place;
  // A confirmed tag that is where it was needs no second look.
  return { planId: newPlanId, placed: sameTag && !placed.carried ? hit : { ...hit, carried: true } };
}

function carryPins(state: OrderState, { pairs, newVersion, settled }: Succession, oldPins: Pin[]): Edit[] {
  const found = newVersion.flatMap(({ plan, findings }) =>
    findings.matches.flatMap(([key, { hits }]) => hits.map((hit) => ({ key, place: { ...hit, planId: plan.id } }))),
  );
  const hitsByKey = groupBy(found, ({ key }) => key);
  return oldPins.flatMap((pin) => {
    const door = state.doors.get(pinOwners(pin.id).doorId);
    const earlier = settled?.pins.get(pin.id);
    if (!door || dequal([pin.placed, pin.dismissedSize], [earlier?.placed, earlier?.dismissedSize])) return [];
    const hits = hitsByKey.get(normaliseNumber(door.number))?.map(({ place }) => place) ?? [];
    const carried = carriedPin(pairs, pin, hits);
    const planId = (carried ?? hits[0])?.planId;
    if (!planId || (!carried && !pin.dismissedSize)) return [];
    const { placed, dismissedSize = pin.dismissedSize } = state.pins.get(pinId(planId, door.id)) ?? {};
    // What the user has already said on the new version stands, but not what was only carried there.
    const givesWay =
      placed === undefined || (placed?.carried ?? dequal(placed, earlier && carriedPin(pairs, earlier, hits)?.placed));
    return put('pin', pinId(planId, door.id), { placed: carried && givesWay ? carried.placed : placed, dismissedSize });
  });
}

function wasMeasured(door: Door, settled?: OrderState): boolean {
  return ALL_POINTS.some(
    (point) => door[point] && door[point].takenAt !== settled?.doors.get(door.id)?.[point]?.takenAt,
  );
}

function markForRecheck(state: OrderState, { changes, arriving, settled }: Succession): Edit[] {
  return changes.flatMap(({ kind, number, after }) => {
    const door = doorByNumber(state, number);
    const isNews = (kind === 'moved' || kind === 'resized') && arriving.some(({ plan }) => plan.id === after?.planId);
    return isNews && door && wasMeasured(door, settled) ? put('door', door.id, { recheck: kind }) : [];
  });
}

function markRoutes(state: OrderState, { settled }: Pick<Succession, 'settled'>, oldPins: Pin[]): Edit[] {
  const doorIds = new Set(oldPins.map(({ id }) => pinOwners(id).doorId));
  return [...state.floors.values()]
    .filter(({ route }) => route?.some((doorId) => doorIds.has(doorId)))
    .filter(({ id, route }) => !dequal(route, settled?.floors.get(id)?.route))
    .map(({ id }) => put('floor', id, { routeCarried: true }));
}

function pinsOf({ pins }: OrderState, plans: Plan[]): Pin[] {
  const planIds = new Set(plans.map(({ id }) => id));
  return [...pins.values()].filter(({ id }) => planIds.has(pinOwners(id).planId));
}

/** Without a PDF to compare, any door that the side `behind` measured on the old plans may have moved. */
export function markUncompared(state: OrderState, oldPlans: Plan[], behind: OrderState, settled: OrderState): Edit[] {
  const oldPins = pinsOf(behind, oldPlans);
  const doors = oldPins.flatMap(({ id }) => state.doors.get(pinOwners(id).doorId) ?? []);
  return [
    ...doors.filter((door) => wasMeasured(door, settled)).map(({ id }) => put('door', id, { recheck: 'revised' })),
    ...markRoutes(state, { settled }, oldPins),
  ];
}

/** Brings the user's pins and the route onto a new version, and marks measured doors that it moved or resized. */
export function carryOver(state: OrderState, succession: Succession): Edit[] {
  const oldPins = pinsOf(state, succession.oldPlans);
  return [
    ...carryPins(state, succession, oldPins),
    ...markForRecheck(state, succession),
    ...markRoutes(state, succession, oldPins),
  ];
}

import { nominalOf, type Door } from '../doors/door';
import { groupBy } from '../group-by';
import { isFinished } from '../measuring/assessment';
import { memoize } from '../memoize';
import { activeDoors } from '../order/doors';
import type { OrderState } from '../order/state';
import { currentPlacements, currentPlans } from '../plans/placements';
import { floorId } from '../plans/plan';

/** One floor's doors in the order in which they are visited. */
export interface Walk {
  floorId: string;
  label: string;
  /** Whether a route was planned. Until then the doors go by number. */
  planned: boolean;
  doors: readonly Door[];
}

/** The plans' floor for each of the list's floors: where its placed doors are, since "EG" may be "Ground floor". */
function planFloorsByListed(state: OrderState): Map<string, string> {
  const floors = new Map<string, string>();
  for (const { doorId, plan } of currentPlacements(state).values()) {
    const door = state.doors.get(doorId);
    if (door && nominalOf(door).floor) floors.set(nominalOf(door).floor, plan.floorLabel);
  }
  return floors;
}

/** Every floor that has a plan. A door that no floor claims ends the last walk, so that none is missed. */
export const walksOf = memoize((state: OrderState): Walk[] => {
  const placements = currentPlacements(state);
  const labels = new Map(currentPlans(state).map(({ floorLabel }) => [floorId(floorLabel), floorLabel]));
  const lastFloorId = [...labels.keys()].at(-1);
  const planFloors = planFloorsByListed(state);
  const byLabel = groupBy(activeDoors(state), (door) => {
    const { floor } = nominalOf(door);
    return placements.get(door.id)?.plan.floorLabel ?? planFloors.get(floor) ?? floor;
  });
  const byFloor = groupBy(byLabel, ([label]) => (labels.has(floorId(label)) ? floorId(label) : lastFloorId));

  return Array.from(labels, ([id, label]) => {
    const route = state.floors.get(id)?.route ?? [];
    const stops = new Map(route.map((doorId, index) => [doorId, index]));
    const rank = (door: Door) => stops.get(door.id) ?? route.length + Number(!placements.has(door.id));
    const doors = (byFloor.get(id) ?? []).flatMap(([, group]) => group).sort((a, b) => rank(a) - rank(b));
    return { floorId: id, label, planned: route.length > 0, doors };
  });
});

export function walkWith(state: OrderState, doorId: string): Walk | undefined {
  return walksOf(state).find(({ doors }) => doors.some(({ id }) => id === doorId));
}

/** Where Previous and Next lead. Previous skips nothing, since one goes back to look at finished work. */
export function neighboursOf(state: OrderState, doorId: string, { skipFinished }: { skipFinished: boolean }) {
  const walks = walksOf(state);
  const doors = walks.length > 0 ? walks.flatMap((walk) => walk.doors) : activeDoors(state);
  const index = doors.findIndex(({ id }) => id === doorId);
  return {
    previous: doors[index - 1],
    next: doors.find((door, at) => at > index && !(skipFinished && isFinished(door, state.order))),
  };
}

/** The planned route of the floor on which this door is pinned. */
export function routeThrough(state: OrderState, doorId: string): readonly string[] | undefined {
  const placement = currentPlacements(state).get(doorId);
  return placement && state.floors.get(floorId(placement.plan.floorLabel))?.route;
}

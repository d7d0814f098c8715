import { groupBy } from '../group-by';
import { isFinished } from '../measuring/assessment';
import { put, type Edit } from '../merge/edit';
import type { OrderState } from '../order/state';
import { currentPlacements, type Placement } from '../plans/placements';
import type { Place } from './walking-order';
import type { Walk } from './walks';

/** In points, since equal fractions of a page's width and height are not equal distances. */
function placeOf({ plan, hit }: Placement): Place {
  const { widthPt = 1, heightPt = 1 } = plan.pages[hit.page - 1] ?? {};
  return { x: hit.x * widthPt, y: hit.y * heightPt };
}

/**
 * Plans a floor's route from a door: its sheet first, then each other sheet. Skipped doors keep
 * their order and come before the start. Doors without a pin are not in a route; they go last.
 */
export async function planRoute(
  state: OrderState,
  walk: Walk,
  { startId, skipFinished }: { startId: string; skipFinished: boolean },
  walkingOrder: (places: Place[]) => Promise<number[]>,
): Promise<Edit[]> {
  const placements = currentPlacements(state);
  const stages = groupBy(walk.doors, (door) => {
    if (door.id === startId) return 'start';
    return skipFinished && isFinished(door, state.order) ? 'behind' : 'ahead';
  });
  const pinsOf = (stage: 'behind' | 'start' | 'ahead') =>
    (stages.get(stage) ?? []).flatMap(({ id }) => placements.get(id) ?? []);

  const route = pinsOf('behind');
  for (const sheet of groupBy(
    [...pinsOf('start'), ...pinsOf('ahead')],
    ({ plan, hit }) => `${plan.id} ${hit.page}`,
  ).values())
    route.push(...(await walkingOrder(sheet.map(placeOf))).flatMap((index) => sheet[index] ?? []));
  return [put('floor', walk.floorId, { route: route.map(({ doorId }) => doorId), routeCarried: undefined })];
}

export function moveStop(walk: Walk, doorId: string, steps: number): Edit[] {
  const route = walk.doors.map(({ id }) => id);
  const from = route.indexOf(doorId);
  route.splice(Math.max(0, from + steps), 0, ...route.splice(from, 1));
  return [put('floor', walk.floorId, { route, routeCarried: undefined })];
}

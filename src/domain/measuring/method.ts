import type { Door } from '../doors/door';
import { normaliseNumber } from '../doors/number';
import type { OrderState } from '../order/state';
import { floorLabelOf } from '../plans/placements';
import { DIMENSIONS, POINTS, type Dimension, type Method, type Point } from './measurement';

const PLAIN: Method = { datum: null, severalOpening: false, severalWall: false, revision: 0 };

export function doorsOnSameFloor(state: OrderState, door: Door): Door[] {
  const keys = new Map<string, string>();
  const floorOf = (each: Door) => {
    const label = floorLabelOf(state, each);
    if (!keys.has(label)) keys.set(label, normaliseNumber(label));
    return keys.get(label);
  };
  const floor = floorOf(door);
  return [...state.doors.values()].filter((other) => floorOf(other) === floor && (!other.dropped || other === door));
}

/** The door's own method or, until it has one, the one last used on its floor. */
export function methodOf(state: OrderState, door: Door): Method {
  if (door.method) return door.method;
  return doorsOnSameFloor(state, door).reduce(
    (latest, { method }) => (method && method.revision > latest.revision ? method : latest),
    PLAIN,
  );
}

/** The points that the method asks for, and any other that holds a value, since that one counts too. */
export function pointsOf(door: Door, method: Method, dimension: Dimension): Point[] {
  const several = dimension === 'wall' ? method.severalWall : method.severalOpening;
  return POINTS[dimension].filter((point, index) => index === 0 || several || door[point]);
}

/** The first point without a value: from the start, or after the given one. It never goes back to one that was skipped. */
export function nextEmptyPoint(door: Door, method: Method, after?: Point): Point | null {
  const points = DIMENSIONS.flatMap((dimension) => pointsOf(door, method, dimension));
  return points.slice(after ? points.indexOf(after) + 1 : 0).find((point) => !door[point]) ?? null;
}

import type { Attachment } from '../attachments/attachment';
import { changedFields, hasMeasurement, type Door } from '../doors/door';
import { isListedDoorId, naturalKey, normaliseNumber, sortByKey } from '../doors/number';
import { AppError } from '../errors';
import { groupBy } from '../group-by';
import { memoize } from '../memoize';
import { pinId, pinOwners } from '../plans/pin';
import type { OrderState } from './state';

const sortKeyOf = memoize((door: Door) => naturalKey(door.number));
const numberKeyOf = memoize((door: Door) => normaliseNumber(door.number));

const sorted = memoize((doors: OrderState['doors']) => sortByKey(doors.values(), sortKeyOf));
const active = memoize((doors: OrderState['doors']) => sorted(doors).filter((door) => !door.dropped));
const byNumber = memoize((doors: OrderState['doors']) =>
  groupBy(
    [...doors.values()].filter((door) => !door.dropped),
    numberKeyOf,
  ),
);
// Listed doors have their number for an id, so only one that was added by hand can clash.
const clashes = memoize((doors: OrderState['doors']) =>
  [...doors.keys()].every(isListedDoorId) ? [] : [...byNumber(doors).values()].filter((group) => group.length > 1),
);
const byDoor = memoize((attachments: OrderState['attachments']) =>
  groupBy(
    [...attachments.values()].sort((a, b) => a.createdAt - b.createdAt),
    ({ doorId }) => doorId,
  ),
);

/** The doors to be measured, in natural order. */
export function activeDoors(state: OrderState): readonly Door[] {
  return active(state.doors);
}

/** The doors that a replaced list left out and that are kept for their site work. */
export function droppedDoors(state: OrderState): Door[] {
  return sorted(state.doors).filter((door) => door.dropped && hasSiteWork(state, door));
}

export function requireDoor(state: OrderState, doorId: string): Door {
  const door = state.doors.get(doorId);
  if (!door) throw new AppError('doorMissing');
  return door;
}

export function doorByNumber(state: OrderState, number: string): Door | undefined {
  return byNumber(state.doors).get(normaliseNumber(number))?.[0];
}

/** A door's notes and photos, oldest first; for null, the order's general ones. */
export function attachmentsOf(state: OrderState, doorId: string | null): readonly Attachment[] {
  return byDoor(state.attachments).get(doorId) ?? [];
}

export function hasSiteWork(state: OrderState, door: Door): boolean {
  return (
    hasMeasurement(door) ||
    [door.obstacle, door.reported, door.reportText].some(Boolean) ||
    changedFields(door).length > 0 ||
    attachmentsOf(state, door.id).length > 0 ||
    [...state.plans.keys()].some((planId) => state.pins.get(pinId(planId, door.id))?.placed)
  );
}

/** Doors that were added on different tablets and met under one number. */
export function numberClashes(state: OrderState): Door[][] {
  return clashes(state.doors);
}

/** The doors that wait for a choice between two tablets' work. */
export const doorIdsInConflict = memoize((state: OrderState): ReadonlySet<string> => {
  const ids = state.conflicts.flatMap(({ kind, entityId }) => {
    if (kind === 'pin') return pinOwners(entityId).doorId;
    if (kind === 'attachment') return state.attachments.get(entityId)?.doorId ?? [];
    return kind === 'door' ? entityId : [];
  });
  return new Set([...ids, ...numberClashes(state).flatMap((doors) => doors.map((door) => door.id))]);
});

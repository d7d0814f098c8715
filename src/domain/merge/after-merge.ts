import { nominalOf, type Door } from '../doors/door';
import { heightsWithBuildUp } from '../measuring/reference';
import type { OrderState } from '../order/state';
import { put, type Edit } from './edit';
import type { Projection } from './project';

/** Recomputes heights that were taken from the raw floor with another build-up than the door now has. */
export function followBuildUp(door: Door): Edit[] {
  const { buildUpMm } = nominalOf(door);
  const heights = buildUpMm === null ? null : heightsWithBuildUp(door, buildUpMm);
  return heights && Object.keys(heights).length > 0 ? [put('door', door.id, heights)] : [];
}

/**
 * Fields merge one by one, so the office's new build-up can meet a height that a tablet worked out
 * with the old one. That is no conflict, but the height would be wrong.
 */
export function editsAfterMerge(before: OrderState | null, merged: Projection[]): Edit[] {
  return merged.flatMap(({ kind, entityId, entity }) =>
    kind === 'door' && entity && before?.doors.has(entityId) ? followBuildUp(entity as Door) : [],
  );
}

import { nominalOf, type Door } from '../doors/door';
import { heightsWithBuildUp } from '../measuring/reference';
import type { OrderState } from '../order/state';
import { put, type Edit } from './edit';

/** Mends what a union of changes leaves wrong. `ours` is the order as this tablet had it. */
export type AfterMerge = (merged: OrderState, ours: OrderState) => Edit[];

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
export function followBuildUps(merged: OrderState, ours: OrderState): Edit[] {
  return [...merged.doors.values()].filter((door) => door !== (ours.doors.get(door.id) ?? door)).flatMap(followBuildUp);
}

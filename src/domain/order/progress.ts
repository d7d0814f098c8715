import { hasMeasurement, type DoorFields } from '../doors/door';
import { isMeasured } from '../measuring/assessment';
import { memoize } from '../memoize';
import { put, type Edit } from '../merge/edit';
import type { Order } from './order';
import type { OrderState } from './state';

export type OrderStatus = 'draft' | 'ready' | 'inProgress' | 'done';

export const STAGES = ['dropped', 'untouched', 'started', 'measured'] as const;
export type Stage = (typeof STAGES)[number];

export interface OrderProgress {
  status: OrderStatus;
  doorCount: number;
  measuredCount: number;
  /** Rounded down, so that 100 means every door. */
  percent: number;
}

export const stageOf = memoize((door: DoorFields): Stage => {
  if (door.dropped) return 'dropped';
  if (isMeasured(door)) return 'measured';
  return hasMeasurement(door) ? 'started' : 'untouched';
});

export function progressFromStages(
  { order, revision }: { order: Order; revision: number },
  { untouched = 0, started = 0, measured = 0 }: Partial<Record<Stage, number>>,
): OrderProgress {
  const doorCount = untouched + started + measured;
  const openStatus = started + measured > 0 ? 'inProgress' : doorCount > 0 ? 'ready' : 'draft';
  return {
    status: order.doneAtRevision === revision ? 'done' : openStatus,
    doorCount,
    measuredCount: measured,
    percent: doorCount === 0 ? 0 : Math.floor((100 * measured) / doorCount),
  };
}

export function progressOf(state: OrderState): OrderProgress {
  const counts = { dropped: 0, untouched: 0, started: 0, measured: 0 };
  for (const door of state.doors.values()) counts[stageOf(door)] += 1;
  return progressFromStages(state, counts);
}

export function markDone({ order, revision }: OrderState): Edit[] {
  // This edit is itself one more change.
  return [put('order', order.id, { doneAtRevision: revision + 1 })];
}

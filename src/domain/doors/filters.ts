import { assess, hasOpenDeviation, isFinished, type DoorStatus } from '../measuring/assessment';
import { memoize } from '../memoize';
import { activeDoors, doorIdsInConflict, droppedDoors } from '../order/doors';
import type { OrderState } from '../order/state';
import { currentPlacements } from '../plans/placements';
import { nominalOf, type Door } from './door';
import { normaliseNumber } from './number';

type Filter = (state: OrderState) => readonly Door[];

const where =
  (holds: (door: Door, state: OrderState) => unknown): Filter =>
  (state) =>
    activeDoors(state).filter((door) => holds(door, state));

const withStatus = (status: DoorStatus) => where((door, { order }) => assess(door, order).status === status);

export const DOOR_FILTERS = {
  all: activeDoors,
  toDo: where((door, { order }) => !isFinished(door, order)),
  unmeasured: withStatus('unmeasured'),
  incomplete: where((door, { order }) => assess(door, order).incomplete),
  openDeviation: where((door, { order }) => hasOpenDeviation(assess(door, order))),
  recheck: where((door) => door.recheck),
  obstructed: where((door) => door.obstacle),
  conflict: where((door, state) => doorIdsInConflict(state).has(door.id)),
  ok: withStatus('ok'),
  warning: withStatus('warning'),
  error: withStatus('error'),
  unplaced: where((door, state) => !currentPlacements(state).has(door.id)),
  dropped: droppedDoors,
} satisfies Record<string, Filter>;

export type DoorFilter = keyof typeof DOOR_FILTERS;

const OPEN_MATTERS = ['unmeasured', 'incomplete', 'openDeviation', 'recheck', 'obstructed', 'conflict'] as const;

/** What the user is shown before calling an order done or exporting it. */
export function openMatters(state: OrderState): { matter: DoorFilter; count: number }[] {
  return OPEN_MATTERS.map((matter) => ({ matter, count: DOOR_FILTERS[matter](state).length })).filter(
    ({ count }) => count > 0,
  );
}

const searchTextOf = memoize((door: Door) => {
  const { type, room, floor } = nominalOf(door);
  return [door.number, type, room, floor].map(normaliseNumber).join('\n');
});

/** The doors that hold every word. A door whose number is the search comes first. */
export function searchDoors(doors: readonly Door[], search: string): readonly Door[] {
  const wanted = normaliseNumber(search);
  if (!wanted) return doors;
  const words = wanted.split(' ');
  const isExact = (door: Door) => Number(searchTextOf(door).startsWith(`${wanted}\n`));
  return doors
    .filter((door) => words.every((word) => searchTextOf(door).includes(word)))
    .sort((a, b) => isExact(b) - isExact(a));
}

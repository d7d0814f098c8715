import { hasMeasurement, isAddedOnSite, NOMINAL_FIELDS, nominalOf, type Door, type DoorFields } from '../doors/door';
import { DIMENSIONS, POINTS } from '../measuring/measurement';
import { attachmentsOf, requireDoor } from '../order/doors';
import type { OrderState } from '../order/state';
import { pinId } from '../plans/pin';
import { followBuildUp } from './after-merge';
import type { Conflict, EntityRef } from './change';
import { keep, put, remove, settle, type Edit } from './edit';

export function isInOrder(state: OrderState, { kind, entityId }: EntityRef): boolean {
  return kind === 'order' || state[`${kind}s`].has(entityId);
}

/** Settles a conflict with one of its values. */
export function choose(state: OrderState, conflict: Conflict, value: unknown): Edit[] {
  const door = conflict.kind === 'door' && state.doors.get(conflict.entityId);
  return [settle(conflict, value), ...(door ? followBuildUp({ ...door, [conflict.field]: value }) : [])];
}

/** Where the site changed a value and a new list came to say the same, there is nothing to choose. */
export function settleAsListed({ conflicts, doors }: OrderState): Edit[] {
  const rivalRows = new Set(conflicts.filter(({ field }) => field === 'original').map(({ entityId }) => entityId));
  return conflicts.flatMap((conflict) => {
    const field = NOMINAL_FIELDS.find((one) => conflict.field === `edited.${one}`);
    if (!field || rivalRows.has(conflict.entityId)) return [];
    const listed = doors.get(conflict.entityId)?.original.nominal[field];
    return conflict.options.every(({ value = listed }) => value === listed) ? settle(conflict, undefined) : [];
  });
}

/** A dimension's points come from one door: the smallest of two technicians' widths is neither's result. */
function siteWorkOf(chosen: Door, other: Door): Partial<DoorFields> {
  const points = DIMENSIONS.flatMap((dimension) => {
    const from = POINTS[dimension].some((point) => chosen[point]) ? chosen : other;
    return POINTS[dimension].map((point) => [point, from[point]] as const);
  });
  const both = [chosen, other];
  const either = <Field extends keyof DoorFields>(field: Field) => both.find((door) => door[field])?.[field];
  return {
    ...Object.fromEntries(points),
    method: either('method'),
    accepted: either('accepted'),
    obstacle: both.some(hasMeasurement) ? undefined : either('obstacle'),
    reported: either('reported'),
    reportIssue: either('reportIssue'),
    reportText: [...new Set(both.map((door) => door.reportText))].filter(Boolean).join('\n\n') || undefined,
  };
}

function moveBelongings(state: OrderState, fromId: string, toId: string): Edit[] {
  const pins = [...state.plans.keys()].flatMap((planId) => {
    const [from, to] = [pinId(planId, fromId), pinId(planId, toId)];
    const { id: _id, ...fields } = { ...state.pins.get(from), ...state.pins.get(to) };
    return [put('pin', to, fields), keep('pin', to), remove('pin', from)];
  });
  const routes = [...state.floors.values()].map(({ id, route }) =>
    put('floor', id, { route: route && [...new Set(route.map((stop) => (stop === fromId ? toId : stop)))] }),
  );
  return [...attachmentsOf(state, fromId).map(({ id }) => put('attachment', id, { doorId: toId })), ...pins, ...routes];
}

/** Makes one door of two that met under one number. A listed door stays, so that the next import finds it. */
export function joinDoors(state: OrderState, chosenId: string, otherId: string): Edit[] {
  const [chosen, other] = [requireDoor(state, chosenId), requireDoor(state, otherId)];
  const [staying, going] = isAddedOnSite(other) ? [chosen, other] : [other, chosen];
  const work = siteWorkOf(chosen, other);
  // The build-up that the heights were worked out with goes with them.
  const { buildUpMm } = nominalOf(going);
  const takesHeights = POINTS.height.some((point) => going[point] && work[point] === going[point]);
  if (takesHeights && buildUpMm !== null)
    Object.assign(work, { 'edited.buildUpMm': buildUpMm, downward: going.downward });
  return [
    put('door', staying.id, work),
    ...followBuildUp({ ...staying, ...work }),
    ...moveBelongings(state, going.id, staying.id),
    // Another tablet may be joining them the other way round.
    keep('door', staying.id),
    remove('door', going.id),
  ];
}

import { AppError } from '../errors';
import { heightsWithBuildUp } from '../measuring/reference';
import { put, remove, type Edit } from '../merge/edit';
import { attachmentsOf } from '../order/doors';
import type { OrderState } from '../order/state';
import { pinId } from '../plans/pin';
import { NOMINAL_FIELDS, nominalOf, type Door, type Nominal } from './door';

/** Changes nominal values. One that is changed back is no change any more, and a new build-up recomputes the height. */
export function editNominal(door: Door, values: Partial<Nominal>, defaultBuildUpMm = 0): Edit[] {
  const current = nominalOf(door);
  const differing = NOMINAL_FIELDS.filter((field) => values[field] !== undefined && values[field] !== current[field]);
  const edited = differing.map(
    (field) => [`edited.${field}`, values[field] === door.original.nominal[field] ? undefined : values[field]] as const,
  );
  const heights =
    typeof values.buildUpMm === 'number' || differing.includes('buildUpMm')
      ? heightsWithBuildUp(door, values.buildUpMm ?? defaultBuildUpMm)
      : {};
  if (!heights) throw new AppError('buildUpTooThick');
  return [put('door', door.id, { ...Object.fromEntries(edited), ...heights })];
}

/** A door found on site. Its id is random, so its number can still be changed. */
export function addDoor(doorId: string, number: string, nominal: Nominal): Edit[] {
  return [put('door', doorId, { number, original: { nominal } })];
}

export function removeDoor(state: OrderState, doorId: string): Edit[] {
  return [
    remove('door', doorId),
    ...attachmentsOf(state, doorId).map((attachment) => remove('attachment', attachment.id)),
    ...Array.from(state.plans.keys(), (planId) => remove('pin', pinId(planId, doorId))),
  ];
}

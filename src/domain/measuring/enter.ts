import { nominalOf, type Door, type DoorFields } from '../doors/door';
import { editNominal } from '../doors/edit-nominal';
import { put, type Edit } from '../merge/edit';
import type { OrderState } from '../order/state';
import type { Settings } from '../settings';
import { isInRange } from '../sizes/millimetres';
import {
  dimensionOf,
  POINTS,
  type Datum,
  type Dimension,
  type Measurement,
  type Method,
  type Point,
} from './measurement';
import { doorsOnSameFloor, methodOf } from './method';
import { buildUpFromDownward, offsetFor, withReference } from './reference';

/** Where a reading can go: a point, or the reading from the metre mark down to the raw floor. */
export type Target = Point | 'downward';

export function dimensionOfTarget(target: Target): Dimension {
  return target === 'downward' ? 'height' : dimensionOf(target);
}

export type Site = Pick<Settings, 'defaultBuildUpMm' | 'referenceMarkMm'>;

export type Refusal = 'outOfRange' | 'resultOutOfRange' | 'aboveFloor' | 'needsBuildUp';

function heightFrom(taken: Measurement, datum: Datum | null, door: Door, site: Site): Measurement | Refusal {
  // A transferred height is a clear height already.
  if (taken.source === 'transfer') return taken;
  const { reference, ...plain } = taken;
  if (!datum) return { ...plain, valueMm: reference?.readingMm ?? taken.valueMm };
  const { buildUpMm } = nominalOf(door);
  if (datum === 'rawFloor' && buildUpMm === null && site.defaultBuildUpMm === 0) return 'needsBuildUp';
  const offsetMm = offsetFor(datum, { buildUpMm: buildUpMm ?? site.defaultBuildUpMm, markMm: site.referenceMarkMm });
  return withReference(taken, datum, offsetMm) ?? 'resultOutOfRange';
}

function enterDownward(door: Door, readingMm: number, markMm: number): Edit[] | Refusal {
  const buildUpMm = buildUpFromDownward(readingMm, markMm);
  if (buildUpMm < 0) return 'aboveFloor';
  return [put('door', door.id, { downward: { readingMm, markMm } }), ...editNominal(door, { buildUpMm })];
}

/** Files a reading, as it came from the meter, the keypad or another field. */
export function enterReading(
  state: OrderState,
  door: Door,
  target: Target,
  taken: Measurement,
  site: Site,
): Edit[] | Refusal {
  if (!isInRange(taken.valueMm)) return 'outOfRange';
  if (target === 'downward') return enterDownward(door, taken.valueMm, site.referenceMarkMm);
  const method = door.method ?? { ...methodOf(state, door), revision: state.revision };
  const measurement = dimensionOf(target) === 'height' ? heightFrom(taken, method.datum, door, site) : taken;
  if (typeof measurement === 'string') return measurement;
  return [put('door', door.id, { [target]: measurement, method, obstacle: undefined })];
}

/** A new datum also applies to the heights that were read already: the flag is often set one shot too late. */
export function changeMethod(state: OrderState, door: Door, change: Partial<Method>, site: Site): Edit[] | Refusal {
  const before = methodOf(state, door);
  const method = { ...before, ...change, revision: state.revision };
  const fields: Partial<DoorFields> = { method };
  for (const point of method.datum === before.datum ? [] : POINTS.height) {
    const height = door[point] && heightFrom(door[point], method.datum, door, site);
    if (typeof height === 'string') return height;
    fields[point] = height;
  }
  return [put('door', door.id, fields)];
}

export function doorsForBuildUp(state: OrderState, door: Door, which: 'all' | 'unknown'): Door[] {
  return doorsOnSameFloor(state, door).filter((other) => which === 'all' || nominalOf(other).buildUpMm === null);
}

export function setFloorBuildUp(state: OrderState, door: Door, buildUpMm: number, which: 'all' | 'unknown'): Edit[] {
  return doorsForBuildUp(state, door, which).flatMap((other) => editNominal(other, { buildUpMm }));
}

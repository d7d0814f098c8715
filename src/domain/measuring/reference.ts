import type { Door, DoorFields } from '../doors/door';
import { isInRange } from '../sizes/millimetres';
import { POINTS, type Datum, type Measurement } from './measurement';

/** From the raw floor the build-up comes off; from the metre mark upwards, the mark's height is added. */
export function offsetFor(datum: Datum, { buildUpMm, markMm }: { buildUpMm: number; markMm: number }): number {
  return datum === 'rawFloor' ? 0 - buildUpMm : markMm;
}

/** The reading from the metre mark down to the raw floor tells how much floor is still to come. */
export function buildUpFromDownward(readingMm: number, markMm: number): number {
  return readingMm - markMm;
}

/** The clear height for a reading from a datum, or null if either is out of range. */
export function withReference(reading: Measurement, datum: Datum, offsetMm: number): Measurement | null {
  const readingMm = reading.reference?.readingMm ?? reading.valueMm;
  const valueMm = readingMm + offsetMm;
  return isInRange(readingMm) && isInRange(valueMm)
    ? { ...reading, valueMm, reference: { datum, readingMm, offsetMm } }
    : null;
}

/** The door's raw-floor heights under another build-up, or null if that would leave no height. */
export function heightsWithBuildUp(door: Door, buildUpMm: number): Partial<DoorFields> | null {
  const heights: Partial<DoorFields> = {};
  for (const point of POINTS.height) {
    const taken = door[point];
    if (taken?.reference?.datum !== 'rawFloor') continue;
    const height = withReference(taken, 'rawFloor', 0 - buildUpMm);
    if (!height) return null;
    if (height.valueMm !== taken.valueMm) heights[point] = height;
  }
  return heights;
}

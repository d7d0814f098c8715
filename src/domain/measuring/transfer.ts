import type { Door } from '../doors/door';
import { ALL_POINTS, dimensionOf, type Measurement, type Point } from './measurement';

export interface Transferable {
  door: Door;
  point: Point;
  measurement: Measurement;
}

/** Every value that could be copied into a point: those of the same dimension first, the most recent on top. */
export function transferables(doors: readonly Door[], into: { doorId: string; point: Point }): Transferable[] {
  const values = doors.flatMap((door) =>
    ALL_POINTS.flatMap((point) => {
      const measurement = door[point];
      return measurement && !(door.id === into.doorId && point === into.point) ? { door, point, measurement } : [];
    }),
  );
  values.sort((a, b) => b.measurement.takenAt - a.measurement.takenAt);
  const fits = ({ point }: Transferable) => dimensionOf(point) === dimensionOf(into.point);
  return [...values.filter(fits), ...values.filter((value) => !fits(value))];
}

/** A one-time copy of the result, without its datum, so that the floor is never taken off twice. */
export function copyOf({ door, point, measurement }: Transferable, takenAt: number): Measurement {
  const origin = { doorNumber: door.number, dimension: dimensionOf(point) };
  return { valueMm: measurement.valueMm, source: 'transfer', takenAt, origin };
}

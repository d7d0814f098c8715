import { z } from 'zod';

export const MIN_MM = 1;
export const MAX_MM = 10_000;

export const lengthSchema = z.int().min(MIN_MM).max(MAX_MM);

/** A floor can have no build-up, so unlike any other length this one may be 0. */
export const buildUpSchema = z.int().min(0).max(MAX_MM);

export const sizeSchema = z.object({ widthMm: lengthSchema, heightMm: lengthSchema });
export type Size = z.infer<typeof sizeSchema>;

export function isInRange(valueMm: number): boolean {
  return Number.isInteger(valueMm) && valueMm >= MIN_MM && valueMm <= MAX_MM;
}

export const MM_PER_UNIT = { mm: 1, cm: 10, m: 1000, in: 25.4, ft: 304.8 } as const;
export type Unit = keyof typeof MM_PER_UNIT;

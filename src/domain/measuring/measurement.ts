import { z } from 'zod';
import { lengthSchema } from '../sizes/millimetres';

export const DIMENSIONS = ['width', 'height', 'wall'] as const;
export type Dimension = (typeof DIMENSIONS)[number];

/** Where a dimension can be measured: widths and walls from top to bottom, heights left then right. */
export const POINTS = {
  width: ['width.1', 'width.2', 'width.3'],
  height: ['height.1', 'height.2'],
  wall: ['wall.1', 'wall.2', 'wall.3'],
} as const;
export type Point = (typeof POINTS)[Dimension][number];
export const ALL_POINTS: readonly Point[] = DIMENSIONS.flatMap((dimension) => POINTS[dimension]);

export function dimensionOf(point: Point): Dimension {
  return point.slice(0, -2) as Dimension;
}

/** What a height with the blue flag is measured from. */
export const datumSchema = z.enum(['rawFloor', 'metreMark']);
export type Datum = z.infer<typeof datumSchema>;

export const measurementSchema = z.object({
  /** The result: for a height, the clear height above the finished floor. */
  valueMm: lengthSchema,
  source: z.enum(['laser', 'transfer', 'manual']),
  takenAt: z.int(),
  /** Where a transferred value was copied from. */
  origin: z.object({ doorNumber: z.string(), dimension: z.enum(DIMENSIONS) }).optional(),
  /** With the blue flag: `valueMm = readingMm + offsetMm`. */
  reference: z.object({ datum: datumSchema, readingMm: lengthSchema, offsetMm: z.int() }).optional(),
});
export type Measurement = z.infer<typeof measurementSchema>;

/** How a door is measured. It carries over to the next door on the floor. */
export const methodSchema = z.object({
  datum: datumSchema.nullable(),
  /** Three widths and two heights. */
  severalOpening: z.boolean(),
  severalWall: z.boolean(),
  /** The order's revision when it was last used here, which tells the latest without a clock. */
  revision: z.int(),
});
export type Method = z.infer<typeof methodSchema>;

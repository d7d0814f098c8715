import { z } from 'zod';
import { ALL_POINTS, measurementSchema, methodSchema } from '../measuring/measurement';
import { memoize } from '../memoize';
import { buildUpSchema, lengthSchema } from '../sizes/millimetres';

export const nominalSchema = z.object({
  type: z.string(),
  widthMm: lengthSchema,
  heightMm: lengthSchema,
  wallMm: lengthSchema.nullable(),
  buildUpMm: buildUpSchema.nullable(),
  floor: z.string(),
  room: z.string(),
  handing: z.enum(['left', 'right']).nullable(),
});
export type Nominal = z.infer<typeof nominalSchema>;
export type NominalField = keyof Nominal;
export const NOMINAL_FIELDS = nominalSchema.keyof().options;

const nominal = nominalSchema.partial().shape;
const measurement = measurementSchema.optional();

/** Each key is a field that is changed, and merged, on its own. */
export const doorSchema = z.object({
  number: z.string().min(1),
  /** The door as it entered the order. Only an imported door has a `row`. */
  original: z.object({
    nominal: nominalSchema,
    row: z.object({ listId: z.string(), cells: z.array(z.string()) }).optional(),
  }),
  /** Its place in the maker's list, which exports keep. */
  listIndex: z.int().optional(),
  /** A replaced list no longer names it. */
  dropped: z.literal(true).optional(),

  'edited.type': nominal.type,
  'edited.widthMm': nominal.widthMm,
  'edited.heightMm': nominal.heightMm,
  'edited.wallMm': nominal.wallMm,
  'edited.buildUpMm': nominal.buildUpMm,
  'edited.floor': nominal.floor,
  'edited.room': nominal.room,
  'edited.handing': nominal.handing,

  'width.1': measurement,
  'width.2': measurement,
  'width.3': measurement,
  'height.1': measurement,
  'height.2': measurement,
  'wall.1': measurement,
  'wall.2': measurement,
  'wall.3': measurement,
  method: methodSchema.optional(),
  /** The reading from the metre mark down to the raw floor that gave the build-up. */
  downward: z.object({ readingMm: lengthSchema, markMm: lengthSchema }).optional(),

  /** Why it could not be measured. */
  obstacle: z.enum(['notAccessible', 'notBuilt']).optional(),
  /** Holds only while the door's deviations (width, height, wall) are the ones that were accepted. */
  accepted: z.object({ reason: z.string().min(1), deviationsMm: z.array(z.int().nullable()) }).optional(),
  /** A new plan version changed it after it was measured; `revised` where the plans could not be compared. */
  recheck: z.enum(['moved', 'resized', 'revised']).optional(),

  reported: z.boolean().optional(),
  reportIssue: z.boolean().optional(),
  reportText: z.string().optional(),
});
export type DoorFields = z.infer<typeof doorSchema>;
export type Door = Readonly<DoorFields & { id: string }>;

/** What the order says of the door now: the imported values with the edits over them. */
export const nominalOf = memoize((door: Door): Nominal => {
  const edited = NOMINAL_FIELDS.filter((field) => door[`edited.${field}`] !== undefined);
  return edited.reduce((values, field) => ({ ...values, [field]: door[`edited.${field}`] }), door.original.nominal);
});

export function changedFields(door: Door): NominalField[] {
  const current = nominalOf(door);
  return NOMINAL_FIELDS.filter((field) => current[field] !== door.original.nominal[field]);
}

export function isAddedOnSite(door: Door): boolean {
  return !door.original.row;
}

export function hasMeasurement(door: DoorFields): boolean {
  return ALL_POINTS.some((point) => door[point]);
}

/** Blue for a report, red for a report that flags an issue. */
export type ReportDot = 'report' | 'issue';

export function reportDotOf(door: Door): ReportDot | null {
  if (!door.reported) return null;
  return door.reportIssue ? 'issue' : 'report';
}

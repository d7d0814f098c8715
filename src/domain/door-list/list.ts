import { z } from 'zod';
import { NOMINAL_FIELDS } from '../doors/door';

export const LIST_FIELDS = ['number', ...NOMINAL_FIELDS] as const;
export type ListField = (typeof LIST_FIELDS)[number];

export const LENGTH_FIELDS = ['widthMm', 'heightMm', 'wallMm', 'buildUpMm'] as const;
export type LengthField = (typeof LENGTH_FIELDS)[number];

export function isLengthField(field: string | undefined): field is LengthField {
  return LENGTH_FIELDS.some((length) => length === field);
}

/** `bySize` is for two sizes in one cell, where `88,5/2,01` mixes centimetres and metres. */
export const LIST_UNITS = ['mm', 'cm', 'm', 'in', 'ft', 'bySize'] as const;
export type ListUnit = (typeof LIST_UNITS)[number];

/** Each field's column, from 0. Width and height name the same column where they share a cell. */
export const mappingSchema = z.partialRecord(z.enum(LIST_FIELDS), z.int().min(0));
export type Mapping = z.infer<typeof mappingSchema>;

export const unitsSchema = z.partialRecord(z.enum(LENGTH_FIELDS), z.enum(LIST_UNITS));
export type Units = z.infer<typeof unitsSchema>;

/** Which of a door's sizes a header names, the most useful for measuring an opening first. */
export const SIZE_KINDS = ['opening', 'modular', 'unspecified', 'leaf', 'clear', 'frame'] as const;
export type SizeKind = (typeof SIZE_KINDS)[number];

const columnSchema = z.object({
  header: z.string(),
  /** What the app reads from it. `size` is width and height in one cell. */
  field: z.enum([...LIST_FIELDS, 'size']).optional(),
  /** Of figures that name none. */
  unit: z.enum(LIST_UNITS).exclude(['bySize']).optional(),
  order: z.enum(['widthFirst', 'heightFirst']).optional(),
});
export type ListColumn = z.infer<typeof columnSchema>;

/** What an imported file looked like, so that the export gives the maker's columns back. */
const layoutSchema = z.object({
  columns: z.array(columnSchema),
  /** Null for a workbook. */
  separator: z.enum([';', ',', '\t', '|']).nullable(),
  sizeKind: z.enum(SIZE_KINDS),
});
export type Layout = z.infer<typeof layoutSchema>;

export const SEPARATORS = layoutSchema.shape.separator.unwrap().options;
export type Separator = (typeof SEPARATORS)[number];

/** A later import has a higher `sequence`. */
export const listSchema = z.object({ layout: layoutSchema.extend({ sequence: z.int() }) });
export type DoorList = Readonly<z.infer<typeof listSchema> & { id: string }>;

export function newestFirst(lists: ReadonlyMap<string, DoorList>): DoorList[] {
  return [...lists.values()].sort((a, b) => b.layout.sequence - a.layout.sequence || (a.id < b.id ? -1 : 1));
}

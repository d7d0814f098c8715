import { z } from 'zod';
import { fileNameSchema } from '../order/files';

/** From 0 to 1 from the photo's top left. */
const pointSchema = z.tuple([z.number(), z.number()]);

/** An arrow runs from its first point to its last. */
const markSchema = z.object({ tool: z.enum(['arrow', 'pen']), points: z.array(pointSchema).min(2) });
export type Mark = z.infer<typeof markSchema>;

/** A note, or a photo with an optional caption. */
export const attachmentSchema = z.object({
  /** Null for the order's general pictures and notes. */
  doorId: z.string().nullable(),
  createdAt: z.int(),
  inReport: z.boolean(),
  text: z.string().optional(),
  photo: z.object({ file: fileNameSchema, widthPx: z.int().positive(), heightPx: z.int().positive() }).optional(),
  /** Drawn over the photo, whose file stays as it was taken. */
  marks: z.array(markSchema).optional(),
});
export type Attachment = Readonly<z.infer<typeof attachmentSchema> & { id: string }>;
export type Photo = NonNullable<Attachment['photo']>;

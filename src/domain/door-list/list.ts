import { z } from 'zod';

/** What an imported file looked like, so that the export gives the maker's columns back. */
export const listSchema = z.object({
  layout: z.object({
    headers: z.array(z.string()),
    separator: z.string(),
  }),
});
export type DoorList = Readonly<z.infer<typeof listSchema> & { id: string }>;

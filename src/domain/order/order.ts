import { z } from 'zod';
import { thresholdsSchema } from '../measuring/deviation';
import { sizeBasisSchema } from '../sizes/basis';

export const orderSchema = z.object({
  name: z.string().min(1),
  siteLabel: z.string(),
  createdAt: z.int(),
  /** They travel with the order, so that two tablets judge a door alike. */
  thresholds: thresholdsSchema,
  sizeBasis: sizeBasisSchema,
  /** The revision at which the user called it done. Any further change, made or received, reopens it. */
  doneAtRevision: z.int().optional(),
});
export type Order = Readonly<z.infer<typeof orderSchema> & { id: string }>;

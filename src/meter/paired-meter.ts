import { z } from 'zod';
import type { Preference } from '../data/preferences';

const schema = z
  .object({
    device: z.object({ id: z.string(), name: z.string() }),
    lastSeen: z.int(),
    /** False once the user has disconnected: then a new start does not connect either. */
    wanted: z.boolean(),
  })
  .nullable()
  .default(null);

export type PairedMeter = z.infer<typeof schema>;

export const PAIRED_METER: Preference<PairedMeter> = { key: 'meter', schema };

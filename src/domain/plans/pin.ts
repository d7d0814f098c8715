import { z } from 'zod';
import { sizeSchema } from '../sizes/millimetres';

const fraction = z.number().min(0).max(1);

/** A place on a plan: pages count from 1; x and y run from 0 to 1 from the displayed top left. */
export const spotSchema = z.object({ page: z.int().min(1), x: fraction, y: fraction });
export type Spot = z.infer<typeof spotSchema>;

/** A spot with the size that the plan states there. */
const hitSchema = spotSchema.extend({ size: sizeSchema.optional() });
export type Hit = z.infer<typeof hitSchema>;

/** Where a number was found, likeliest first, and whether the user is asked about it. */
const matchSchema = z.object({ hits: z.array(hitSchema).min(1), confidence: fraction, ask: z.boolean() });
export type Match = z.infer<typeof matchSchema>;

/** One door on one plan. Matching writes only `match`, so it cannot move what the user placed. */
export const pinSchema = z.object({
  match: matchSchema.optional(),
  /** Where the user put or confirmed it; null once removed. `carried` came from an older version. */
  placed: hitSchema
    .extend({ carried: z.literal(true).optional() })
    .nullable()
    .optional(),
  /** The plan's size that the user set aside in favour of the list's. */
  dismissedSize: sizeSchema.optional(),
});
export type Pin = Readonly<z.infer<typeof pinSchema> & { id: string }>;

export function pinId(planId: string, doorId: string): string {
  return `${planId}/${doorId}`;
}

export function pinOwners(id: string): { planId: string; doorId: string } {
  const cut = id.indexOf('/');
  return { planId: id.slice(0, cut), doorId: id.slice(cut + 1) };
}

export function hitOf(pin: Pin): Hit | null {
  return pin.placed === undefined ? (pin.match?.hits[0] ?? null) : pin.placed;
}

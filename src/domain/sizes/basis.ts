import { z } from 'zod';
import type { Size } from './millimetres';

const MAX_OFFSET_MM = 500;
export const offsetSchema = z.int().min(-MAX_OFFSET_MM).max(MAX_OFFSET_MM);

/** Which of a door's sizes the list gives. `other` says how much larger the wall opening is. */
export const sizeBasisSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['asListed', 'modular', 'wallOpening', 'rebatedLeaf', 'flushLeaf']) }),
  z.object({ kind: z.literal('other'), widthMm: offsetSchema, heightMm: offsetSchema }),
]);
export type SizeBasis = z.infer<typeof sizeBasisSchema>;

// With R as the modular size of DIN 18100, the wall opening is R + 10 by R + 5, a rebated leaf
// R − 15 by R − 15, and a flush leaf R − 41 by R − 28.
const TO_OPENING = {
  asListed: { widthMm: 0, heightMm: 0 },
  wallOpening: { widthMm: 0, heightMm: 0 },
  modular: { widthMm: 10, heightMm: 5 },
  rebatedLeaf: { widthMm: 25, heightMm: 20 },
  flushLeaf: { widthMm: 51, heightMm: 33 },
};

/** What to add to a listed size to get the wall opening that it needs. */
export function openingOffset(basis: SizeBasis): Size {
  return basis.kind === 'other' ? basis : TO_OPENING[basis.kind];
}

export function openingFromListed({ widthMm, heightMm }: Size, basis: SizeBasis): Size {
  const offset = openingOffset(basis);
  return { widthMm: widthMm + offset.widthMm, heightMm: heightMm + offset.heightMm };
}

export function listedFromOpening({ widthMm, heightMm }: Size, basis: SizeBasis): Size {
  const offset = openingOffset(basis);
  return { widthMm: widthMm - offset.widthMm, heightMm: heightMm - offset.heightMm };
}

/** The modular size, below which the frame does not go in. A list taken as it is names none. */
export function smallestOpening(listed: Size, basis: SizeBasis): Size | null {
  if (basis.kind === 'asListed') return null;
  return listedFromOpening(openingFromListed(listed, basis), { kind: 'modular' });
}

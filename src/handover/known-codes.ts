import { noop } from '@tanstack/react-query';
import { z } from 'zod';
import { readPreference, updatePreference } from '../data/preferences';
import type { Store } from '../data/store';

const CODES_KEPT = 50;

const knownCodeSchema = z.object({
  orderId: z.string(),
  code: z.string(),
  expiresAt: z.number(),
  /** While its upload is unfinished: the hash of all that was declared. */
  unfinished: z.string().optional(),
});
export type KnownCode = z.infer<typeof knownCodeSchema>;

const KNOWN_CODES = { key: 'knownCodes', schema: z.array(knownCodeSchema).default([]) };

/** The order's handovers that this tablet made or received, newest first. The server has their files. */
export async function knownCodes(store: Store, orderId: string): Promise<KnownCode[]> {
  return (await readPreference(store, KNOWN_CODES)).filter((known) => known.orderId === orderId);
}

/** It only saves uploads, so it never fails a handover. */
export async function rememberCode(store: Store, known: KnownCode): Promise<void> {
  await updatePreference(store, KNOWN_CODES, (all) =>
    [known, ...all.filter(({ code }) => code !== known.code)].slice(0, CODES_KEPT),
  ).catch(noop);
}

import { z } from 'zod';
import { readAllChanges } from '../data/changes';
import type { Storage } from '../data/order-files';
import { batches } from '../domain/batches';
import { PAYLOAD_FORMAT, writePart, type Payload } from '../domain/merge/payload';
import { filesOf, type OrderState } from '../domain/order/state';
import { partOf, stopIfCancelled, type Task } from '../domain/task';
import type { LocalFile } from '../ports';

/** An order ready to leave, by the server or in a file. */
export interface Parcel {
  state: OrderState;
  payload: Payload;
  files: LocalFile[];
}

/** What the server or an order file says that it holds. */
export const contentsSchema = z.object({
  payload: z.unknown(),
  files: z.array(z.object({ name: z.string(), size: z.int().nonnegative() })),
});
export type Contents = z.infer<typeof contentsSchema>;

const LOOKUPS_AT_ONCE = 100;

/** A file that has gone from this tablet is left out: it must not hold the measurements back. */
export async function packOrder({ store, files }: Storage, orderId: string, task: Task): Promise<Parcel> {
  const parts: string[] = [];
  const state = await readAllChanges(store, orderId, partOf(task, 0, 0.5), (changes) => parts.push(writePart(changes)));
  const names = [...filesOf(state)].sort();
  const found: (LocalFile | null)[] = [];
  for (const batch of batches(names, LOOKUPS_AT_ONCE)) {
    stopIfCancelled(task);
    found.push(...(await Promise.all(batch.map((name) => files.find(orderId, name)))));
    partOf(task, 0.5, 1).report({ fraction: found.length / names.length });
  }
  return { state, payload: { format: PAYLOAD_FORMAT, orderId, parts }, files: found.filter((file) => file !== null) };
}

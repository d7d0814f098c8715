import { and, eq, inArray } from 'drizzle-orm';
import { AppError } from '../domain/errors';
import type { Edit } from '../domain/merge/edit';
import { sha256Of } from '../domain/order/files';
import { filesOf, type OrderState } from '../domain/order/state';
import type { Bytes, FileStore, LocalFile, Ports } from '../ports';
import { refreshOrderList } from './order-list';
import { orderQuery } from './order-state';
import { orders, planText } from './schema';
import type { Store } from './store';
import { editOrder } from './write-order';

// A file is written before the change that names it and removed after the change that drops it.
// A crash in between leaves a spare file for the sweep, never a missing one.

export interface Storage {
  store: Store;
  files: FileStore;
}

/** Stores a plan or photo in the order's folder, named by its hash. */
export async function addFile(
  { files, sha256 }: Pick<Ports, 'files' | 'sha256'>,
  orderId: string,
  bytes: Bytes,
  extension: 'pdf' | 'jpg',
): Promise<LocalFile> {
  const name = `${await sha256(bytes)}.${extension}`;
  return (await files.find(orderId, name)) ?? files.write(orderId, name, bytes);
}

export async function requireFile(files: FileStore, orderId: string, name: string): Promise<LocalFile> {
  const file = await files.find(orderId, name);
  if (!file) throw new AppError('fileMissing');
  return file;
}

/** Removes those of the named files that the order does not need, with all that was made from them. */
export async function discardFiles(
  { store, files }: Storage,
  state: OrderState,
  names: Iterable<string>,
): Promise<void> {
  const orderId = state.order.id;
  const needed = filesOf(state);
  const spare = [...names].filter((name) => !needed.has(name));
  if (spare.length === 0) return;
  const plans = spare.filter((name) => name.endsWith('.pdf'));
  await store.db.write((tx) =>
    tx.delete(planText).where(and(eq(planText.orderId, orderId), inArray(planText.file, plans))),
  );
  const hashes = new Set(spare.map(sha256Of));
  for (const name of await files.list(orderId)) if (hashes.has(sha256Of(name))) await files.remove(orderId, name);
}

/** `editOrder` for edits that can leave a plan or photo unused. */
export async function editAndDiscard(
  storage: Storage,
  orderId: string,
  decide: (state: OrderState) => Edit[],
): Promise<OrderState> {
  let used = new Set<string>();
  const after = await editOrder(storage.store, orderId, (before) => {
    used = filesOf(before);
    return decide(before);
  });
  await discardFiles(storage, after, used);
  return after;
}

export async function deleteOrder({ store, files }: Storage, orderId: string): Promise<void> {
  await store.db.write(
    (tx) => tx.delete(orders).where(eq(orders.id, orderId)),
    () => {
      store.queries.removeQueries(orderQuery(store, orderId));
      refreshOrderList(store);
    },
  );
  await files.remove(orderId);
}

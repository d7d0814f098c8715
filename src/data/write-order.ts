import { eq } from 'drizzle-orm';
import { AppError } from '../domain/errors';
import type { AfterMerge } from '../domain/merge/after-merge';
import type { Change } from '../domain/merge/change';
import { changesFor, put, type Edit } from '../domain/merge/edit';
import type { Order } from '../domain/order/order';
import { withProjections, type OrderState } from '../domain/order/state';
import { stopIfCancelled, unwatched, type Task } from '../domain/task';
import type { Connection } from './database';
import { refreshOrderList } from './order-list';
import { orderQuery, stateInQueue } from './order-state';
import { allOf, record, type Recorded } from './record';
import { orders } from './schema';
import type { Store } from './store';

export interface Written {
  /** Null if the order was not on this tablet. */
  before: OrderState | null;
  after: OrderState;
  added: Change[];
}

function writeOrder(
  store: Store,
  orderId: string,
  write: (tx: Connection, before: OrderState | null) => Promise<Recorded & { onlyReceived?: boolean }>,
): Promise<Written> {
  return store.db.write(
    async (tx) => {
      const before = await stateInQueue(store, tx, orderId);
      if (!before) await tx.insert(orders).values({ id: orderId, updatedAt: store.now() });
      const { added, projections, onlyReceived } = await write(tx, before);
      if (before && added.length === 0) return { before, after: before, added };

      const revision = (before?.revision ?? 0) + added.length;
      const after = withProjections(before, projections, revision);
      if (after?.order.id !== orderId) throw new AppError('orderDamaged');
      const editedRevision = onlyReceived ? undefined : revision;
      await tx.update(orders).set({ revision, editedRevision, updatedAt: store.now() }).where(eq(orders.id, orderId));
      return { before, after, added };
    },
    ({ after }) => {
      store.queries.setQueryData(orderQuery(store, orderId).queryKey, after);
      refreshOrderList(store);
    },
  );
}

function recordEdits(store: Store, tx: Connection, orderId: string, edits: Edit[], task?: Task): Promise<Recorded> {
  // Half a UUID is unique within an order, and ids are a third of all that is handed over.
  const [transactionId, at] = [store.newId().replaceAll('-', '').slice(-16), store.now()];
  let count = 0;
  const stamp = () => ({ id: `${transactionId}.${count++}`, at });
  return record(tx, orderId, edits, (edit, history) => changesFor(edit, history, stamp), task);
}

export async function createOrder(
  store: Store,
  fields: Pick<Order, 'name' | 'siteLabel' | 'thresholds'>,
): Promise<OrderState> {
  const orderId = store.newId();
  const edit = put('order', orderId, { ...fields, createdAt: store.now(), sizeBasis: { kind: 'asListed' } });
  return (await writeOrder(store, orderId, (tx) => recordEdits(store, tx, orderId, [edit]))).after;
}

/** Saves all of the edits or none. `decide` sees the state as it is when its turn comes. */
export async function editOrder(
  store: Store,
  orderId: string,
  decide: (state: OrderState) => Edit[],
  task?: Task,
): Promise<OrderState> {
  const { after } = await writeOrder(store, orderId, (tx, before) => {
    if (!before) throw new AppError('orderMissing');
    return recordEdits(store, tx, orderId, decide(before), task);
  });
  return after;
}

/**
 * Merges another tablet's changes in one transaction: a union by id. No entity may span two parts.
 * Each of the `steps` then edits what the one before has left, in the same transaction.
 */
export function receiveChanges(
  store: Store,
  orderId: string,
  parts: Change[][],
  steps: AfterMerge[] = [],
  task = unwatched,
): Promise<Written> {
  return writeOrder(store, orderId, async (tx, before) => {
    const recorded: Recorded[] = [];
    for (const [index, part] of parts.entries()) {
      stopIfCancelled(task);
      recorded.push(
        await record(tx, orderId, part, (change, history) =>
          history.some(({ id }) => id === change.id) ? [] : [change],
        ),
      );
      task.report({ fraction: (index + 1) / parts.length });
    }
    const received = allOf(recorded);
    const edited: Recorded[] = [];
    let state = before;
    for (const step of steps) {
      const { added, projections } = edited.at(-1) ?? received;
      state = withProjections(state, projections, (state?.revision ?? 0) + added.length);
      if (state && before) edited.push(await recordEdits(store, tx, orderId, step(state, before)));
    }
    return { ...allOf([received, ...edited]), onlyReceived: edited.every(({ added }) => added.length === 0) };
  });
}

import { sql } from 'drizzle-orm';
import { AppError } from '../domain/errors';
import type { Change } from '../domain/merge/change';
import type { OrderState } from '../domain/order/state';
import { stopIfCancelled, type Task } from '../domain/task';
import type { Connection } from './database';
import { stateInQueue } from './order-state';
import { each } from './record';
import { changes } from './schema';
import type { Store } from './store';

const CHANGES_PER_PART = 1000;

/** About `CHANGES_PER_PART` changes, and the rest of the last entity's. */
async function changesAfter(tx: Connection, orderId: string, entityId: string): Promise<[Change[], string] | null> {
  const later = sql`${changes} where order_id = ${orderId} and entity_id > ${entityId}`;
  const [row] = await tx.values<[string | null, string]>(sql`
    select '[' || group_concat(json) || ']', max(entity_id) from (
      select entity_id, json from ${later} and entity_id <= (
        select max(entity_id) from (select entity_id from ${later} order by entity_id limit ${CHANGES_PER_PART}))
      order by entity_id, rowid)`);
  return row?.[0] ? [JSON.parse(row[0]) as Change[], row[1]] : null;
}

/** Passes all of an order's changes to `take`, part by part, and gives the state that they amount to. */
export function readAllChanges(
  store: Store,
  orderId: string,
  task: Task,
  take: (part: Change[]) => void,
): Promise<OrderState> {
  return store.db.read(async (tx) => {
    const state = await stateInQueue(store, tx, orderId);
    if (!state) throw new AppError('orderMissing');
    let count = 0;
    for (let next = await changesAfter(tx, orderId, ''); next; next = await changesAfter(tx, orderId, next[1])) {
      stopIfCancelled(task);
      take(next[0]);
      count += next[0].length;
      task.report({ fraction: count / state.revision });
    }
    return state;
  });
}

/** Those of the changes that this tablet does not have. */
export async function unknownChanges({ db }: Store, orderId: string, offered: Change[]): Promise<Change[]> {
  const [row] = await db.read((tx) =>
    tx.values<[string]>(sql`
      select json_group_array(id) from ${changes}
      where order_id = ${orderId} and id in (select value from ${each(offered.map(({ id }) => id))})`),
  );
  const known = new Set(JSON.parse(row?.[0] ?? '[]') as string[]);
  return offered.filter(({ id }) => !known.has(id));
}

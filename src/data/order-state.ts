import { queryOptions } from '@tanstack/react-query';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { AppError } from '../domain/errors';
import { ENTITY_SCHEMAS, type Conflict, type Kind } from '../domain/merge/change';
import type { Projection } from '../domain/merge/project';
import { withProjections, type OrderState } from '../domain/order/state';
import type { Connection } from './database';
import { entities, orders } from './schema';
import type { Store } from './store';

const ENTITIES_PER_READ = 2000;
const KEPT_IN_MEMORY_MS = 30 * 60_000;

/** One JSON array for many entities: a row for each would cost more to pass over than to parse. */
async function readKind(tx: Connection, orderId: string, kind: Kind, afterId = ''): Promise<Projection[]> {
  const [row] = await tx.values<[string | null, string]>(sql`
    select '[' || group_concat(json) || ']', max(entity_id) from (
      select entity_id, json from ${entities} where order_id = ${orderId} and kind = ${kind} and entity_id > ${afterId}
      order by entity_id limit ${ENTITIES_PER_READ})`);
  if (!row?.[0]) return [];
  const read = (JSON.parse(row[0]) as { id: string }[]).map((entity) => ({
    kind,
    entityId: entity.id,
    entity,
    conflicts: [],
  }));
  return read.length < ENTITIES_PER_READ ? read : [...read, ...(await readKind(tx, orderId, kind, row[1]))];
}

async function readState(tx: Connection, orderId: string): Promise<OrderState | null> {
  const [local] = await tx.select({ revision: orders.revision }).from(orders).where(eq(orders.id, orderId));
  if (!local) return null;
  const kinds = await Promise.all((Object.keys(ENTITY_SCHEMAS) as Kind[]).map((kind) => readKind(tx, orderId, kind)));
  const disputed = await tx
    .select({ conflicts: sql<string>`${entities.conflicts}` })
    .from(entities)
    .where(and(eq(entities.orderId, orderId), isNotNull(entities.conflicts)));
  const state = withProjections(null, kinds.flat(), local.revision);
  return state && { ...state, conflicts: disputed.flatMap(({ conflicts }) => JSON.parse(conflicts) as Conflict[]) };
}

export function orderQuery({ db }: Store, orderId: string) {
  return queryOptions({
    queryKey: ['order', orderId],
    gcTime: KEPT_IN_MEMORY_MS,
    queryFn: async (): Promise<OrderState> => {
      const state = await db.read((tx) => readState(tx, orderId));
      if (!state) throw new AppError('orderMissing');
      return state;
    },
  });
}

export function readOrder(store: Store, orderId: string): Promise<OrderState> {
  return store.queries.query(orderQuery(store, orderId));
}

/** For use inside the queue, where the cached state is exactly what is on disk. */
export async function stateInQueue(store: Store, tx: Connection, orderId: string): Promise<OrderState | null> {
  return store.queries.getQueryData(orderQuery(store, orderId).queryKey) ?? readState(tx, orderId);
}

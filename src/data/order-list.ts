import { queryOptions } from '@tanstack/react-query';
import { and, count, desc, eq, inArray } from 'drizzle-orm';
import type { Order } from '../domain/order/order';
import { progressFromStages, STAGES, type OrderProgress } from '../domain/order/progress';
import type { Connection } from './database';
import { entities, orders } from './schema';
import type { Store } from './store';

export interface OrderSummary extends OrderProgress {
  order: Order;
  updatedAt: number;
  /** It holds changes that were made here and have not left this tablet. */
  unsent: boolean;
}

async function readSummaries(tx: Connection): Promise<OrderSummary[]> {
  const rows = await tx
    .select({ local: orders, json: entities.json })
    .from(orders)
    .crossJoin(entities)
    .where(and(eq(entities.orderId, orders.id), eq(entities.kind, 'order')))
    .orderBy(desc(orders.updatedAt));
  const stages = await tx
    .select({ orderId: entities.orderId, stage: entities.stage, doors: count() })
    .from(entities)
    .where(inArray(entities.stage, STAGES))
    .groupBy(entities.stage, entities.orderId);

  return rows.map(({ local, json }) => {
    const order = JSON.parse(json) as Order;
    const counts = stages.flatMap(({ orderId, stage, doors }) =>
      stage && orderId === order.id ? [[stage, doors] as const] : [],
    );
    return {
      ...progressFromStages({ order, revision: local.revision }, Object.fromEntries(counts)),
      order,
      updatedAt: local.updatedAt,
      unsent: local.editedRevision > local.sentRevision,
    };
  });
}

/** Every order, the one last changed first. */
export function orderListQuery({ db }: Store) {
  return queryOptions({ queryKey: ['orders'], queryFn: () => db.read(readSummaries) });
}

export function refreshOrderList(store: Store): void {
  void store.queries.invalidateQueries(orderListQuery(store));
}

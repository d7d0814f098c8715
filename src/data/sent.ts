import { queryOptions } from '@tanstack/react-query';
import { and, eq, lt } from 'drizzle-orm';
import { refreshOrderList } from './order-list';
import { orders } from './schema';
import type { Store } from './store';

export interface Share {
  code: string;
  expiresAt: number;
}

/** The code of the order's last handover from here, and the revision that it stands for. */
export function lastCodeQuery({ db }: Store, orderId: string) {
  return queryOptions({
    queryKey: ['lastCode', orderId],
    gcTime: 0,
    queryFn: async (): Promise<(Share & { revision: number }) | null> => {
      const [row] = await db.read((tx) => tx.select().from(orders).where(eq(orders.id, orderId)));
      return row?.shareCode && row.shareExpiresAt
        ? { code: row.shareCode, expiresAt: row.shareExpiresAt, revision: row.sentRevision }
        : null;
    },
  });
}

/**
 * Notes that the order has left this tablet as it was at `revision`, under a code or in a file.
 * A code is kept only while it stands for the last revision that left.
 */
export async function markSent(store: Store, orderId: string, revision: number, share: Share | null): Promise<void> {
  await store.db.write((tx) =>
    tx
      .update(orders)
      .set({ sentRevision: revision, shareCode: share?.code ?? null, shareExpiresAt: share?.expiresAt ?? null })
      .where(and(eq(orders.id, orderId), share ? undefined : lt(orders.sentRevision, revision))),
  );
  refreshOrderList(store);
  await store.queries.invalidateQueries(lastCodeQuery(store, orderId));
}

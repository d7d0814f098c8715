import { queryOptions } from '@tanstack/react-query';
import { entityKey, type Change, type EntityRef } from '../domain/merge/change';
import type { OrderState } from '../domain/order/state';
import { readHistories } from './record';
import type { Store } from './store';

/** Every change of one entity, in the order in which this tablet learned of them. */
export function historyQuery({ db }: Store, { order, revision }: OrderState, ref: EntityRef) {
  return queryOptions({
    queryKey: ['history', order.id, entityKey(ref), revision],
    gcTime: 0,
    queryFn: async (): Promise<Change[]> => {
      const histories = await db.read((tx) => readHistories(tx, order.id, [ref]));
      return histories.get(entityKey(ref)) ?? [];
    },
  });
}

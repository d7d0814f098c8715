import PQueue from 'p-queue';
import type { Store } from '../data/store';
import { memoize } from '../domain/memoize';

const queueOf = memoize((_store: Store) => new PQueue({ concurrency: 1 }));

/** Work on plans reads, thinks and then writes. Taking turns keeps an older result from overwriting a newer one. */
export function inTurn<Result>(store: Store, work: () => Promise<Result>): Promise<Result> {
  return queueOf(store).add(work);
}

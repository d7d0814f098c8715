import { inTransaction } from './database';
import type { Storage } from './handovers';
import { lockStoredBytes } from './queries';

/** Far longer than a connection may stay silent, so no instance is still writing such a file. */
const ABANDONED_AFTER_MS = 10 * 60_000;

async function removeExpired({ pool, volume }: Storage): Promise<void> {
  const { rows } = await pool.query<{ code: string }>(
    'select code from handover except select code from valid_handover',
  );
  for (const { code } of rows) {
    // Files first: if the sweep dies here, the row brings the next one back.
    await volume.remove(code);
    await pool.query('delete from handover where code = $1', [code]);
  }
}

async function removeOrphans({ pool, volume }: Storage): Promise<void> {
  const folders = await volume.codes();
  const { rows } = await inTransaction(pool, async (tx) => {
    // Waits for a handover that has its folder and is about to commit its row.
    await lockStoredBytes(tx);
    return tx.query<{ code: string }>('select unnest($1::text[]) as code except select code from handover', [folders]);
  });
  for (const { code } of rows) await volume.remove(code);
}

/** Safe to interrupt, and to run on several instances at once. */
export async function sweep(storage: Storage): Promise<void> {
  await removeExpired(storage);
  await removeOrphans(storage);
  await storage.volume.removeUploadsIdleFor(ABANDONED_AFTER_MS);
  await storage.pool.query('delete from rate_limit where expire < $1', [Date.now()]);
}

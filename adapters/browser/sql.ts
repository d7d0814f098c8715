import { AppError } from '../../src/domain/errors';
import type { Sql } from '../../src/ports';
import { openSql } from '../expo/sql';

/** A reloading tab holds its lock for a moment longer. */
const LOCK_WAIT_MS = 1500;

/** Only one tab can open the database's files. The lock is held until this one closes. */
function claimDatabase(): Promise<void> {
  return new Promise((claimed, refused) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        claimed();
        return new Promise(() => undefined);
      })
      .catch((cause: unknown) => refused(new AppError('databaseInUse', { cause })));
  });
}

let claimed = false;

export async function openBrowserSql(): Promise<Sql> {
  if (!window.isSecureContext) throw new AppError('insecurePage');
  if (!claimed) await claimDatabase();
  claimed = true;
  // Without this, the browser may clear the orders when the disk runs low.
  void navigator.storage.persist();
  const sql = await openSql();
  // With no shared memory, SQLite offers its write-ahead log only to a sole owner.
  await sql.script('PRAGMA locking_mode = EXCLUSIVE');
  return sql;
}

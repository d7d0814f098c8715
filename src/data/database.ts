import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import PQueue from 'p-queue';
import { AppError } from '../domain/errors';
import type { Sql, SqlValue } from '../ports';
import migrations from './migrations/all.json';

export type Connection = SqliteRemoteDatabase;

/**
 * The one connection behind one queue. Without the queue, a save made during a failing import
 * would join the import's transaction, report success and vanish with it.
 */
export interface Database {
  read: <Result>(work: (connection: Connection) => PromiseLike<Result>) => Promise<Result>;
  /** `committed` runs before the next in the queue, so that nothing reads a cache that lags the disk. */
  write: <Result>(
    work: (connection: Connection) => PromiseLike<Result>,
    committed?: (result: Result) => void,
  ) => Promise<Result>;
}

async function inTransaction<Result>(sql: Sql, work: () => PromiseLike<Result>): Promise<Result> {
  await sql.script('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.script('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and this second error would hide the cause.
    await sql.script('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrate(sql: Sql): Promise<void> {
  const version = Number((await sql.rows('PRAGMA user_version', []))[0]?.[0]);
  if (version > migrations.length) throw new AppError('databaseNewer');
  await sql.script('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = OFF');
  for (const [index, script] of migrations.entries())
    if (index >= version) await inTransaction(sql, () => sql.script(`${script};\nPRAGMA user_version = ${index + 1}`));
  // Only now: a migration that rebuilds a table must not cascade.
  await sql.script('PRAGMA foreign_keys = ON; PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY');
}

export async function openDatabase(sql: Sql): Promise<Database> {
  await migrate(sql);
  const queue = new PQueue({ concurrency: 1 });
  const connection = drizzle(async (statement, params: SqlValue[]) => ({ rows: await sql.rows(statement, params) }));
  return {
    read: (work) => queue.add(async () => work(connection)),
    write: (work, committed) =>
      queue.add(async () => {
        const result = await inTransaction(sql, () => work(connection));
        committed?.(result);
        return result;
      }),
  };
}

import { runner } from 'node-pg-migrate';
import { userInfo } from 'node:os';
import pg from 'pg';
import { log, logFailure } from './log';

export type Queryable = Pick<pg.Pool, 'query'>;

const silent = () => undefined;

/** Connects and migrates. Instances that start together take turns. */
export async function openDatabase(connectionString: string, migrationsDir: string): Promise<pg.Pool> {
  // Unlike psql, pg takes its default user from $USER, which can be unset.
  if (!new pg.Client({ connectionString }).user) pg.defaults.user = userInfo().username;
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  pool.on('error', (error) => logFailure('Lost a database connection', error));
  // A connection that breaks while it is lent out fails its query. Unheard, it would also end the process.
  pool.on('connect', (client) => client.on('error', silent));

  const dbClient = await pool.connect();
  try {
    const applied = await runner({
      dbClient,
      dir: migrationsDir,
      direction: 'up',
      migrationsTable: 'migration',
      advisoryLockMode: 'wait',
      log: silent,
    });
    for (const { name } of applied) log.info({ migration: name }, 'Migrated');
  } finally {
    dbClient.release();
  }
  return pool;
}

export async function inTransaction<Result>(pool: pg.Pool, work: (tx: Queryable) => Promise<Result>): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const result = await work(client);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}

import { userInfo } from 'node:os';
import pg from 'pg';

const DEVELOPMENT_DATABASE = 'door_survey';
const NO_SUCH_DATABASE = '3D000';

/** Debian lets a local user in only over its socket; Homebrew and containers listen on TCP. */
function addressesToTry(): string[] {
  if (process.env.DATABASE_URL) return [process.env.DATABASE_URL];
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return [
    `postgres://${user}@127.0.0.1`,
    `postgres://${user}@localhost?host=/var/run/postgresql`,
    'postgres://postgres@127.0.0.1',
  ].map((address) => withDatabase(address, DEVELOPMENT_DATABASE));
}

function withDatabase(address: string, name: string): string {
  const url = new URL(address);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs one statement on a connection of its own. */
export async function runSql(connectionString: string, statement: string, values?: unknown[]): Promise<unknown[]> {
  // Unlike psql, pg takes its default user from $USER, which can be unset.
  if (!new pg.Client({ connectionString }).user) pg.defaults.user = userInfo().username;
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query<object>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

const nameIn = (url: string) => pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

async function createIfMissing(url: string): Promise<void> {
  await runSql(url, 'select').catch((error: unknown) => {
    if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
    return runSql(withDatabase(url, 'postgres'), `create database ${nameIn(url)}`);
  });
}

/**
 * The address of a database on the PostgreSQL at DATABASE_URL, or else on this computer, created if
 * it is missing. Without a name it is the one in DATABASE_URL, or the development database.
 */
export async function ensureDatabase(name?: string): Promise<string> {
  const reasons = new Set<string>();
  for (const address of addressesToTry()) {
    try {
      const url = name ? withDatabase(address, name) : address;
      await createIfMissing(url);
      return url;
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      reasons.add(message || String(code));
    }
  }
  throw new Error(
    `PostgreSQL cannot be used (${[...reasons].join('; ')}). Start it and give your user a role that may create ` +
      'databases (sudo -u postgres createuser --createdb "$(whoami)"), or set DATABASE_URL.',
  );
}

export async function dropDatabase(url: string): Promise<void> {
  await runSql(withDatabase(url, 'postgres'), `drop database if exists ${nameIn(url)} with (force)`);
}

import initSqlJs, { type Database } from 'sql.js';
import type { Sql } from '../../src/ports';

export function sqlOver(database: Database): Sql {
  const rows: Sql['rows'] = (statement, params) =>
    Promise.resolve().then(() => database.exec(statement, params)[0]?.values ?? []);
  return { rows, script: (statements) => rows(statements, []).then(() => undefined) };
}

/** Real SQLite, in memory. */
export async function openMemorySql(): Promise<Sql> {
  return sqlOver(new (await initSqlJs()).Database());
}

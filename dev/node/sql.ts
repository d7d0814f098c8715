import initSqlJs from 'sql.js';
import type { Sql } from '../../src/ports';

/** Real SQLite, in memory. */
export async function openMemorySql(): Promise<Sql> {
  const database = new (await initSqlJs()).Database();
  const rows: Sql['rows'] = (statement, params) =>
    Promise.resolve().then(() => database.exec(statement, params)[0]?.values ?? []);
  return { rows, script: (statements) => rows(statements, []).then(() => undefined) };
}

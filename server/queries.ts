import type { Created, FileEntry } from '../contract/messages';
import type { Queryable } from './database';

export interface Handover {
  code: string;
  filesDeclared: boolean;
  expiresAt: Date;
}

export interface HandoverFile extends FileEntry {
  arrived: boolean;
}

export async function findHandover(db: Queryable, code: string): Promise<Handover | undefined> {
  const { rows } = await db.query<Handover>(
    'select code, files_declared as "filesDeclared", expires_at as "expiresAt" from valid_handover where code = $1',
    [code],
  );
  return rows[0];
}

export async function readPayload(db: Queryable, code: string): Promise<string | undefined> {
  const { rows } = await db.query<{ payload: string }>('select payload from handover where code = $1', [code]);
  return rows[0]?.payload;
}

/** Undefined if the code is taken. */
export async function insertHandover(
  db: Queryable,
  code: string,
  payload: string,
  filesDeclared: boolean,
): Promise<Created | undefined> {
  const { rows } = await db.query<{ expires_at: Date }>(
    `insert into handover (code, payload, files_declared, stored_bytes) values ($1, $2, $3, octet_length($2::text))
     on conflict do nothing returning expires_at`,
    [code, payload, filesDeclared],
  );
  return rows[0] && { code, expiresAt: rows[0].expires_at.toISOString() };
}

export async function declareFiles(db: Queryable, code: string, files: FileEntry[]): Promise<void> {
  await db.query(
    `insert into handover_file (code, name, size, sha256)
     select $1, * from json_to_recordset($2) as file (name text, size integer, sha256 text)`,
    [code, JSON.stringify(files)],
  );
}

export async function markArrived(db: Queryable, code: string, names: string[]): Promise<void> {
  await db.query(
    `with marked as (update handover_file set arrived = true where code = $1 and name = any ($2) returning size)
     update handover set stored_bytes = stored_bytes + (select coalesce(sum(size), 0) from marked) where code = $1`,
    [code, names],
  );
}

export async function listFiles(db: Queryable, code: string): Promise<FileEntry[]> {
  const { rows } = await db.query<FileEntry>(
    'select name, size, sha256 from handover_file where code = $1 order by name',
    [code],
  );
  return rows;
}

export async function missingFiles(db: Queryable, code: string): Promise<string[]> {
  const { rows } = await db.query<{ name: string }>('select name from handover_file where code = $1 and not arrived', [
    code,
  ]);
  return rows.map(({ name }) => name);
}

export async function findFile(db: Queryable, code: string, name: string): Promise<HandoverFile | undefined> {
  const { rows } = await db.query<HandoverFile>(
    'select name, size, sha256, arrived from handover_file where code = $1 and name = $2',
    [code, name],
  );
  return rows[0];
}

/** The files that one handover awaits and another already holds. */
export async function filesInCommon(db: Queryable, code: string, otherCode: string): Promise<string[]> {
  const { rows } = await db.query<{ name: string }>(
    `select name, size, sha256 from handover_file where code = $1 and not arrived
     intersect select name, size, sha256 from handover_file where code = $2 and arrived`,
    [code, otherCode],
  );
  return rows.map(({ name }) => name);
}

/** What all handovers hold. Until the transaction ends, nobody else can add to it. */
export async function lockStoredBytes(tx: Queryable): Promise<number> {
  await tx.query(`select pg_advisory_xact_lock(hashtext('stored_bytes'))`);
  const { rows } = await tx.query<{ sum: string | null }>('select sum(stored_bytes) from handover');
  return Number(rows[0]?.sum);
}

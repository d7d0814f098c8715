import { randomInt } from 'node:crypto';
import type pg from 'pg';
import { CODE_ALPHABET, CODE_LENGTH } from '../contract/code';
import { fitsOneHandover, totalSize } from '../contract/limits';
import type { Created, FileEntry } from '../contract/messages';
import { inTransaction, type Queryable } from './database';
import * as queries from './queries';
import { Refusal } from './refusal';
import type { Upload, Volume } from './volume';

/** All the state there is. Several instances can share it. */
export interface Storage {
  pool: pg.Pool;
  volume: Volume;
  limitBytes: number;
}

const newCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

/** Declared files must fit, but reserve nothing: or a few empty promises would fill the server. */
export async function createHandover(
  { pool, volume, limitBytes }: Storage,
  payload: string,
  files: FileEntry[] | undefined,
  reusedCodes: string[],
): Promise<Created> {
  const declared = files ?? [];
  if (!fitsOneHandover(declared)) throw new Refusal('tooLarge');
  const neededBytes = Buffer.byteLength(payload) + totalSize(declared);
  return inTransaction(pool, async (tx) => {
    if ((await queries.lockStoredBytes(tx)) + neededBytes > limitBytes) throw new Refusal('storageFull');
    let created: Created | undefined;
    while (!created) created = await queries.insertHandover(tx, newCode(), payload, files !== undefined);
    await queries.declareFiles(tx, created.code, declared);
    if (reusedCodes.length === 0) return created;
    for (const reused of reusedCodes) {
      const names = await queries.filesInCommon(tx, created.code, reused);
      await queries.markArrived(tx, created.code, await volume.share(reused, created.code, names));
    }
    return { ...created, missing: await queries.missingFiles(tx, created.code) };
  });
}

async function admitUndeclared(tx: Queryable, code: string, file: FileEntry): Promise<void> {
  const others = await queries.listFiles(tx, code);
  if (others.some(({ name }) => name.toLowerCase() === file.name.toLowerCase())) throw new Refusal('otherBytes');
  if (!fitsOneHandover([...others, file])) throw new Refusal('tooLarge');
  await queries.declareFiles(tx, code, [file]);
}

/** A file is served only once its row says so, and the row says so only once the file is safe on disk. */
export function publishFile(
  { pool, volume, limitBytes }: Storage,
  code: string,
  name: string,
  upload: Upload,
): Promise<void> {
  const { size, sha256 } = upload;
  return inTransaction(pool, async (tx) => {
    const storedBytes = await queries.lockStoredBytes(tx);
    if (!(await queries.findHandover(tx, code))) throw new Refusal('notFound');
    const known = await queries.findFile(tx, code, name);
    if (!known) await admitUndeclared(tx, code, { name, size, sha256 });
    else if (known.sha256 !== sha256 || known.size !== size) throw new Refusal('otherBytes');
    if (!known?.arrived) {
      if (storedBytes + size > limitBytes) throw new Refusal('storageFull');
      await queries.markArrived(tx, code, [name]);
      await volume.publish(upload, code, name);
    }
  });
}

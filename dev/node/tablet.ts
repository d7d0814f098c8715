import { createHash, randomUUID } from 'node:crypto';
import { openStore } from '../../src/data/store';
import type { Bytes, Sql } from '../../src/ports';
import { createNodeEngine } from './engine';
import { createNodeFiles } from './files';
import { openMemorySql } from './sql';

const engine = createNodeEngine();

/** The app without its screens, with its files in `folder`. */
export async function createNodeTablet(
  folder: string,
  { now = Date.now, sql }: { now?: () => number; sql?: Sql } = {},
) {
  return {
    ...engine,
    store: await openStore(sql ?? (await openMemorySql()), { newId: randomUUID, now }),
    files: createNodeFiles(folder),
    newId: (): string => randomUUID(),
    sha256: (bytes: Bytes) => Promise.resolve(createHash('sha256').update(bytes).digest('hex')),
  };
}

export type NodeTablet = Awaited<ReturnType<typeof createNodeTablet>>;

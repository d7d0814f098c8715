import { and, eq, inArray, sql } from 'drizzle-orm';
import { sha256Of } from '../domain/order/files';
import type { Storage } from './order-files';
import { entities } from './schema';

/** Long enough for an interrupted receive to be tried again without downloading everything anew. */
const SPARE_FILES_KEPT_MS = 24 * 60 * 60_000;

async function neededHashes({ store }: Storage, orderId: string): Promise<Set<string>> {
  const rows = await store.db.read((tx) =>
    tx
      .select({ name: sql<string>`coalesce(json ->> '$.file', json ->> '$.photo.file', '')` })
      .from(entities)
      .where(and(eq(entities.orderId, orderId), inArray(entities.kind, ['plan', 'attachment']))),
  );
  return new Set(rows.map(({ name }) => sha256Of(name)));
}

/** Removes old files that no order names: shared exports, and what a crash or a failed receive left. */
export async function sweepFiles(storage: Storage): Promise<void> {
  const { files, store } = storage;
  for (const folder of await files.folders()) {
    const needed = await neededHashes(storage, folder);
    for (const name of await files.list(folder)) {
      if (needed.has(sha256Of(name))) continue;
      if (store.now() - (await files.modifiedAt(folder, name)) > SPARE_FILES_KEPT_MS) await files.remove(folder, name);
    }
  }
}

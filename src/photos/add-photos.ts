import { z } from 'zod';
import { addFile } from '../data/order-files';
import { readPreference, updatePreference, type Preference } from '../data/preferences';
import { editOrder } from '../data/write-order';
import { attach } from '../domain/attachments/edit';
import { errorCodeOf } from '../domain/errors';
import { stopIfCancelled, unwatched, type Task } from '../domain/task';
import type { Services } from '../services';
import type { PhotoSource } from './camera';

/** Enough to read a folding rule in the picture, at about a tenth of a camera's file. */
const PHOTO_PX = 1600;

const targetSchema = z.object({ orderId: z.string(), doorId: z.string().nullable() });
export type PhotoTarget = z.infer<typeof targetSchema>;

/** What the picker was last opened for. Android may end the app while the camera is in front. */
const LAST_TARGET: Preference<PhotoTarget | null> = {
  key: 'photoTarget',
  schema: targetSchema.nullable().default(null),
};

type Tools = Pick<Services, 'store' | 'files' | 'sha256' | 'camera'>;

export async function pickPhotos({ store, camera }: Tools, target: PhotoTarget, source: PhotoSource) {
  await updatePreference(store, LAST_TARGET, () => target);
  return camera.pick(source);
}

async function addPhoto(tools: Tools, { orderId, doorId }: PhotoTarget, uri: string): Promise<void> {
  const { store, camera } = tools;
  const { bytes, ...size } = await camera.encode(uri, PHOTO_PX);
  const photo = { file: (await addFile(tools, orderId, bytes, 'jpg')).name, ...size };
  await editOrder(store, orderId, (state) =>
    attach(state, { id: store.newId(), createdAt: store.now(), doorId, photo }),
  );
}

/** Saves each picture as it is done. One that cannot be read does not hold up the rest: it gives their count. */
export async function addPhotos(tools: Tools, target: PhotoTarget, uris: string[], task: Task) {
  let unreadable = 0;
  for (const [index, uri] of uris.entries()) {
    stopIfCancelled(task);
    task.report({ fraction: index / uris.length });
    await addPhoto(tools, target, uri).catch((error: unknown) => {
      if (errorCodeOf(error) !== 'photoUnreadable') throw error;
      unreadable++;
    });
  }
  return { unreadable };
}

/** Gives the number of photos that were waiting and are now saved. */
export async function addPendingPhotos(tools: Tools): Promise<number> {
  const uris = await tools.camera.pending();
  const target = await readPreference(tools.store, LAST_TARGET);
  return target ? uris.length - (await addPhotos(tools, target, uris, unwatched)).unreadable : 0;
}

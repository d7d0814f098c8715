import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { access, constants, link, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { CODE_PATTERN } from '../contract/code';
import { Refusal } from './refusal';

/** A whole upload, safe on disk but not yet part of a handover. */
export interface Upload {
  path: string;
  size: number;
  sha256: string;
}

export type Volume = Awaited<ReturnType<typeof openVolume>>;

/** Lets the disk write while the next chunks are hashed. */
const WRITE_AHEAD_BYTES = 512 * 1024;

async function sync(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

async function save(body: Readable, path: string, maxBytes: number): Promise<Upload> {
  const hash = createHash('sha256');
  let size = 0;
  async function* measured() {
    // Destroying a request would leave no way to tell the client why.
    for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      size += chunk.length;
      if (size > maxBytes) throw new Refusal('tooLarge');
      hash.update(chunk);
      yield chunk;
    }
  }
  await pipeline(measured, createWriteStream(path, { flush: true, highWaterMark: WRITE_AHEAD_BYTES }));
  return { path, size, sha256: hash.digest('hex') };
}

/** The files on disk: `handover/{code}/{file}` once whole, and in `incoming` until then. */
export async function openVolume(root: string) {
  const [published, incoming] = [join(root, 'handover'), join(root, 'incoming')];
  for (const folder of [published, incoming]) {
    // The folders in it are named by their codes.
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await access(folder, constants.W_OK);
  }
  const folderOf = (code: string) => join(published, code);

  async function addTo<Result>(code: string, add: (folder: string) => Promise<Result>): Promise<Result> {
    if (await mkdir(folderOf(code), { recursive: true })) await sync(published);
    const result = await add(folderOf(code));
    await sync(folderOf(code));
    return result;
  }

  return {
    folderOf,
    check: () => access(published, constants.W_OK),
    codes: async () => (await readdir(published)).filter((name) => CODE_PATTERN.test(name)),
    remove: (code: string) => rm(folderOf(code), { recursive: true, force: true }),

    /** Streams a body to disk for `use`. What that does not publish is removed. */
    async withUpload(body: Readable, maxBytes: number, use: (upload: Upload) => Promise<void>): Promise<void> {
      const path = join(incoming, randomUUID());
      try {
        await use(await save(body, path, maxBytes));
      } finally {
        await rm(path, { force: true });
      }
    },

    publish: ({ path }: Upload, code: string, name: string) => addTo(code, (to) => rename(path, join(to, name))),

    /** Gives the names that the two handovers now share: none, on a volume without hard links. */
    share: (fromCode: string, code: string, names: string[]) =>
      addTo(code, async (to) => {
        const links = await Promise.allSettled(
          names.map((name) => link(join(folderOf(fromCode), name), join(to, name))),
        );
        return names.filter((_, index) => links[index]?.status === 'fulfilled');
      }),

    async removeUploadsIdleFor(ms: number): Promise<void> {
      for (const name of await readdir(incoming)) {
        const file = await stat(join(incoming, name)).catch(() => null);
        if (file && Date.now() - file.mtimeMs > ms) await rm(join(incoming, name), { force: true });
      }
    },
  };
}

import { randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { AppError } from '../../src/domain/errors';
import type { FileStore, LocalFile } from '../../src/ports';

/** A file on this computer, as the picker would give it. */
export async function fileAt(path: string): Promise<LocalFile> {
  if (!existsSync(path)) throw new AppError('fileMissing');
  return { uri: path, name: basename(path), size: (await stat(path)).size };
}

const namesIn = async (directory: string) => (existsSync(directory) ? readdir(directory) : []);

export function createNodeFiles(root: string): FileStore {
  return {
    async write(folder, name, content) {
      const partial = join(root, folder, `${randomUUID()}.part`);
      await mkdir(join(root, folder), { recursive: true });
      try {
        await writeFile(partial, content);
        await rename(partial, join(root, folder, name));
      } finally {
        await rm(partial, { force: true });
      }
      return fileAt(join(root, folder, name));
    },
    find: (folder, name) => fileAt(join(root, folder, name)).catch(() => null),
    async read({ uri }, range) {
      await fileAt(uri);
      if (range && range.end <= range.start) return new Uint8Array();
      return new Uint8Array(await buffer(createReadStream(uri, range && { start: range.start, end: range.end - 1 })));
    },
    list: (folder) => namesIn(join(root, folder)),
    modifiedAt: async (folder, name) => (await stat(join(root, folder, name))).mtimeMs,
    folders: () => namesIn(root),
    remove: (folder, name = '') => rm(join(root, folder, name), { recursive: true, force: true }),
  };
}

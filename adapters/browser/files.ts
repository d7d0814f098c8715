import { AppError } from '../../src/domain/errors';
import type { FileStore, LocalFile } from '../../src/ports';

function unlessMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

async function namesIn(directory: FileSystemDirectoryHandle | null): Promise<string[]> {
  const names: string[] = [];
  if (directory) for await (const name of directory.keys()) names.push(name);
  return names;
}

/** Files in the origin's private file system. */
export function createBrowserFiles(): FileStore {
  const root = async () => (await navigator.storage.getDirectory()).getDirectoryHandle('files', { create: true });
  const directory = async (folder: string) => (await root()).getDirectoryHandle(folder).catch(unlessMissing);
  const open = async (folder: string, name: string) =>
    (await (await directory(folder))?.getFileHandle(name).catch(unlessMissing))?.getFile();

  // One URL for each file, so that the image cache and the engine know it again.
  const known = new Map<string, LocalFile>();
  function forget(key: string): void {
    URL.revokeObjectURL(known.get(key)?.uri ?? '');
    known.delete(key);
  }

  function located(folder: string, file: File): LocalFile {
    const key = `${folder}/${file.name}`;
    const local = known.get(key) ?? { uri: URL.createObjectURL(file), name: file.name, size: file.size };
    known.set(key, local);
    return local;
  }

  return {
    async find(folder, name) {
      const file = await open(folder, name);
      // Bytes reach a file only when its writer closes, so an empty one is a write that never ended.
      return file?.size ? located(folder, file) : null;
    },
    async write(folder, name, content) {
      const parent = await (await root()).getDirectoryHandle(folder, { create: true });
      const handle = await parent.getFileHandle(name, { create: true });
      const writer = await handle.createWritable();
      try {
        for await (const chunk of content instanceof Uint8Array ? [content] : content) await writer.write(chunk);
      } catch (error) {
        await writer.abort();
        throw error;
      }
      await writer.close();
      forget(`${folder}/${name}`);
      return located(folder, await handle.getFile());
    },
    async read({ uri }, range) {
      if (range && range.end <= range.start) return new Uint8Array();
      try {
        const response = await fetch(uri, { headers: range && { Range: `bytes=${range.start}-${range.end - 1}` } });
        return new Uint8Array(await response.arrayBuffer());
      } catch (cause) {
        throw new AppError('fileMissing', { cause });
      }
    },
    list: async (folder) => namesIn(await directory(folder)),
    modifiedAt: async (folder, name) => (await open(folder, name))?.lastModified ?? 0,
    folders: async () => namesIn(await root()),
    async remove(folder, name) {
      const parent = name ? await directory(folder) : await root();
      await parent?.removeEntry(name ?? folder, { recursive: true }).catch(unlessMissing);
      const keys = name ? [`${folder}/${name}`] : [...known.keys()].filter((key) => key.startsWith(`${folder}/`));
      keys.forEach(forget);
    },
  };
}

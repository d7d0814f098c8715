import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { AppError } from '../../src/domain/errors';
import type { Bytes, FileStore, LocalFile } from '../../src/ports';

/** A handle holds the UI thread, and on Android its bytes pass through Java's heap, which a large plan would overflow. */
const PIECE_BYTES = 4 * 1024 * 1024;

const root = () => new Directory(Paths.document, 'files');
const fileAt = (folder: string, name: string) => new File(root(), folder, name);
const located = ({ uri, size }: File, name: string): LocalFile => ({ uri, name, size });

/** `Directory.list` would hold the UI thread while it builds an object for each of thousands of photos. */
const namesIn = async (directory: Directory) => (directory.exists ? readDirectoryAsync(directory.uri) : []);

/** expo-file-system answers at once and throws; the port promises and rejects. */
const promised = <Result>(work: () => Result): Promise<Result> => Promise.resolve().then(work);

async function inPieces(bytes: Bytes, work: (piece: Bytes) => void): Promise<void> {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    if (start > 0) await new Promise((resolve) => setTimeout(resolve));
    work(bytes.subarray(start, start + PIECE_BYTES));
  }
}

/** Files in the app's documents, which the system never clears. */
export const deviceFiles: FileStore = {
  async write(folder, name, content) {
    const partial = fileAt(folder, `${randomUUID()}.part`);
    partial.create({ intermediates: true });
    const handle = partial.open(FileMode.WriteOnly);
    try {
      for await (const chunk of content instanceof Uint8Array ? [content] : content)
        await inPieces(chunk, (piece) => handle.writeBytes(piece));
    } catch (error) {
      partial.delete();
      throw error;
    } finally {
      handle.close();
    }
    const file = fileAt(folder, name);
    await partial.move(file, { overwrite: true });
    return located(file, name);
  },
  find: (folder, name) =>
    promised(() => {
      const file = fileAt(folder, name);
      return file.exists ? located(file, name) : null;
    }),
  async read({ uri }, range) {
    const file = new File(uri);
    if (!file.exists) throw new AppError('fileMissing');
    const { size } = file;
    if (!range && size <= PIECE_BYTES) return file.bytes();
    const { start, end } = range ?? { start: 0, end: size };
    const bytes = new Uint8Array(Math.max(0, Math.min(end, size) - start));
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = start;
      await inPieces(bytes, (piece) => piece.set(handle.readBytes(piece.length)));
      return bytes;
    } finally {
      handle.close();
    }
  },
  list: (folder) => namesIn(new Directory(root(), folder)),
  modifiedAt: (folder, name) => promised(() => fileAt(folder, name).info().modificationTime ?? 0),
  folders: () => namesIn(root()),
  remove: (folder, name) =>
    promised(() => {
      const entry = name ? fileAt(folder, name) : new Directory(root(), folder);
      if (entry.exists) entry.delete();
    }),
};

import { totalSize } from '../../contract/limits';
import { stopIfCancelled, type Task } from '../domain/task';
import type { Watch } from './network';

const SIDE_BY_SIDE = 6;

/** A file is verified in memory, so plans go one at a time. */
const LARGE_BYTES = 8 * 1024 * 1024;

/** Moves files, with one progress for all their bytes. The first failure stops the rest. */
export async function transferAll<File extends { size: number }>(
  files: File[],
  task: Task,
  transfer: (file: File, watch: Watch) => Promise<unknown>,
): Promise<void> {
  const failed = new AbortController();
  const signal = AbortSignal.any([task.signal, failed.signal]);
  const totalBytes = totalSize(files);
  let [movedBytes, shownPercent] = [0, 0];

  async function move(file: File): Promise<void> {
    let ownBytes = 0;
    const onProgress = (bytes: number) => {
      movedBytes += bytes - ownBytes;
      ownBytes = bytes;
      const percent = Math.floor((100 * movedBytes) / totalBytes);
      if (percent > shownPercent) task.report({ fraction: (shownPercent = percent) / 100 });
    };
    stopIfCancelled({ signal });
    await transfer(file, { signal, onProgress });
    onProgress(file.size);
  }

  async function work(waiting: File[]): Promise<void> {
    for (let file = waiting.pop(); file; file = waiting.pop()) await move(file);
  }

  await work(files.filter(({ size }) => size > LARGE_BYTES));
  const small = files.filter(({ size }) => size <= LARGE_BYTES);
  const workers = Array.from({ length: SIDE_BY_SIDE }, () => work(small));
  await Promise.all(workers).catch(async (error: unknown) => {
    failed.abort();
    await Promise.allSettled(workers);
    throw error;
  });
}

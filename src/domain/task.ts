import { AppError } from './errors';

export interface Progress {
  /** From 0 to 1. */
  fraction: number;
  /** What is going on, in the user's words. */
  detail?: string;
}

/** What long work is handed so that the user can watch it and cancel it. */
export interface Task {
  signal: AbortSignal;
  report: (progress: Progress) => void;
}

export const unwatched: Task = { signal: new AbortController().signal, report: () => undefined };

// React Native's AbortSignal has no `throwIfAborted`.
export function stopIfCancelled({ signal }: Pick<Task, 'signal'>): void {
  if (signal.aborted) throw new AppError('cancelled');
}

/** A task for one stage of another, whose whole progress fills the part from `start` to `end`. */
export function partOf({ signal, report }: Task, start: number, end: number): Task {
  return { signal, report: (progress) => report({ ...progress, fraction: start + (end - start) * progress.fraction }) };
}

import type { Task } from '../domain/task';

/** A task for one stage of another, whose whole progress fills the part from `start` to `end`. */
export function partOf({ signal, report }: Task, start: number, end: number): Task {
  return { signal, report: (progress) => report({ ...progress, fraction: start + (end - start) * progress.fraction }) };
}

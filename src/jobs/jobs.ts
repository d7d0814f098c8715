import { exportJobs } from './export-jobs';
import { listJobs } from './list-jobs';
import { planJobs } from './plan-jobs';
import { routeJobs } from './route-jobs';
import type { JobTools } from './tools';

/** Work that is too heavy for the UI thread. Arguments and results are JSON, with bytes allowed anywhere. */
export function createJobs(tools: JobTools) {
  return { ...listJobs(tools), ...planJobs(tools), ...exportJobs(tools), ...routeJobs };
}

type Jobs = ReturnType<typeof createJobs>;

/** The jobs as the app calls them: they run in the engine's worker. */
export type Background = {
  [Name in keyof Jobs]: (...args: Parameters<Jobs[Name]>) => Promise<Awaited<ReturnType<Jobs[Name]>>>;
};

import type { JobTools } from './tools';

export function planJobs(_tools: JobTools) {
  return {};
}

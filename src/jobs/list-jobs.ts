import type { JobTools } from './tools';

export function listJobs(_tools: JobTools) {
  return {};
}

import type { JobTools } from './tools';

export function exportJobs(_tools: JobTools) {
  return {};
}

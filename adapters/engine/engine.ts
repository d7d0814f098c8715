import { createJobs } from '../../src/jobs/jobs';
import type { JobTools } from '../../src/jobs/tools';
import { createLibrary } from '../pdf/library';
import { renderRegion } from '../pdf/render';
import { readPageText } from '../pdf/text/read-page';
import type { EngineHost } from './host';

/** PDFium and the background jobs, the same code wherever it is hosted. */
export function createEngine(host: EngineHost) {
  const { pageSizes, withPage } = createLibrary(host);
  const plans: Pick<JobTools, 'pageSizes' | 'readPage' | 'render'> = {
    pageSizes,
    readPage: (uri, page) => withPage(uri, page, readPageText),
    render: async (request) =>
      host.encode(await withPage(request.uri, request.page, (page) => renderRegion(page, request)), request.format),
  };
  return { ...plans, ...createJobs({ ...host, ...plans, readFont: (weight) => host.readAsset(`${weight}.ttf`) }) };
}

export type Engine = ReturnType<typeof createEngine>;

import { createJobs } from '../../src/jobs/jobs';
import type { Bytes, PictureRequest, RenderRequest } from '../../src/ports';
import { createLibrary } from '../pdf/library';
import { renderRegion } from '../pdf/render';
import { readPageText } from '../pdf/text/read-page';
import { bmpOf } from './bmp';
import type { EngineHost } from './host';

/** PDFium and the background jobs, the same code wherever it is hosted. */
export function createEngine(host: EngineHost) {
  const { pageSizes, withPage } = createLibrary(host);
  const plans = {
    pageSizes,
    readPage: (uri: string, page: number) => withPage(uri, page, readPageText),
    async render({ format, ...request }: PictureRequest & { format: RenderRequest['format'] | 'bmp' }): Promise<Bytes> {
      return withPage(request.uri, request.page, (page) =>
        renderRegion(page, request, (pixels) =>
          format === 'bmp' ? bmpOf(pixels) : host.encode({ ...pixels, rgba: pixels.rgba.slice() }, format),
        ),
      );
    },
  };
  return { ...plans, ...createJobs({ ...host, ...plans, readFont: (face) => host.readAsset(`${face}.ttf`) }) };
}

export type Engine = ReturnType<typeof createEngine>;

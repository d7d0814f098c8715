import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import PQueue from 'p-queue';
import { AppError } from '../../src/domain/errors';
import type { PageSize } from '../../src/domain/plans/plan';
import type { EngineHost } from '../engine/host';
import { allocate, heapOf, withMemory } from './memory';

const FPDF_ERR_PASSWORD = 4;

/** A loaded page, valid until the function that it was handed to returns. */
export interface OpenPage extends PageSize {
  pdfium: WrappedPdfiumModule;
  handle: number;
  page: number;
}

interface OpenDocument {
  uri: string;
  handle: number;
  memory: number;
  lastPage?: OpenPage;
}

/** Opens PDFs in PDFium. The last document and page stay open, since loading a page is the dear part. */
export function createLibrary({ readAsset, readFile }: Pick<EngineHost, 'readAsset' | 'readFile'>) {
  const queue = new PQueue({ concurrency: 1 });
  let started: WrappedPdfiumModule | undefined;
  let current: OpenDocument | undefined;

  async function start(): Promise<WrappedPdfiumModule> {
    const pdfium = await init({ wasmBinary: (await readAsset('pdfium.wasm')).buffer, locateFile: (name) => name });
    pdfium.PDFiumExt_Init();
    return pdfium;
  }

  function close(pdfium: WrappedPdfiumModule): void {
    if (!current) return;
    if (current.lastPage) pdfium.FPDF_ClosePage(current.lastPage.handle);
    pdfium.FPDF_CloseDocument(current.handle);
    pdfium.pdfium.wasmExports.free(current.memory);
    current = undefined;
  }

  async function open(pdfium: WrappedPdfiumModule, uri: string): Promise<OpenDocument> {
    if (current?.uri === uri) return current;
    close(pdfium);
    const bytes = await readFile(uri);
    const memory = allocate(pdfium, bytes.length);
    heapOf(pdfium).HEAPU8.set(bytes, memory);
    const handle = pdfium.FPDF_LoadMemDocument(memory, bytes.length, '');
    if (handle) return (current = { uri, handle, memory });
    pdfium.pdfium.wasmExports.free(memory);
    throw new AppError(pdfium.FPDF_GetLastError() === FPDF_ERR_PASSWORD ? 'planLocked' : 'planDamaged');
  }

  const withDocument = <Result>(uri: string, work: (pdfium: WrappedPdfiumModule, document: OpenDocument) => Result) =>
    queue.add(async () => {
      try {
        started ??= await start();
        return work(started, await open(started, uri));
      } catch (cause) {
        if (started && !(cause instanceof WebAssembly.RuntimeError || cause instanceof RangeError)) throw cause;
        // After a trap, nothing in PDFium's memory can be trusted.
        started = current = undefined;
        throw new AppError('engineStopped', { cause });
      }
    });

  return {
    pageSizes: (uri: string): Promise<PageSize[]> =>
      withDocument(uri, (pdfium, { handle }) => {
        const count = pdfium.FPDF_GetPageCount(handle);
        if (count < 1) throw new AppError('planDamaged');
        return Array.from({ length: count }, (_, index) =>
          withMemory(pdfium, 8, (size) => {
            if (!pdfium.FPDF_GetPageSizeByIndexF(handle, index, size)) throw new AppError('planDamaged');
            const [widthPt = 0, heightPt = 0] = heapOf(pdfium).HEAPF32.subarray(size / 4, size / 4 + 2);
            return { widthPt, heightPt };
          }),
        );
      }),

    withPage: <Result>(uri: string, page: number, work: (page: OpenPage) => Result): Promise<Result> =>
      withDocument(uri, (pdfium, document) => {
        if (document.lastPage?.page !== page) {
          if (document.lastPage) pdfium.FPDF_ClosePage(document.lastPage.handle);
          document.lastPage = undefined;
          const handle = pdfium.FPDF_LoadPage(document.handle, page - 1);
          if (!handle) throw new AppError('planDamaged');
          const size = { widthPt: pdfium.FPDF_GetPageWidthF(handle), heightPt: pdfium.FPDF_GetPageHeightF(handle) };
          document.lastPage = { pdfium, handle, page, ...size };
        }
        return work(document.lastPage);
      }),
  };
}

import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import { AppError } from '../../src/domain/errors';

interface Heap {
  HEAPU8: Uint8Array<ArrayBuffer>;
  HEAPF32: Float32Array;
  HEAPF64: Float64Array;
}

/** Views of PDFium's memory. Any call into PDFium can grow the memory and leave them empty. */
export function heapOf({ pdfium }: WrappedPdfiumModule): Heap {
  return pdfium as Heap;
}

export function allocate({ pdfium }: WrappedPdfiumModule, size: number): number {
  const address = pdfium.wasmExports.malloc(size);
  if (!address) throw new AppError('engineStopped');
  return address;
}

export function withMemory<Result>(
  module: WrappedPdfiumModule,
  size: number,
  work: (address: number) => Result,
): Result {
  const address = allocate(module, size);
  try {
    return work(address);
  } finally {
    module.pdfium.wasmExports.free(address);
  }
}

import type { WrappedPdfiumModule } from '@embedpdf/pdfium';

interface Heap {
  HEAPU8: Uint8Array;
  HEAPF32: Float32Array;
  HEAPF64: Float64Array;
}

/** Views of PDFium's memory. Any call into PDFium can grow the memory and leave them empty. */
export function heapOf({ pdfium }: WrappedPdfiumModule): Heap {
  return pdfium;
}

export function withMemory<Result>(
  { pdfium }: WrappedPdfiumModule,
  size: number,
  work: (address: number) => Result,
): Result {
  const address = pdfium.wasmExports.malloc(size);
  try {
    return work(address);
  } finally {
    pdfium.wasmExports.free(address);
  }
}

import type { RenderRequest } from '../../src/ports';
import type { Pixels } from '../engine/host';
import type { OpenPage } from './library';
import { heapOf, withMemory } from './memory';

const FPDFBITMAP_BGRA = 4;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const WHITE = 0xffffffff;

export function renderRegion(
  { pdfium, handle, widthPt, heightPt }: OpenPage,
  { region, widthPx }: RenderRequest,
): Pixels {
  const pageWidthPx = Math.round(widthPx / region.width);
  const pageHeightPx = Math.round((pageWidthPx * heightPt) / widthPt);
  const heightPx = Math.max(1, Math.round(region.height * pageHeightPx));
  const size = widthPx * heightPx * 4;
  return withMemory(pdfium, size, (address) => {
    const bitmap = pdfium.FPDFBitmap_CreateEx(widthPx, heightPx, FPDFBITMAP_BGRA, address, widthPx * 4);
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, widthPx, heightPx, WHITE);
    const [left, top] = [-Math.round(region.x * pageWidthPx), -Math.round(region.y * pageHeightPx)];
    pdfium.FPDF_RenderPageBitmap(
      bitmap,
      handle,
      left,
      top,
      pageWidthPx,
      pageHeightPx,
      0,
      FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER,
    );
    pdfium.FPDFBitmap_Destroy(bitmap);
    return { rgba: new Uint8ClampedArray(heapOf(pdfium).HEAPU8.subarray(address, address + size)), widthPx, heightPx };
  });
}

import type { PictureRequest, Rgb } from '../../src/ports';
import type { Pixels } from '../engine/host';
import type { OpenPage } from './library';
import { heapOf, withMemory } from './memory';

const FPDFBITMAP_BGRA = 4;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const WHITE = 0xffffffff;

/** Turns black into the tint and leaves white as it is. */
function applyTint(rgba: Pixels['rgba'], [red, green, blue]: Rgb): void {
  const shades = Uint32Array.from({ length: 256 }, (_, light) => {
    const mix = (channel: number) => channel + ((255 - channel) * light) / 255;
    return mix(red) | (mix(green) << 8) | (mix(blue) << 16) | (0xff << 24);
  });
  const pixels = new Uint32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index] ?? WHITE;
    pixels[index] = shades[((pixel & 0xff) + 2 * ((pixel >> 8) & 0xff) + ((pixel >> 16) & 0xff)) >> 2] ?? WHITE;
  }
}

/** The pixels lie in PDFium's memory and are valid until `take` returns. */
export function renderRegion<Result>(
  { pdfium, handle, widthPt, heightPt }: OpenPage,
  { region, widthPx, tint }: PictureRequest,
  take: (pixels: Pixels) => Result,
): Result {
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
    const rgba = new Uint8ClampedArray(heapOf(pdfium).HEAPU8.buffer, address, size);
    if (tint) applyTint(rgba, tint);
    return take({ rgba, widthPx, heightPx });
  });
}

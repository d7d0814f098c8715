import type { Matrix } from '../../src/domain/plans/geometry';
import type { PageSize } from '../../src/domain/plans/plan';
import type { PictureRequest, Rgb } from '../../src/ports';
import type { Pixels } from '../engine/host';
import type { OpenPage } from './library';
import { heapOf, withMemory } from './memory';

const FPDFBITMAP_BGRA = 4;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const WHITE = 0xffffffff;

/** Turns black into the tint and leaves white as it is. Greys are darkened, or fine lines would fade away. */
function applyTint(rgba: Pixels['rgba'], [red, green, blue]: Rgb): void {
  const shades = Uint32Array.from({ length: 256 }, (_, light) => {
    const mix = (channel: number) => channel + (255 - channel) * (light / 255) ** 2;
    return mix(red) | (mix(green) << 8) | (mix(blue) << 16) | (0xff << 24);
  });
  const pixels = new Uint32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index] ?? WHITE;
    pixels[index] = shades[((pixel & 0xff) + 2 * ((pixel >> 8) & 0xff) + ((pixel >> 16) & 0xff)) >> 2] ?? WHITE;
  }
}

/** From points on the displayed page to the image's pixels. */
function placement(page: PageSize, { region, widthPx, over }: PictureRequest): { matrix: Matrix; heightPx: number } {
  const { widthPt, heightPt } = over ?? page;
  const [a, b, c, d, e, f] = over?.alignment ?? [1, 0, 0, 1, 0, 0];
  const scale = widthPx / (region.width * widthPt);
  return {
    matrix: [
      a * scale,
      b * scale,
      c * scale,
      d * scale,
      (e - region.x * widthPt) * scale,
      (f - region.y * heightPt) * scale,
    ],
    heightPx: Math.max(1, Math.round(region.height * heightPt * scale)),
  };
}

/** The pixels lie in PDFium's memory and are valid until `take` returns. */
export function renderRegion<Result>(
  page: OpenPage,
  request: PictureRequest,
  take: (pixels: Pixels) => Result,
): Result {
  const { pdfium, handle } = page;
  const { widthPx, tint } = request;
  const { matrix, heightPx } = placement(page, request);
  const matrixAndClip = Float32Array.of(...matrix, 0, 0, widthPx, heightPx);
  const size = widthPx * heightPx * 4;
  return withMemory(pdfium, size, (address) => {
    const bitmap = pdfium.FPDFBitmap_CreateEx(widthPx, heightPx, FPDFBITMAP_BGRA, address, widthPx * 4);
    heapOf(pdfium).HEAPU8.fill(0xff, address, address + size);
    withMemory(pdfium, matrixAndClip.byteLength, (floats) => {
      heapOf(pdfium).HEAPF32.set(matrixAndClip, floats / 4);
      const clip = floats + 4 * matrix.length;
      pdfium.FPDF_RenderPageBitmapWithMatrix(bitmap, handle, floats, clip, FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER);
    });
    pdfium.FPDFBitmap_Destroy(bitmap);
    const rgba = new Uint8ClampedArray(heapOf(pdfium).HEAPU8.buffer, address, size);
    if (tint) applyTint(rgba, tint);
    return take({ rgba, widthPx, heightPx });
  });
}

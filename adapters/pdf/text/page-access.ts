import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import type { Matrix, Point } from '../../../src/domain/plans/geometry';
import type { OpenPage } from '../library';
import { heapOf } from '../memory';

export const SCRATCH_BYTES = 1024;

/** An open page, with a piece of PDFium's memory for its functions to answer in. */
export interface PageAccess extends OpenPage {
  /** PDFium's functions without their wrappers, which cost more than the million small calls that a sheet takes. */
  call: Omit<WrappedPdfiumModule, 'pdfium'>;
  scratch: number;
  float: (index: number) => number;
  double: (index: number) => number;
}

export function accessPage(page: OpenPage, scratch: number): PageAccess {
  const heap = heapOf(page.pdfium);
  return {
    ...page,
    call: page.pdfium.pdfium.wasmExports as unknown as PageAccess['call'],
    scratch,
    float: (index) => heap.HEAPF32[scratch / 4 + index] ?? 0,
    double: (index) => heap.HEAPF64[scratch / 8 + index] ?? 0,
  };
}

export function matrixInScratch({ float }: PageAccess): Matrix {
  return [float(0), float(1), float(2), float(3), float(4), float(5)];
}

export function centreOfRectInScratch({ float }: PageAccess): Point {
  return { x: (float(0) + float(2)) / 2, y: (float(1) + float(3)) / 2 };
}

/** First `inner`, then `outer`. */
export function compose(inner: Matrix, outer: Matrix): Matrix {
  const [a, b, c, d, e, f] = inner;
  const [A, B, C, D, E, F] = outer;
  return [a * A + b * C, a * B + b * D, c * A + d * C, c * B + d * D, e * A + f * C + E, e * B + f * D + F];
}

/** From the PDF's own coordinates to the page as displayed, whatever its boxes and rotation. */
export function displayMatrix({ call, handle, scratch, double, widthPt, heightPt }: PageAccess): Matrix {
  const corner = (right: number, down: number): Point => {
    call.FPDF_DeviceToPage(handle, 0, 0, 1, 1, 0, right, down, scratch, scratch + 8);
    return { x: double(0), y: double(1) };
  };
  const origin = corner(0, 0);
  const axis = ({ x, y }: Point, lengthPt: number) => ({ x: (x - origin.x) / lengthPt, y: (y - origin.y) / lengthPt });
  const [right, down] = [axis(corner(1, 0), widthPt), axis(corner(0, 1), heightPt)];
  const shift = ({ x, y }: Point) => -(origin.x * x + origin.y * y);
  return [right.x, down.x, right.y, down.y, shift(right), shift(down)];
}

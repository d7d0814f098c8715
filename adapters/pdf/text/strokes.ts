import { transform, type Matrix, type Point } from '../../../src/domain/plans/geometry';
import { heapOf } from '../memory';
import type { PageObjects } from './objects';
import { centreOfRectInScratch, compose, matrixInScratch, type PageAccess } from './page-access';

const [LINE_TO, CURVE_TO] = [0, 1];
const CURVE_STEPS = [1, 2, 3, 4, 5, 6].map((step) => step / 6);

type OnStroke = (from: Point, to: Point) => void;

function onCurve(start: Point, first: Point, second: Point, end: Point, t: number): Point {
  const u = 1 - t;
  const mix = (a: number, b: number, c: number, d: number) => u * u * (u * a + 3 * t * b) + t * t * (3 * u * c + t * d);
  return { x: mix(start.x, first.x, second.x, end.x), y: mix(start.y, first.y, second.y, end.y) };
}

function tracePath({ call, scratch, float }: PageAccess, path: number, toDisplay: Matrix, onStroke: OnStroke): void {
  const pointAt = (index: number): Point => {
    call.FPDFPathSegment_GetPoint(call.FPDFPath_GetPathSegment(path, index), scratch, scratch + 4);
    return transform(toDisplay, { x: float(0), y: float(1) });
  };
  let pen = pointAt(0);
  const drawTo = (point: Point) => {
    onStroke(pen, point);
    pen = point;
  };
  for (let index = 1, count = call.FPDFPath_CountSegments(path); index < count; index++) {
    const type = call.FPDFPathSegment_GetType(call.FPDFPath_GetPathSegment(path, index));
    if (type === CURVE_TO) {
      const controls = [pen, pointAt(index), pointAt(++index), pointAt(++index)] as const;
      for (const t of CURVE_STEPS) drawTo(onCurve(...controls, t));
    } else if (type === LINE_TO) drawTo(pointAt(index));
    else pen = pointAt(index);
  }
}

/** CAD programs put a white patch under text to keep it legible. */
function isMask({ call, scratch, pdfium }: PageAccess, path: number): boolean {
  call.FPDFPath_GetDrawMode(path, scratch, scratch + 4);
  const colourOf = heapOf(pdfium).HEAPU8[scratch + 4] ? call.FPDFPageObj_GetStrokeColor : call.FPDFPageObj_GetFillColor;
  colourOf(path, scratch, scratch + 4, scratch + 8, scratch + 12);
  const { HEAPU8 } = heapOf(pdfium);
  return HEAPU8[scratch] === 255 && HEAPU8[scratch + 4] === 255 && HEAPU8[scratch + 8] === 255;
}

interface Tracer {
  wants: (centre: Point, radiusPt: number) => boolean;
  onStroke: OnStroke;
}

/** Gives the visible paths that the tracer wants to it, as straight strokes. */
export function traceStrokes(page: PageAccess, { drawings }: PageObjects, { wants, onStroke }: Tracer): void {
  const { call, scratch, float } = page;
  for (const { paths, toDisplay } of drawings) {
    const [a, b, c, d] = toDisplay.map(Math.abs) as [number, number, number, number];
    for (const path of paths) {
      call.FPDFPageObj_GetBounds(path, scratch, scratch + 4, scratch + 8, scratch + 12);
      const width = float(2) - float(0);
      const height = float(3) - float(1);
      const radiusPt = Math.max(a * width + c * height, b * width + d * height) / 2;
      if (!wants(transform(toDisplay, centreOfRectInScratch(page)), radiusPt) || isMask(page, path)) continue;
      call.FPDFPageObj_GetMatrix(path, scratch);
      tracePath(page, path, compose(matrixInScratch(page), toDisplay), onStroke);
    }
  }
}

// Gestures call these functions on a device's UI thread, where each must stand below those that it uses.
'worklet';

import type { PageSize } from '../plans/plan';

/** From 0 to 1 from the page's top left. */
export interface PagePoint {
  x: number;
  y: number;
}

/** In dp. */
export interface ScreenPoint {
  left: number;
  top: number;
}

export interface Box extends ScreenPoint {
  width: number;
  height: number;
}

/** The point in the middle of the view. At a span of 1 the whole page is in view; 1/16 is a zoom of 16×. */
export interface Camera extends PagePoint {
  span: number;
}

/** A page and the view that shows it. */
export interface Frame extends PageSize {
  width: number;
  height: number;
  pixelRatio: number;
}

const FILLED_AT_FIT = 0.96;
const LEAST_MAX_ZOOM = 16;
const CLOSEST_DP_PER_PT = 8;
const READABLE_DP_PER_PT = 1;

function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

function dpPerPtAtFit({ width, height, widthPt, heightPt }: Frame): number {
  return FILLED_AT_FIT * Math.min(width / widthPt, height / heightPt);
}

function toWholePixels(dp: number, { pixelRatio }: Frame): number {
  return Math.round(dp * pixelRatio) / pixelRatio;
}

export function dpPerPt(camera: Pick<Camera, 'span'>, frame: Frame): number {
  return dpPerPtAtFit(frame) / camera.span;
}

export function closestSpan(frame: Frame): number {
  return Math.min(1 / LEAST_MAX_ZOOM, dpPerPtAtFit(frame) / CLOSEST_DP_PER_PT);
}

/** Where the whole page lies, from the view's top left. Between pixels its image would blur. */
export function sheetBox(camera: Camera, frame: Frame): Box {
  const width = frame.widthPt * dpPerPt(camera, frame);
  const height = frame.heightPt * dpPerPt(camera, frame);
  const left = toWholePixels(frame.width / 2 - camera.x * width, frame);
  const top = toWholePixels(frame.height / 2 - camera.y * height, frame);
  return { left, top, width, height };
}

export function pageFromScreen({ left, top }: ScreenPoint, camera: Camera, frame: Frame): PagePoint {
  const { width, height } = sheetBox(camera, frame);
  return { x: camera.x + (left - frame.width / 2) / width, y: camera.y + (top - frame.height / 2) / height };
}

/** The point of the page that can be seen there, if any. */
export function pointSeenAt(at: ScreenPoint, camera: Camera, frame: Frame): PagePoint | null {
  const { x, y } = pageFromScreen(at, camera, frame);
  const fractions = [x, y, at.left / frame.width, at.top / frame.height];
  return Math.min(...fractions) >= 0 && Math.max(...fractions) <= 1 ? { x, y } : null;
}

/** Zoomed out, the page is centred. From 2× on, any point of it can be. */
function keptOnPage({ x, y, span }: Camera): Camera {
  const reach = Math.min(0.5, 1 - span);
  return { x: clamp(x, 0.5 - reach, 0.5 + reach), y: clamp(y, 0.5 - reach, 0.5 + reach), span };
}

export function draggedBy(camera: Camera, frame: Frame, rightDp: number, downDp: number): Camera {
  const { width, height } = sheetBox(camera, frame);
  return keptOnPage({ x: camera.x - rightDp / width, y: camera.y - downDp / height, span: camera.span });
}

/** What is under `at`, or else in the middle, stays there. */
export function zoomedBy(camera: Camera, frame: Frame, factor: number, at?: ScreenPoint): Camera {
  const fixed = at ? pageFromScreen(at, camera, frame) : camera;
  const span = clamp(camera.span / factor, closestSpan(frame), 1);
  const kept = span / camera.span;
  return keptOnPage({ x: fixed.x + (camera.x - fixed.x) * kept, y: fixed.y + (camera.y - fixed.y) * kept, span });
}

/** Centred on the point and close enough to read its tag. A closer zoom is kept. */
export function focusedOn(camera: Camera, frame: Frame, { x, y }: PagePoint): Camera {
  return { x, y, span: Math.min(camera.span, 0.5, dpPerPtAtFit(frame) / READABLE_DP_PER_PT) };
}

/** The part of the sheet that is in view or within `marginDp` of it, from the sheet's top left. */
export function visibleBox(camera: Camera, frame: Frame, marginDp: number): Box {
  const sheet = sheetBox(camera, frame);
  const left = Math.max(0, -sheet.left - marginDp);
  const top = Math.max(0, -sheet.top - marginDp);
  const right = Math.min(sheet.width, frame.width - sheet.left + marginDp);
  const bottom = Math.min(sheet.height, frame.height - sheet.top + marginDp);
  return { left, top, width: toWholePixels(right - left, frame), height: toWholePixels(bottom - top, frame) };
}

/** Whether a gesture has come so far that the view should be drawn again before it ends. */
export function isFarFrom(drawn: Camera, camera: Camera, frame: Frame): boolean {
  const { width, height } = sheetBox(camera, frame);
  return (
    Math.abs(Math.log2(camera.span / drawn.span)) > 0.6 ||
    Math.abs(camera.x - drawn.x) * width > frame.width / 2 ||
    Math.abs(camera.y - drawn.y) * height > frame.height / 2
  );
}

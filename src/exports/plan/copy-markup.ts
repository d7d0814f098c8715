import * as pdf from '@cantoo/pdf-lib';
import type { Matrix } from '../../domain/plans/geometry';
import { transformedBounds } from './sheet-space';

const name = (text: string) => pdf.PDFName.of(text);

const UNSEEN_FLAGS = pdf.AnnotationFlags.Hidden | pdf.AnnotationFlags.NoView;

/** These draw nothing, and would drag other pages along. */
const LEFT_BEHIND = new Set<unknown>(['Link', 'Popup', 'Widget'].map(name));

function appearanceOf(annotation: pdf.PDFDict): pdf.PDFStream | null {
  const normal = annotation.lookupMaybe(name('AP'), pdf.PDFDict)?.lookup(name('N'));
  return normal instanceof pdf.PDFStream ? normal : null;
}

/** What stretches an appearance over its annotation's rectangle, as a viewer does. Null if either has no area. */
function fitOf({ dict }: pdf.PDFStream, annotation: pdf.PDFDict): Matrix | null {
  const box = dict.lookupMaybe(name('BBox'), pdf.PDFArray)?.asRectangle();
  const onto = annotation.lookupMaybe(name('Rect'), pdf.PDFArray)?.asRectangle();
  if (!box || !onto) return null;
  const entries = dict.lookupMaybe(name('Matrix'), pdf.PDFArray)?.asArray() ?? [];
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = entries.map(Number);
  const [left, bottom, right, top] = transformedBounds([a, b, c, d, e, f], box);
  const [across, up] = [onto.width / (right - left), onto.height / (top - bottom)];
  return Number.isFinite(across * up) ? [across, 0, 0, up, onto.x - left * across, onto.y - bottom * up] : null;
}

/**
 * Stamps and markup are part of a plan, but as annotations they would lie above the labels.
 * Those that bring their own appearance are drawn into the page; the rest stay annotations.
 */
export function copyMarkup(original: pdf.PDFPage, page: pdf.PDFPage, { copy }: pdf.PDFObjectCopier): void {
  const { context } = page.doc;
  const annotations = (original.node.Annots()?.asArray() ?? [])
    .map((entry) => original.doc.context.lookup(entry))
    .filter((entry) => entry instanceof pdf.PDFDict);

  for (const annotation of annotations) {
    if (Number(annotation.lookup(name('F'))) & UNSEEN_FLAGS) continue;
    const appearance = appearanceOf(annotation);
    const fit = appearance && fitOf(appearance, annotation);
    if (fit) {
      const form = copy(appearance);
      const layer = annotation.get(name('OC'));
      form.dict.set(name('Subtype'), name('Form'));
      if (layer) form.dict.set(name('OC'), copy(layer));
      const draw = pdf.drawObject(page.node.newXObject('Markup', context.register(form)));
      page.pushOperators(pdf.pushGraphicsState(), pdf.concatTransformationMatrix(...fit), draw, pdf.popGraphicsState());
    } else if (!LEFT_BEHIND.has(annotation.lookup(name('Subtype')))) {
      // Its old page, its thread of comments, its actions and its author.
      for (const key of ['P', 'Popup', 'IRT', 'A', 'AA', 'T']) annotation.delete(name(key));
      page.node.addAnnot(context.register(copy(annotation)));
    }
  }
}

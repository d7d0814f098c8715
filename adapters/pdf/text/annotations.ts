import { transform, type Matrix, type Point } from '../../../src/domain/plans/geometry';
import { NO_PEN, type Phrase } from '../../../src/domain/plans/page-text';
import { SCRATCH_BYTES, type PageAccess } from './page-access';

const FREE_TEXT = 3;
const HIDDEN = 2;

function stringOf({ pdfium, scratch }: PageAccess, annotation: number, key: string): string {
  const bytes = pdfium.FPDFAnnot_GetStringValue(annotation, key, scratch, SCRATCH_BYTES);
  return bytes > 0 && bytes <= SCRATCH_BYTES ? pdfium.pdfium.UTF16ToString(scratch) : '';
}

/** AutoCAD draws its SHX fonts as pen strokes and adds the text as a comment. Free text is typed in a PDF viewer. */
function isLettering(page: PageAccess, annotation: number): boolean {
  if (page.call.FPDFAnnot_GetSubtype(annotation) === FREE_TEXT)
    return !(page.call.FPDFAnnot_GetFlags(annotation) & HIDDEN);
  return stringOf(page, annotation, 'T') === 'AutoCAD SHX Text';
}

/** An annotation has only an upright box. In a tall one, the text runs upwards. */
function phrasesInBox(contents: string, corner: Point, opposite: Point): Phrase[] {
  // `%%U` and `%%O` are AutoCAD's switches for underlining and overlining.
  const lines = contents
    .replace(/%%[uo]/gi, '')
    .trim()
    .split(/\s*[\r\n]\s*/);
  const [widthPt, heightPt] = [Math.abs(opposite.x - corner.x), Math.abs(opposite.y - corner.y) / lines.length];
  return lines.filter(Boolean).map((text, index) => ({
    text: text.replace(/\s+/g, ' '),
    pen: NO_PEN,
    x: (corner.x + opposite.x) / 2,
    y: Math.min(corner.y, opposite.y) + (index + 0.5) * heightPt,
    ...(text.length > 2 && heightPt > widthPt
      ? { angleDeg: -90, sizePt: widthPt, lengthPt: heightPt }
      : { angleDeg: 0, sizePt: heightPt, lengthPt: widthPt }),
  }));
}

export function readAnnotations(page: PageAccess, toDisplay: Matrix): Phrase[] {
  const { call, handle, scratch, float } = page;
  return Array.from({ length: call.FPDFPage_GetAnnotCount(handle) }, (_, index) => {
    const annotation = call.FPDFPage_GetAnnot(handle, index);
    const contents = isLettering(page, annotation) ? stringOf(page, annotation, 'Contents') : '';
    call.FPDFAnnot_GetRect(annotation, scratch);
    const corner = (at: number) => transform(toDisplay, { x: float(at), y: float(at + 1) });
    const phrases = phrasesInBox(contents, corner(0), corner(2));
    call.FPDFPage_CloseAnnot(annotation);
    return phrases.filter(({ sizePt }) => sizePt > 0);
  }).flat();
}

import { areWithin, seenFrom, stretchOf, transform, type Frame, type Matrix } from '../../../src/domain/plans/geometry';
import type { Phrase } from '../../../src/domain/plans/page-text';
import { heapOf } from '../memory';
import type { PageObjects } from './objects';
import { centreOfRectInScratch, compose, matrixInScratch, SCRATCH_BYTES, type PageAccess } from './page-access';

/** The height of figures and capitals, as a part of the font size. */
const CAP_HEIGHT = 0.72;

/** What PDFium puts in place of a hyphen where it sees a line end. */
const LINE_END_HYPHEN = 2;

export interface Glyph extends Phrase {
  /** Its text object's turn in painting. */
  run: number;
}

type Setting = Pick<Glyph, 'run' | 'pen' | 'angleDeg' | 'sizePt'>;

function penOf({ call, scratch, pdfium }: PageAccess, object: number): number {
  const length = call.FPDFFont_GetBaseFontName(call.FPDFTextObj_GetFont(object), scratch + 16, SCRATCH_BYTES - 16);
  call.FPDFPageObj_GetFillColor(object, scratch, scratch + 4, scratch + 8, scratch + 12);
  const bytes = heapOf(pdfium).HEAPU8.subarray(scratch, scratch + Math.min(16 + length, SCRATCH_BYTES));
  return bytes.reduce((hash, byte) => (hash * 31 + byte) % 9973, 0);
}

function originOf({ call, scratch, double }: PageAccess, textPage: number, index: number, toDisplay: Matrix) {
  call.FPDFText_GetCharOrigin(textPage, index, scratch, scratch + 8);
  return transform(toDisplay, { x: double(0), y: double(1) });
}

/** The direction and size of a glyph. A Type 3 font has units of its own, so its size is told by its ink. */
function frameAt(page: PageAccess, textPage: number, index: number, toDisplay: Matrix) {
  const { call, scratch, double } = page;
  call.FPDFText_GetMatrix(textPage, index, scratch);
  const [a, b, c, d] = compose(matrixInScratch(page), toDisplay);
  const fontSize = call.FPDFText_GetFontSize(textPage, index);
  const angleDeg = (Math.atan2(b * fontSize, a * fontSize) * 180) / Math.PI;
  const sizePt = Math.abs((fontSize * (a * d - b * c)) / Math.hypot(a, b));
  const measureInk = (): number => {
    const frame: Frame = { ...originOf(page, textPage, index, toDisplay), angleDeg, sizePt, lengthPt: 0 };
    call.FPDFText_GetCharBox(textPage, index, scratch, scratch + 8, scratch + 16, scratch + 24);
    const middle = transform(toDisplay, { x: (double(0) + double(1)) / 2, y: (double(2) + double(3)) / 2 });
    return (2 * Math.abs(seenFrom(frame, middle).y)) / CAP_HEIGHT / sizePt;
  };
  return { angleDeg, sizePt, measureInk };
}

function readFrom(page: PageAccess, textPage: number, { paintOrder }: PageObjects, toDisplay: Matrix): Glyph[] {
  const { call, scratch } = page;
  const characters: { index: number; text: string; object: number; font: number }[] = [];
  const fontScales = new Map<number, number>();
  for (let index = 0, count = call.FPDFText_CountChars(textPage); index < count; index++) {
    const code = call.FPDFText_GetUnicode(textPage, index);
    if (call.FPDFText_IsGenerated(textPage, index) || code > 0x10ffff) continue;
    const text = code === LINE_END_HYPHEN ? '-' : String.fromCodePoint(Math.max(code, 32));
    const object = call.FPDFText_GetTextObject(textPage, index);
    const font = call.FPDFTextObj_GetFont(object);
    characters.push({ index, text, object, font });
    if (fontScales.has(font) || !/[\dA-PR-Z]/.test(text)) continue;
    const scale = frameAt(page, textPage, index, toDisplay).measureInk();
    fontScales.set(font, scale > 0.01 && !areWithin(1.6, scale, 1) ? scale : 1);
  }

  const settings = new Map<number, Setting>();
  return characters.map(({ index, text, object, font }) => {
    let setting = settings.get(object);
    if (!setting) {
      const { angleDeg, sizePt } = frameAt(page, textPage, index, toDisplay);
      const [run, pen] = [paintOrder.get(object) ?? 0, penOf(page, object)];
      settings.set(object, (setting = { run, pen, angleDeg, sizePt: sizePt * (fontScales.get(font) ?? 1) }));
    }
    const { run, pen, angleDeg, sizePt } = setting;
    const origin = originOf(page, textPage, index, toDisplay);
    const raised = stretchOf(
      { x: origin.x, y: origin.y, angleDeg: angleDeg - 90, sizePt, lengthPt: 0 },
      0,
      CAP_HEIGHT * sizePt,
    );
    const start = { x: raised.x, y: raised.y, angleDeg, sizePt, lengthPt: 0 };
    // PDFium's boxes stay upright around a turned glyph, but their centre is still half way along it.
    call.FPDFText_GetLooseCharBox(textPage, index, scratch);
    const halfPt = Math.abs(seenFrom(start, transform(toDisplay, centreOfRectInScratch(page))).x);
    const { x, y, lengthPt } = stretchOf(start, 0, 2 * halfPt);
    return { text, x, y, angleDeg, sizePt, lengthPt, pen, run };
  });
}

/** The page's glyphs as they are painted, invisible ones and those in forms included. */
export function readGlyphs(page: PageAccess, objects: PageObjects, toDisplay: Matrix): Glyph[] {
  const textPage = page.call.FPDFText_LoadPage(page.handle);
  try {
    return readFrom(page, textPage, objects, toDisplay)
      .filter(({ sizePt, x, y }) => sizePt > 0 && Number.isFinite(x + y))
      .sort((a, b) => a.run - b.run);
  } finally {
    page.call.FPDFText_ClosePage(textPage);
  }
}

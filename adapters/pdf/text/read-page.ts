import { isOnPage } from '../../../src/domain/plans/geometry';
import type { PageText, Phrase } from '../../../src/domain/plans/page-text';
import type { OpenPage } from '../library';
import { withMemory } from '../memory';
import { readAnnotations } from './annotations';
import { readGlyphs } from './glyphs';
import { joinGlyphs } from './join-glyphs';
import { readObjects } from './objects';
import { withOutlines } from './outlines';
import { withoutCopies, withPatches, withPiecesJoined } from './overlaps';
import { accessPage, displayMatrix, SCRATCH_BYTES } from './page-access';

const round = (value: number) => Math.round(value * 100) / 100;

function rounded(phrase: Phrase): Phrase {
  const { x, y, angleDeg, sizePt, lengthPt } = phrase;
  return {
    ...phrase,
    x: round(x),
    y: round(y),
    angleDeg: round(angleDeg),
    sizePt: round(sizePt),
    lengthPt: round(lengthPt),
  };
}

/** A page's text as the eye reads it, however the CAD program wrote it. */
export function readPageText(open: OpenPage): PageText {
  return withMemory(open.pdfium, SCRATCH_BYTES, (scratch) => {
    const page = accessPage(open, scratch);
    const toDisplay = displayMatrix(page);
    const objects = readObjects(page, toDisplay);
    const pieces = [...joinGlyphs(readGlyphs(page, objects, toDisplay)), ...readAnnotations(page, toDisplay)];
    const shown = withoutCopies(pieces.filter((piece) => isOnPage(page, piece)));
    const phrases = withOutlines(withPatches(withPiecesJoined(shown)), page, objects);
    return { page: open.page, widthPt: open.widthPt, heightPt: open.heightPt, phrases: phrases.map(rounded) };
  });
}

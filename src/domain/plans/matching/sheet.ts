import { areParallel, areWithin, seenFrom, stretchOf, type Frame } from '../geometry';
import { indexFrames, type Near } from '../grid';
import type { PageText, Phrase } from '../page-text';

/** A page whose phrases can be found by place. */
export interface Sheet extends PageText {
  near: Near<Phrase>;
  usualSizePt: number;
}

export function sheetOf(text: PageText): Sheet {
  const sizes = text.phrases.map(({ sizePt }) => sizePt).sort((a, b) => a - b);
  return { ...text, near: indexFrames(text.phrases), usualSizePt: sizes[sizes.length >> 1] ?? 0 };
}

/** Where some of a phrase's characters stand, taking all to be equally wide. */
export function frameOfPart(phrase: Phrase, start: number, end: number): Frame {
  const at = (index: number) => (index / phrase.text.length - 0.5) * phrase.lengthPt;
  return stretchOf(phrase, at(start), at(end));
}

/** Lines that belong together share their middle or one of their edges. */
export function areAligned(a: Frame, b: Frame): boolean {
  const { x } = seenFrom(a, b);
  const overhangPt = Math.abs(a.lengthPt - b.lengthPt) / 2;
  return areParallel(a, b) && (Math.abs(x) < 0.7 * a.sizePt || Math.abs(Math.abs(x) - overhangPt) < 0.3 * a.sizePt);
}

/** One stands at least partly over the other. */
export function overlap(a: Frame, b: Frame): boolean {
  return areParallel(a, b) && Math.abs(seenFrom(a, b).x) < (a.lengthPt + b.lengthPt) / 2;
}

/** The lines stacked above and below a phrase, as far as `reach` font sizes. */
export function linesAround(sheet: Sheet, phrase: Phrase, reach: number, areStacked = areAligned): Phrase[] {
  return sheet.near(phrase, 1.5 * reach * phrase.sizePt).filter((other) => {
    if (!areParallel(phrase, other)) return false;
    const away = Math.abs(seenFrom(phrase, other).y) / Math.max(phrase.sizePt, other.sizePt);
    return away > 0.5 && away < reach && areWithin(2.2, phrase.sizePt, other.sizePt) && areStacked(phrase, other);
  });
}

/** The other phrases on a phrase's baseline, as far as `reach` font sizes. */
export function phrasesBeside(sheet: Sheet, phrase: Phrase, reach: number): Phrase[] {
  const reachPt = phrase.lengthPt / 2 + reach * phrase.sizePt;
  return sheet.near(phrase, reachPt).filter((other) => {
    if (other === phrase || !areParallel(phrase, other)) return false;
    const { x, y } = seenFrom(phrase, other);
    return Math.abs(y) < 0.3 * phrase.sizePt && Math.abs(x) - other.lengthPt / 2 < reachPt;
  });
}

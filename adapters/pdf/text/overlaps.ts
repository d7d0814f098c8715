import { areParallel, areWithin, distance, seenFrom } from '../../../src/domain/plans/geometry';
import { indexByPlace, indexFrames } from '../../../src/domain/plans/grid';
import type { Phrase } from '../../../src/domain/plans/page-text';
import { gapBetween, shareBaseline, spanning } from './join-glyphs';

// What the eye reads as one can be painted in pieces, at any time.

/** Bold by printing twice, a shadow, or a drawing that was placed twice. */
export function withoutCopies(phrases: Phrase[]): Phrase[] {
  const near = indexByPlace(phrases, () => 0);
  const kept = new Set(phrases);
  for (const phrase of kept)
    for (const other of near(phrase, phrase.sizePt))
      if (other !== phrase && other.text === phrase.text && distance(phrase, other) < 0.6 * phrase.sizePt)
        kept.delete(other);
  return [...kept];
}

/** German plans write the half centimetre as a smaller, raised 5. */
function isRaisedFive(figure: Phrase, five: Phrase): boolean {
  if (five.text !== '5' || !/\d$/.test(figure.text) || !areParallel(figure, five)) return false;
  const rise = -seenFrom(figure, five).y / figure.sizePt;
  return five.sizePt <= figure.sizePt && rise > 0.05 && rise < 0.7 && Math.abs(gapBetween(figure, five)) < 0.4;
}

/** A separator at the joint shows that the pieces belong together, even if they were placed by hand. */
function touches(first: Phrase, second: Phrase): boolean {
  if (!shareBaseline(first, second)) return false;
  const hasSeparator = /(_|[^ ]-)$/.test(first.text) || /^([._/]|[x×] ?\d)/.test(second.text);
  return Math.abs(gapBetween(first, second)) < (hasSeparator ? 0.5 : 0.06);
}

/** Appends raised fives, and pieces that start exactly where a phrase ends. */
export function withPiecesJoined(phrases: Phrase[]): Phrase[] {
  const near = indexFrames(phrases);
  const joined = new Map(phrases.map((phrase) => [phrase, phrase]));
  const extend = (start: Phrase, whole: Phrase): Phrase | undefined => {
    for (const other of near(whole, whole.lengthPt / 2 + whole.sizePt)) {
      const piece = other === start ? undefined : joined.get(other);
      const ending = piece && (isRaisedFive(whole, piece) ? '⁵' : touches(whole, piece) && piece.text);
      if (!ending || (whole.text.endsWith('⁵') && /^\d/.test(ending))) continue;
      joined.delete(other);
      return spanning(whole, piece, whole.text + ending);
    }
    return undefined;
  };
  for (const [start] of joined)
    for (let whole = extend(start, start); whole; whole = extend(start, whole)) joined.set(start, whole);
  return [...joined.values()];
}

function patchedText(under: Phrase, patch: Phrase): string | undefined {
  if (patch.text.length >= under.text.length || !areParallel(under, patch)) return undefined;
  const { x, y } = seenFrom(under, patch);
  const liesOnIt = Math.abs(x) + patch.lengthPt / 2 < under.lengthPt / 2 + 0.6 * under.sizePt;
  if (!liesOnIt || Math.abs(y) > 0.4 * under.sizePt || !areWithin(1.5, under.sizePt, patch.sizePt)) return undefined;
  const count = patch.text.length;
  const centred = Math.round((x / under.lengthPt + 0.5) * under.text.length - count / 2);
  const start = Math.min(under.text.length - count, Math.max(0, centred));
  return under.text.slice(0, start) + patch.text + under.text.slice(start + count);
}

/** A typical floor is drawn once, as `xx.01`, and each storey's number is printed over the `xx`. */
export function withPatches(phrases: Phrase[]): Phrase[] {
  const near = indexByPlace(phrases, () => 0);
  return phrases.map((phrase) => {
    const [patched] = near(phrase, phrase.lengthPt / 2)
      .filter((patch) => patchedText(phrase, patch))
      .sort((a, b) => Math.abs(seenFrom(phrase, a).y) - Math.abs(seenFrom(phrase, b).y))
      .map((patch) => patchedText(phrase, patch));
    return patched ? { ...phrase, patched } : phrase;
  });
}

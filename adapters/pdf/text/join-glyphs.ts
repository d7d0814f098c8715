import { areParallel, areWithin, distance, seenFrom, stretchOf } from '../../../src/domain/plans/geometry';
import type { Phrase } from '../../../src/domain/plans/page-text';
import type { Glyph } from './glyphs';

// Gaps are in font sizes.
const TIGHTEST_KERNING = -0.25;
const NARROWEST_SPACE = 0.17;
const WIDEST_SPACE = 0.75;

/** From the end of one piece of text to the start of another, along the first one's baseline. */
export function gapBetween(first: Phrase, second: Phrase): number {
  return (seenFrom(first, second).x - (first.lengthPt + second.lengthPt) / 2) / first.sizePt;
}

export function shareBaseline(a: Phrase, b: Phrase): boolean {
  return areParallel(a, b) && areWithin(1.15, a.sizePt, b.sizePt) && Math.abs(seenFrom(a, b).y) < 0.15 * a.sizePt;
}

/** Plotters make bold by printing twice, a hair apart. */
function isCopy(a: Phrase, b: Phrase): boolean {
  return a.text === b.text && distance(a, b) < 0.4 * Math.min(a.sizePt, a.lengthPt);
}

export function spanning(first: Phrase, last: Phrase, text: string): Phrase {
  const endPt = seenFrom(first, last).x + last.lengthPt / 2;
  return { text, pen: first.pen, ...stretchOf(first, -first.lengthPt / 2, endPt) };
}

interface Step {
  glyph: Glyph;
  gap: number;
  afterSpace: boolean;
}

function phraseOf(first: Glyph, steps: Step[]): Phrase {
  // Spaced-out lettering has the same gap after every glyph, and a word ends only at a wider one.
  const gaps = steps.filter((step) => !step.afterSpace).map((step) => step.gap);
  const tracking =
    gaps.length > 1
      ? Math.max(
          0,
          gaps.reduce((a, b) => Math.min(a, b)),
        )
      : 0;
  const text = steps.reduce(
    (soFar, { glyph, gap, afterSpace }) =>
      soFar + (gap > (afterSpace ? 0.05 : tracking + NARROWEST_SPACE) ? ' ' : '') + glyph.text,
    first.text,
  );
  return spanning(first, steps.at(-1)?.glyph ?? first, text);
}

/** Joins glyphs that are painted one after another along their own baseline, at whatever angle. */
export function joinGlyphs(glyphs: Glyph[]): Phrase[] {
  const lines: { first: Glyph; steps: Step[] }[] = [];
  let last: Glyph | undefined;
  let afterSpace = false;
  for (const glyph of glyphs) {
    if (glyph.text.trim() === '') afterSpace = true;
    else if (!last || !isCopy(last, glyph)) {
      const gap = last && shareBaseline(last, glyph) ? gapBetween(last, glyph) : Infinity;
      if (gap > TIGHTEST_KERNING && gap < WIDEST_SPACE) lines.at(-1)?.steps.push({ glyph, gap, afterSpace });
      else lines.push({ first: glyph, steps: [] });
      last = glyph;
      afterSpace = false;
    }
  }
  return lines.map(({ first, steps }) => phraseOf(first, steps));
}

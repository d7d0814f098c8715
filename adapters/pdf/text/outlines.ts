import { seenFrom } from '../../../src/domain/plans/geometry';
import { indexByPlace } from '../../../src/domain/plans/grid';
import type { Phrase } from '../../../src/domain/plans/page-text';
import type { PageObjects } from './objects';
import { outlineAround, type Stroke } from './outline-shape';
import type { PageAccess } from './page-access';
import { traceStrokes } from './strokes';

const couldBeTag = ({ text }: Phrase) => text.length <= 2 || (text.length <= 14 && /^[^'"²]*\d[^'"²]*$/.test(text));

/** Adds the outlines that are drawn around short phrases. */
export function withOutlines(phrases: Phrase[], page: PageAccess, objects: PageObjects): Phrase[] {
  const surroundings = phrases.filter(couldBeTag).map((phrase) => {
    const reachPt = phrase.lengthPt / 2 + 2.5 * phrase.sizePt;
    return { x: phrase.x, y: phrase.y, reachPt, phrase, strokes: [] as Stroke[] };
  });
  if (surroundings.length === 0) return phrases;
  const near = indexByPlace(surroundings, ({ reachPt }) => reachPt);

  traceStrokes(page, objects, (centre, radiusPt) => {
    if (near(centre, radiusPt).length === 0) return undefined;
    return (from, to) => {
      for (const { x, y, reachPt, phrase, strokes } of near(from, 0)) {
        const furthestPt = Math.max(Math.abs(from.x - x), Math.abs(from.y - y), Math.abs(to.x - x), Math.abs(to.y - y));
        if (furthestPt < reachPt) strokes.push([seenFrom(phrase, from), seenFrom(phrase, to)]);
      }
    };
  });

  const outlines = new Map(surroundings.map(({ phrase, strokes }) => [phrase, outlineAround(phrase, strokes)]));
  return phrases.map((phrase) => {
    const outline = outlines.get(phrase);
    return outline ? { ...phrase, outline } : phrase;
  });
}

import { groupBy } from '../../../src/domain/group-by';
import { seenFrom, type Point } from '../../../src/domain/plans/geometry';
import { indexByPlace } from '../../../src/domain/plans/grid';
import { isPlainFigure } from '../../../src/domain/plans/matching/numbers';
import type { Phrase } from '../../../src/domain/plans/page-text';
import type { PageObjects } from './objects';
import { outlineAround, type Strokes } from './outline-shape';
import type { PageAccess } from './page-access';
import { traceStrokes } from './strokes';

/** A door's number can be its room's too, on two drawings of the sheet. A figure that recurs more often is a dimension. */
const MOST_REPEATS = 5;

const LARGEST_TYPE_PT = 30;

/** A letter or two, or a short number that is no length in feet, no area and no remark. */
function readsLikeTag({ text }: Phrase): boolean {
  return /^\p{Lu}{1,2}$/u.test(text) || (text.length <= 14 && /\d/.test(text) && !/['"²]| .* |\p{L}{4}/u.test(text));
}

function possibleTags(phrases: Phrase[]): Phrase[] {
  const short = phrases.filter((phrase) => phrase.sizePt < LARGEST_TYPE_PT && readsLikeTag(phrase));
  return [...groupBy(short, ({ text }) => text)].flatMap(([text, same]) =>
    same.length > MOST_REPEATS && text.length > 2 && isPlainFigure(text) ? [] : same,
  );
}

/** A larger path cannot be an outline, but it can hold many. */
const LARGEST_RADIUS_PT = 60;

/** In hatching this dense, any figure could be found. */
const MOST_STROKES = 1500;

/** The square around a phrase in which its outline would lie, with the strokes that stay inside it. */
interface Surrounding extends Point {
  reachPt: number;
  phrase: Phrase;
  strokes: Strokes;
}

function holds({ x, y, reachPt }: Surrounding, point: Point): boolean {
  return Math.abs(point.x - x) < reachPt && Math.abs(point.y - y) < reachPt;
}

/** Adds the outlines that are drawn around short phrases. */
export function withOutlines(phrases: Phrase[], page: PageAccess, objects: PageObjects): Phrase[] {
  const surroundings = possibleTags(phrases).map((phrase): Surrounding => ({
    x: phrase.x,
    y: phrase.y,
    reachPt: phrase.lengthPt / 2 + 2 * phrase.sizePt,
    phrase,
    strokes: [],
  }));
  if (surroundings.length === 0) return phrases;
  const near = indexByPlace(surroundings, ({ reachPt }) => reachPt);

  traceStrokes(page, objects, {
    wants: (centre, radiusPt) => radiusPt > LARGEST_RADIUS_PT || near(centre, 0).some((each) => holds(each, centre)),
    onStroke(from, to) {
      for (const each of near(from, 0)) {
        if (!holds(each, from) || !holds(each, to)) continue;
        const start = seenFrom(each.phrase, from);
        const end = seenFrom(each.phrase, to);
        each.strokes.push(start.x, start.y, end.x, end.y);
      }
    },
  });

  const outlines = new Map(
    surroundings
      .filter(({ strokes }) => strokes.length / 4 < MOST_STROKES)
      .map(({ phrase, strokes }) => [phrase, outlineAround(phrase, strokes)]),
  );
  return phrases.map((phrase) => {
    const outline = outlines.get(phrase);
    return outline ? { ...phrase, outline } : phrase;
  });
}

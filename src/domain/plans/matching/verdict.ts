import { areWithin } from '../geometry';
import { NO_PEN } from '../page-text';
import { isRound } from './looks';
import { hasDoorLetter, isDistinctive, isLong, isPlainFigure } from './numbers';
import { isEchoed, stylesOf, type Style } from './styles';
import type { Sighting } from './survey';
import { FIRE_RATING } from './vocabulary';

/** A sighting, judged against the rest of its plan. */
export interface Candidate extends Sighting {
  style: Style;
  /** `sure` is a door tag; `possible` and `doubtful` need the user's word; `other` is something else. */
  verdict: 'sure' | 'possible' | 'doubtful' | 'other';
}

const isEmbedded = ({ doubt }: Sighting) => doubt === 'quantity' || doubt === 'runningText';

/** What a plan's styles say about its door tags. */
interface Convention {
  trusted: Style[];
  /** Styles whose numbers are mostly found in another style as well. */
  echoed: Set<Style>;
}

/** Stair treads, keynotes, windows and wall types all count from 1, and some of them in circles. */
function couldBeAnyCount({ key, outline }: Sighting): boolean {
  return key.length <= 2 && !/^[td]\d/.test(key) && outline?.shape !== 'pill' && !(outline && key.startsWith('0'));
}

/** Walls and furniture can blur the outline of a tag or two. More of one look are another symbol. */
function isBlurredTag({ sizePt }: Sighting, style: Style, trusted: Style[]): boolean {
  return trusted.some(({ look }) => areWithin(1.1, look.sizePt, sizePt) && (style.count <= 2 || !isRound(look)));
}

function isSure(sighting: Sighting, style: Style, { trusted, echoed }: Convention): boolean {
  const { key } = sighting;
  if (!isDistinctive(key) || FIRE_RATING.test(key))
    return style.trusted && !echoed.has(style) && !couldBeAnyCount(sighting);
  if (echoed.has(style)) return style.trusted && isRound(sighting);
  return (
    style.trusted || trusted.length === 0 || isLong(key) || hasDoorLetter(key) || isBlurredTag(sighting, style, trusted)
  );
}

/** A lone figure in other type, on a plan whose door tags are all round: a house number, a level, a count. */
function isStrayFigure({ key, outline, pen, sizePt }: Sighting, style: Style, { trusted }: Convention): boolean {
  // The size of SHX lettering is a guess, so it tells nothing.
  if (!isPlainFigure(key) || outline || pen === NO_PEN || trusted.length === 0) return false;
  return trusted.every(
    ({ look, keys }) =>
      isRound(look) && keys.size > 2 * style.keys.size && (look.pen !== pen || !areWithin(1.1, look.sizePt, sizePt)),
  );
}

function verdictOn(sighting: Sighting, style: Style, convention: Convention): Candidate['verdict'] {
  const { doubt, key } = sighting;
  if (doubt === 'quantity' || isStrayFigure(sighting, style, convention)) return 'other';
  if (!doubt) return isSure(sighting, style, convention) ? 'sure' : 'possible';
  if (doubt === 'runningText' && !isDistinctive(key)) return 'other';
  // It takes both a doubt and a look unlike the door tags to rule a hit out. Bare tags look much like dimensions.
  const yardsticks = convention.trusted.filter(({ look }) => doubt !== 'dimension' || look.outline);
  return style.trusted || yardsticks.length === 0 ? 'doubtful' : 'other';
}

export function judge(sightings: Sighting[]): Candidate[] {
  const styles = stylesOf(sightings);
  const all = [...new Set(styles.values())].filter(({ keys }) => keys.size > 0);
  const convention = {
    trusted: all.filter((style) => style.trusted),
    echoed: new Set(all.filter((style) => isEchoed(style, all))),
  };
  return sightings.flatMap((sighting) => {
    const style = styles.get(sighting);
    return style ? { ...sighting, style, verdict: verdictOn(sighting, style, convention) } : [];
  });
}

const LIKELIHOOD = { sure: 0.75, possible: 0.5, doubtful: 0.1, other: 0 };

function likelihoodOf(candidate: Candidate): number {
  return LIKELIHOOD[candidate.verdict] + (isEmbedded(candidate) ? -0.05 : 0.25 * candidate.style.weight);
}

/** One number's hits, the likeliest first and between equals the first, with how sure that choice is. */
export function rank(candidates: Candidate[]): { hits: Candidate[]; confidence: number; ask: boolean } | null {
  const hits = candidates
    .filter(({ verdict }) => verdict !== 'other')
    .sort((a, b) => likelihoodOf(b) - likelihoodOf(a));
  const [best, second] = hits;
  if (!best) return null;
  if (best.verdict === 'sure' && !second) return { hits, confidence: 1, ask: false };
  // In coarse steps, so that one more door in the list does not change what is stored for all others.
  const confidence = Math.round(9 * likelihoodOf(best) * (1 - (second ? likelihoodOf(second) : 0) / 2)) / 10;
  return { hits, confidence, ask: true };
}

import { areWithin } from '../geometry';
import { hasDoorLetter, isDistinctive, isLong } from './numbers';
import { isContested, stylesOf, type Style } from './styles';
import type { Sighting } from './survey';

/** A sighting, judged against the rest of its plan. */
export interface Candidate extends Sighting {
  style: Style;
  /** `sure` is a door tag; `possible` and `doubtful` need the user's word; `other` is something else. */
  verdict: 'sure' | 'possible' | 'doubtful' | 'other';
}

const isEmbedded = ({ doubt }: Sighting) => doubt === 'quantity' || doubt === 'runningText';

export function judge(sightings: Sighting[]): Candidate[] {
  const styles = stylesOf(sightings);
  const all = new Set(styles.values());
  const trusted = [...all].filter((style) => style.trusted);
  const undisputed = new Set(trusted.filter((style) => !isContested(style, all)));

  function isSure({ key, sizePt, outline }: Sighting, style: Style): boolean {
    if (isLong(key) || (hasDoorLetter(key) && !/^t[369]0$/.test(key))) return true;
    // Walls and furniture can blur an outline, so for a number like `101A` the size of its type is enough.
    if (isDistinctive(key))
      return trusted.length === 0 || trusted.some(({ look }) => areWithin(1.1, look.sizePt, sizePt));
    // Stair treads, keynotes, windows and wall types all count from 1.
    return (
      undisputed.has(style) &&
      (key.length > 2 || outline?.shape === 'pill' || outline?.shape === 'circle' || /^[td]/.test(key))
    );
  }

  function verdictOn(sighting: Sighting, style: Style): Candidate['verdict'] {
    if (!sighting.doubt) return isSure(sighting, style) ? 'sure' : 'possible';
    if (sighting.doubt === 'quantity') return 'other';
    if (isEmbedded(sighting))
      return isDistinctive(sighting.key) && (style.trusted || trusted.length === 0) ? 'doubtful' : 'other';
    return trusted.length > 0 && !style.trusted ? 'other' : 'doubtful';
  }

  return sightings.flatMap((sighting) => {
    const style = styles.get(sighting);
    return style ? { ...sighting, style, verdict: verdictOn(sighting, style) } : [];
  });
}

const LIKELIHOOD = { sure: 0.75, possible: 0.5, doubtful: 0.1, other: 0 };

export function likelihoodOf(candidate: Candidate): number {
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

import { dequal } from 'dequal';
import { naturalKey, normaliseNumber, sortByKey } from '../../doors/number';
import { groupBy } from '../../group-by';
import { memoize } from '../../memoize';
import type { Place } from '../place-pin';
import { isOn, isSamePlace, pairSheets, scannedSheets, type Reading, type SheetPair } from './pair-sheets';

export const CHANGE_KINDS = ['added', 'removed', 'moved', 'resized'] as const;

/** A door that both moved and changed size has two of these. */
export interface DoorChange {
  kind: (typeof CHANGE_KINDS)[number];
  /** As the list writes it, or the plan for a door that is not listed. */
  number: string;
  /** Null for an added door. */
  before: Place | null;
  /** Null for a removed door. */
  after: Place | null;
}

export interface Comparison {
  /** False if either version is a scan. There are then no changes, and the sheets are laid edge to edge. */
  readable: boolean;
  pairs: SheetPair[];
  changes: DoorChange[];
}

/** Each number's places, the likeliest first. */
function tagsOf(version: Reading[]) {
  const tags = version.flatMap(({ plan: { id: planId }, findings: { matches, unlisted } }) => [
    ...matches.flatMap(([number, { hits, confidence }]) =>
      hits.map((hit) => ({ number, confidence, place: { ...hit, planId } })),
    ),
    ...unlisted.map(({ number, hit }) => ({ number, confidence: 1, place: { ...hit, planId } })),
  ]);
  return groupBy(
    tags.sort((a, b) => b.confidence - a.confidence),
    ({ number }) => normaliseNumber(number),
  );
}

const numbersOn = memoize((reading: Reading) => new Set(tagsOf([reading]).keys()));

/** Neighbouring sheets share a few doors, a sheet and its revision most. Without door numbers, the pairing decides. */
export function replaces(now: Reading, old: Reading, pairs: SheetPair[]): boolean {
  const fewest = Math.min(numbersOn(now).size, numbersOn(old).size);
  if (fewest === 0)
    return pairs.some(({ before, after }) => before.planId === old.plan.id && after.planId === now.plan.id);
  return 2 * [...numbersOn(now)].filter((number) => numbersOn(old).has(number)).length >= fewest;
}

function changesOf(pairs: SheetPair[], olds: Place[], news: Place[]): Omit<DoorChange, 'number'>[] {
  // A number that stands in several places has not moved while one of them is where it was.
  const [stayed] = olds.flatMap((old) => news.filter((now) => isSamePlace(pairs, old, now)).map((now) => [old, now]));
  const [before = null, after = null] = stayed ?? [olds[0], news[0]];
  if (!before || !after) return [{ kind: before ? 'removed' : 'added', before, after }];
  const resized = before.size && after.size && !dequal(before.size, after.size);
  return CHANGE_KINDS.filter((kind) => (kind === 'moved' && !stayed) || (kind === 'resized' && resized)).map(
    (kind) => ({ kind, before, after }),
  );
}

/** Where the other version has a scanned sheet, a door can be missed only on a sheet whose partner has text. */
function couldBeSeen(place: Place, other: Reading[], pairs: SheetPair[]): boolean {
  const scans = scannedSheets(other);
  const partners = pairs.flatMap(({ before, after }) =>
    isOn(before, place) ? after : isOn(after, place) ? before : [],
  );
  return scans.length === 0 || partners.some((partner) => !scans.some((scan) => isOn(partner, scan)));
}

export function compareReadings(oldVersion: Reading[], newVersion: Reading[], numbers: readonly string[]): Comparison {
  const pairs = pairSheets(oldVersion, newVersion);
  const [olds, news] = [tagsOf(oldVersion), tagsOf(newVersion)];
  // A scan can carry a line of real text, such as a stamp. What gives it away is that no door at all is left.
  function isScan(version: Reading[], other: Reading[]): boolean {
    const own = version.filter(({ plan }) => !other.some((reading) => reading.plan.id === plan.id));
    const hasText = own.some(({ surveys }) => surveys.some((survey) => survey.hasText));
    return own.length > 0 && tagsOf(own).size === 0 && (olds.size + news.size > 1 || !hasText);
  }
  if (isScan(oldVersion, newVersion) || isScan(newVersion, oldVersion)) return { readable: false, pairs, changes: [] };

  const listed = new Map(numbers.map((number) => [normaliseNumber(number), number]));
  const changes = [...new Map([...olds, ...news])].flatMap(([key, [tag]]) => {
    const placesIn = (tags: typeof olds) => tags.get(key)?.map(({ place }) => place) ?? [];
    const lacking = olds.has(key) ? !news.has(key) && newVersion : oldVersion;
    if (lacking && !couldBeSeen(tag.place, lacking, pairs)) return [];
    const number = listed.get(key) ?? tag.number;
    return changesOf(pairs, placesIn(olds), placesIn(news)).map((change) => ({ ...change, number }));
  });
  return { readable: true, pairs, changes: sortByKey(changes, ({ number }) => naturalKey(number)) };
}

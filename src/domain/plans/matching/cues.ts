import { groupBy } from '../../group-by';
import { memoize } from '../../memoize';
import { seenFrom } from '../geometry';
import type { Phrase } from '../page-text';
import type { Label } from './labels';
import { groupByLook } from './looks';
import { hasDoorLetter, isDistinctive, isLong, isPlainFigure, patternOf } from './numbers';
import { linesAround, overlap, phrasesBeside, type Sheet } from './sheet';
import { AREA, FIRE_RATING, MEASURE_AT_END, plainWordsIn, RATING, SHEET_NUMBER, UNIT_AT_START } from './vocabulary';

/** The labels of a sheet that are drawn and built alike, listed or not. They tend to be the same kind of thing. */
type Peers = readonly Label[];
type Cue = (label: Label, sheet: Sheet, peers: Peers) => boolean;

const ENOUGH_PEERS = 4;

/** `151 SF`, `4' - 6`, `BRH 90`: a unit or a sign makes it a quantity. */
const isQuantity: Cue = ({ key, before, after }) =>
  isPlainFigure(key) && (UNIT_AT_START.test(after) || MEASURE_AT_END.test(before) || /^[x×] ?\d/i.test(after));

/** A tag stands alone, or leads a few words about its door. */
const isInRunningText: Cue = ({ key, before, after }) => {
  const rest = `${before} ${after}`.split(' ').filter((word) => word && patternOf(word) !== patternOf(key));
  return rest.length > 7 || plainWordsIn(rest.join(' ')).length >= (isDistinctive(key) && !before ? 3 : 1);
};

/** Door stamps with long numbers are full of abbreviations, which are no names. */
const namesIn = (lines: Phrase[], { key }: Label) =>
  lines.flatMap(({ text }) => plainWordsIn(text)).filter((word) => word.length > 3 || !isLong(key));

const stampAround = memoize((label: Label, sheet: Sheet) => ({
  name: namesIn(linesAround(sheet, label.phrase, 2.7), label)[0],
  hasArea: linesAround(sheet, label.phrase, 4).some(({ text }) => AREA.test(text)),
  hasNameNearby: namesIn(linesAround(sheet, label.phrase, 3.5, overlap), label).length > 0,
}));

const stampsAmong = memoize((peers: Peers, sheet: Sheet) => {
  const stamps = peers.map((peer) => stampAround(peer, sheet));
  const share = (holds: (stamp: (typeof stamps)[number]) => unknown) => stamps.filter(holds).length / stamps.length;
  return {
    stamped: share(({ name, hasArea }) => name ?? hasArea),
    nearNames: share(({ hasNameNearby, hasArea }) => hasNameNearby || hasArea),
    namesVary: new Set(stamps.flatMap(({ name }) => name ?? [])).size >= 3,
  };
});

/**
 * A room stamp has the room's name or area directly above or below its number. Its peers tell a tag that
 * strayed under a name from a room, and a room whose name was moved aside from a tag.
 */
const isRoomStamp: Cue = (label, sheet, peers) => {
  const { name, hasArea, hasNameNearby } = stampAround(label, sheet);
  if (peers.length < ENOUGH_PEERS) return hasArea || (name !== undefined && !hasDoorLetter(label.key));
  const { stamped, nearNames, namesVary } = stampsAmong(peers, sheet);
  // One word on every stamp is a caption of the door symbol.
  if (hasDoorLetter(label.key) || (isLong(label.key) && !namesVary)) return stamped >= 0.25 && hasArea;
  if (name && isPlainFigure(label.key) && !label.phrase.outline) return true;
  return nearNames >= 0.8 || (stamped >= 0.25 && (hasNameNearby || hasArea));
};

const repeatsIn = (labels: Peers) => labels.length - new Set(labels.map(({ key }) => key)).size;

const figuresAmong = memoize((peers: Peers, sheet: Sheet) => {
  const figures = peers.filter((peer) => !stampAround(peer, sheet).name);
  const unlisted = figures.filter(({ listed }) => !listed);
  const someAreDimensions = repeatsIn(unlisted) >= 3;
  return {
    mostAreDimensions:
      repeatsIn(figures) > Math.max(3, figures.length / 2) ||
      (someAreDimensions && unlisted.length > 0.75 * figures.length),
    dimensions: new Set(someAreDimensions ? unlisted.map(({ phrase }) => phrase) : []),
  };
});

/** Dimensions are bare figures whose values recur, and they stand in chains. */
const isDimension: Cue = ({ key, phrase }, sheet, peers) => {
  if (!isPlainFigure(key) || (phrase.outline && phrase.outline.shape !== 'box')) return false;
  const { mostAreDimensions, dimensions } = figuresAmong(peers, sheet);
  return (
    mostAreDimensions ||
    (dimensions.size > 0 && phrasesBeside(sheet, phrase, 30).some((other) => dimensions.has(other)))
  );
};

/** A section or detail mark has its drawing's number above the number of a sheet. */
const isCallout: Cue = ({ key, phrase }, sheet) =>
  key.length <= 2 &&
  linesAround(sheet, phrase, 2).some(
    (line) => seenFrom(phrase, line).y > 0 && SHEET_NUMBER.test(line.text) && !RATING.test(line.text),
  );

/** Grid lines and drawing titles are numbered from 1 too, in larger type than the plan's notes. */
const isHeading: Cue = ({ key, sizePt }, { usualSizePt }) => key.length <= 2 && sizePt > 1.4 * usualSizePt;

/** `T30` beside another door's number is that door's fire rating. */
const isFireRating: Cue = ({ key, phrase }, sheet) =>
  FIRE_RATING.test(key) &&
  linesAround(sheet, phrase, 2.5, overlap).some(({ text }) => /^t\d+$/i.test(text) && !FIRE_RATING.test(text));

const CUES = {
  quantity: isQuantity,
  runningText: isInRunningText,
  room: isRoomStamp,
  dimension: isDimension,
  callout: isCallout,
  heading: isHeading,
  rating: isFireRating,
};

/** What a label may be instead of a door tag. */
export type Doubt = keyof typeof CUES;

export function doubtsAbout(sheet: Sheet, labels: Label[]): Map<Label, Doubt | undefined> {
  const build = ({ phrase, key, before, after }: Label) =>
    before || after ? 'embedded' : phrase.outline ? '' : patternOf(key);
  const groups = groupByLook(labels, ({ phrase }) => phrase).flatMap((alike) => [...groupBy(alike, build).values()]);
  const doubts = Object.keys(CUES) as Doubt[];
  return new Map(
    groups.flatMap((peers) => peers.map((label) => [label, doubts.find((doubt) => CUES[doubt](label, sheet, peers))])),
  );
}

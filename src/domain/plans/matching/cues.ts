import { groupBy } from '../../group-by';
import { memoize } from '../../memoize';
import { seenFrom } from '../geometry';
import type { Label } from './labels';
import { groupByLook } from './looks';
import { hasDoorLetter, isDistinctive, isLong, isPlainFigure, patternOf } from './numbers';
import { linesAround, phrasesBeside, type Sheet } from './sheet';
import { AREA, MEASURE_AT_END, plainWordsIn, RATING, SHEET_NUMBER, UNIT_AT_START } from './vocabulary';

/** The labels of a sheet that are drawn and built alike, listed or not. They tend to be the same kind of thing. */
type Peers = readonly Label[];
type Cue = (label: Label, sheet: Sheet, peers: Peers) => boolean;

const ENOUGH_PEERS = 4;

/** `151 SF`, `4' - 6`, `BRH 90`: a unit or a sign makes it a quantity. */
const isQuantity: Cue = ({ key, before, after }) =>
  isPlainFigure(key) && (UNIT_AT_START.test(after) || MEASURE_AT_END.test(before) || /^[x×] ?\d/i.test(after));

/** A tag stands alone or with the door's data. A figure needs only one other word to be something else. */
const isInRunningText: Cue = ({ key, before, after }) =>
  plainWordsIn(`${before} ${after}`).length >= (isDistinctive(key) && !before ? 3 : 1);

const hasName = memoize((label: Label, sheet: Sheet) =>
  linesAround(sheet, label.phrase, 2.7).some(({ text }) => plainWordsIn(text).length > 0),
);

const hasArea = memoize((label: Label, sheet: Sheet) =>
  linesAround(sheet, label.phrase, 4).some(({ text }) => AREA.test(text)),
);

/** Door stamps with long numbers carry words too, but never an area. */
const readsAsRoom = (label: Label, sheet: Sheet) =>
  hasArea(label, sheet) || (!isLong(label.key) && hasName(label, sheet));

const shareOfRooms = memoize(
  (peers: Peers, sheet: Sheet) => peers.filter((peer) => readsAsRoom(peer, sheet)).length / peers.length,
);

/**
 * A room stamp has the room's name or area directly above or below its number. Its peers tell a tag that
 * strayed under a name from a room, and a room whose name was moved aside from a tag.
 */
const isRoomStamp: Cue = (label, sheet, peers) => {
  const share = peers.length < ENOUGH_PEERS ? 0.5 : shareOfRooms(peers, sheet);
  if (hasDoorLetter(label.key)) return share >= 0.25 && hasArea(label, sheet);
  if (isPlainFigure(label.key) && !label.phrase.outline && hasName(label, sheet)) return true;
  return share >= (readsAsRoom(label, sheet) ? 0.25 : 0.8);
};

const repeatsAmongUnlisted = memoize((peers: Peers) => {
  const keys = peers.flatMap(({ listed, key }) => (listed ? [] : key));
  return { repeats: keys.length - new Set(keys).size, unlisted: new Set(keys), share: keys.length / peers.length };
});

/** Dimensions are bare figures whose values recur, and they stand in chains. */
const isDimension: Cue = ({ key, phrase }, sheet, peers) => {
  if (!isPlainFigure(key) || (phrase.outline && phrase.outline.shape !== 'box')) return false;
  const { repeats, unlisted, share } = repeatsAmongUnlisted(peers);
  return repeats >= 3 && (share > 0.75 || phrasesBeside(sheet, phrase, 30).some(({ text }) => unlisted.has(text)));
};

/** A section or detail mark has its drawing's number above the number of a sheet. */
const isCallout: Cue = ({ key, phrase }, sheet) =>
  key.length <= 2 &&
  linesAround(sheet, phrase, 2).some(
    (line) => seenFrom(phrase, line).y > 0 && SHEET_NUMBER.test(line.text) && !RATING.test(line.text),
  );

/** Grid lines and drawing titles are numbered from 1 too, in larger type than the plan's notes. */
const isHeading: Cue = ({ key, sizePt }, { usualSizePt }) => key.length <= 2 && sizePt > 1.4 * usualSizePt;

const CUES = {
  quantity: isQuantity,
  runningText: isInRunningText,
  room: isRoomStamp,
  dimension: isDimension,
  callout: isCallout,
  heading: isHeading,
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

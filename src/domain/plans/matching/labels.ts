import { normaliseNumber } from '../../doors/number';
import { seenFrom, type Frame } from '../geometry';
import type { Phrase } from '../page-text';
import { familyOf, isDistinctive, isPlainFigure, looseKeyOf, patternOf, type NumberIndex } from './numbers';
import { linesAround, frameOfPart, type Sheet } from './sheet';

/** Whole words on a plan that are a listed door's number, or are built like one. */
export interface Label extends Frame {
  text: string;
  key: string;
  listed: boolean;
  phrase: Phrase;
  /** The rest of its phrase. */
  before: string;
  after: string;
}

type Span = [start: number, end: number];

/** Typesetting has several dashes where a list has one. */
const keyOf = (text: string) => normaliseNumber(text.replace(/[\u00ad\u2010-\u2013\u2212]/g, '-'));

/** The tags of a double door's leaves can touch or share a slash: `118.A1118.A2`, `T-01/T-02`. */
function splitPair(word: string, start: number, { keys }: NumberIndex): Span[] {
  const half = word.length >> 1;
  const end = start + word.length;
  if (half >= 3 && (word.length % 2 === 0 || /[/+&,]/.test(word.charAt(half))) && !keys.has(keyOf(word))) {
    const [first, second] = [keyOf(word.slice(0, half)), keyOf(word.slice(-half))];
    const listedCount = [first, second].filter((key) => keys.has(key)).length;
    if (listedCount >= (isDistinctive(first) ? 1 : 2) && patternOf(first) === patternOf(second))
      return [
        [start, start + half],
        [end - half, end],
      ];
  }
  return [[start, end]];
}

function wordsOf(text: string, index: NumberIndex): Span[] {
  return [...text.matchAll(/\S+/g)].flatMap(({ 0: word, index: start }) => {
    const [, opening = '', bare = word] = index.keys.has(keyOf(word))
      ? []
      : (/^([([]?)(.+?)[)\],;:]*$/.exec(word) ?? []);
    return index.keys.has(keyOf(bare)) ? splitPair(bare, start + opening.length, index) : splitPair(word, start, index);
  });
}

/** Most of a sheet's text is prose without a figure, and most lists have one in every number. */
function mayHoldNumber(text: string, { allHaveDigits }: NumberIndex): boolean {
  return !allHaveDigits || /\d/.test(text);
}

function labelsInReading(phrase: Phrase, reading: string, index: NumberIndex): Label[] {
  const keyAt = ([start, end]: Span) => {
    const written = normaliseNumber(reading.slice(start, end));
    return index.keys.has(written) ? written : keyOf(written);
  };
  const labelAt = ([start, end]: Span): Label => {
    const { x, y, angleDeg, sizePt, lengthPt } = frameOfPart(phrase, start, end);
    const [text, key] = [reading.slice(start, end), keyAt([start, end])];
    const [before, after] = [reading.slice(0, start).trim(), reading.slice(end).trim()];
    return { x, y, angleDeg, sizePt, lengthPt, text, key, listed: index.keys.has(key), phrase, before, after };
  };

  const words = mayHoldNumber(reading, index) ? wordsOf(reading, index) : [];
  const spans: Span[] = [];
  for (const [at, [start]] of words.entries()) {
    const longestFirst = words
      .slice(at, at + index.mostWords)
      .map(([, end]): Span => [start, end])
      .reverse();
    const span = longestFirst.find((each) => index.keys.has(keyAt(each)));
    if (span && start >= (spans.at(-1)?.[1] ?? 0)) spans.push(span);
  }
  if (spans.length > 0) return spans.map(labelAt);
  const key = keyOf(reading);
  const isAlike = /\d/.test(key) && (index.families.has(familyOf(key)) || index.looseKeys.has(looseKeyOf(key)));
  return isAlike ? [labelAt([0, reading.length])] : [];
}

/** Text that was printed over counts as patched only where that spells a listed number. */
function labelsIn(phrase: Phrase, index: NumberIndex): Label[] {
  const patched = phrase.patched ? labelsInReading(phrase, phrase.patched, index) : [];
  const isPatched = patched.some(({ listed, key }) => listed && isDistinctive(key));
  return isPatched ? patched : labelsInReading(phrase, phrase.text, index);
}

/** A small circle holds `D` above `01`, or `101` above `A`, and its dividing line stands for the separator. */
function twoLineLabel(sheet: Sheet, phrase: Phrase, { keys, heads }: NumberIndex): Label | undefined {
  if (!heads.has(keyOf(phrase.text)) || keys.has(keyOf(phrase.text))) return undefined;
  const tail = linesAround(sheet, phrase, 1.7).find((line) => seenFrom(phrase, line).y > 0 && line.pen === phrase.pen);
  const text =
    tail &&
    ['', '.', '-', '/', '_', ' '].map((mark) => phrase.text + mark + tail.text).find((each) => keys.has(keyOf(each)));
  // Stair treads and fractions stack figures too.
  if (!tail || !text || (isPlainFigure(text) && text.length < 5)) return undefined;
  const centre = { x: (phrase.x + tail.x) / 2, y: (phrase.y + tail.y) / 2 };
  return {
    ...frameOfPart(phrase, 0, phrase.text.length),
    ...centre,
    text,
    key: keyOf(text),
    listed: true,
    phrase,
    before: '',
    after: '',
  };
}

export function labelsOn(sheet: Sheet, index: NumberIndex): Label[] {
  return sheet.phrases.flatMap((phrase) => twoLineLabel(sheet, phrase, index) ?? labelsIn(phrase, index));
}

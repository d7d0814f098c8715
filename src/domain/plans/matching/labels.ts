import { normaliseNumber } from '../../doors/number';
import type { Frame } from '../geometry';
import type { Phrase } from '../page-text';
import { familyOf, isDistinctive, looseKeyOf, patternOf, type NumberIndex } from './numbers';
import { partOf } from './sheet';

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
    if ((keys.has(first) || keys.has(second)) && isDistinctive(first) && patternOf(first) === patternOf(second))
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

function labelsInReading(phrase: Phrase, reading: string, index: NumberIndex): Label[] {
  const keyAt = ([start, end]: Span) => {
    const written = normaliseNumber(reading.slice(start, end));
    return index.keys.has(written) ? written : keyOf(written);
  };
  const labelAt = ([start, end]: Span): Label => ({
    ...partOf(phrase, start, end),
    text: reading.slice(start, end),
    key: keyAt([start, end]),
    listed: index.keys.has(keyAt([start, end])),
    phrase,
    before: reading.slice(0, start).trim(),
    after: reading.slice(end).trim(),
  });

  const words = wordsOf(reading, index);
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
export function labelsIn(phrase: Phrase, index: NumberIndex): Label[] {
  const patched = phrase.patched ? labelsInReading(phrase, phrase.patched, index) : [];
  const isPatched = patched.some(({ listed, key }) => listed && isDistinctive(key));
  return isPatched ? patched : labelsInReading(phrase, phrase.text, index);
}

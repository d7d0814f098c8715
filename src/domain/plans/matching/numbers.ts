import { normaliseNumber } from '../../doors/number';

/** `T-1.07` and `W-2.31` are both `a-9.99`. */
export function patternOf(key: string): string {
  return key.replace(/\p{L}/gu, 'a').replace(/\d/g, '9');
}

/** The pattern without its lengths or a closing letter, so that `9`, `101` and `101B` are of one family. */
export function familyOf(key: string): string {
  return patternOf(key)
    .replace(/9a$/, '9')
    .replace(/([a9])\1+/g, '$1');
}

/** What is left when separators, leading zeros and look-alike characters do not count: `T-01`, `T.1` and `TO1` agree. */
export function looseKeyOf(key: string): string {
  const parts = key
    .replace(/o(?=\d)|(?<=\d)o/g, '0')
    .replace(/[il](?=\d)|(?<=\d)[il]/g, '1')
    .match(/\p{L}+|\d+/gu);
  return parts?.map((part) => part.replace(/^0+(?=\d)/, '')).join('') ?? key;
}

/** A dimension, a level or a count could read the same. */
export function isPlainFigure(text: string): boolean {
  return /^\d+([.,]\d+)?⁵?$/.test(text);
}

/** T for Tür, D for door or deur. */
export function hasDoorLetter(key: string): boolean {
  return key.length > 2 && /(^|[^\p{L}])([ai]?t|d|dr|tür|door|deur)[-._ ]?\d/u.test(key);
}

export function isLong(key: string): boolean {
  return key.length >= 6 && !isPlainFigure(key);
}

/** It does not stand on a drawing by chance. */
export function isDistinctive(key: string): boolean {
  return hasDoorLetter(key) || (key.length >= 4 && !isPlainFigure(key));
}

function headsOf(key: string): string[] {
  return Array.from(key.matchAll(/\p{L}+|\d+|./gu), ({ index }) => key.slice(0, index)).slice(1);
}

/** An order's door numbers, ready for looking up. */
export interface NumberIndex {
  keys: Set<string>;
  looseKeys: Set<string>;
  families: Set<string>;
  mostWords: number;
  allHaveDigits: boolean;
  /** The beginnings after which a number could break onto a second line. */
  heads: Set<string>;
}

export function indexNumbers(numbers: readonly string[]): NumberIndex {
  const keys = numbers.map(normaliseNumber);
  const families = new Set(keys.map(familyOf));
  return {
    keys: new Set(keys),
    looseKeys: new Set(keys.map(looseKeyOf)),
    families,
    allHaveDigits: keys.every((key) => /\d/.test(key)),
    heads: new Set(keys.flatMap(headsOf)),
    mostWords: [...families].reduce((most, family) => Math.max(most, family.split(' ').length), 1),
  };
}

import { isInRange, MM_PER_UNIT, type Size, type Unit } from './millimetres';

/** A length as it was written, before its unit is known. */
export interface Figure {
  value: number;
  /** The unit that the text itself names. */
  unit?: Unit;
  /** `2.010` and `2,135` have a second reading, with a thousands mark: 2010 and 2135. */
  grouped?: number;
  /** Set where the text itself says which of a pair this is, as in `2100H x 900W`. */
  isHeight?: boolean;
}

const FRACTIONS: Record<string, string> = {
  '½': '1/2',
  '¼': '1/4',
  '¾': '3/4',
  '⅛': '1/8',
  '⅜': '3/8',
  '⅝': '5/8',
  '⅞': '7/8',
};

function tidy(text: string): string {
  return text
    .toLowerCase()
    .replace(/[’‘′´`]/g, "'")
    .replace(/[”“″]|''/g, '"')
    .replace(/[‐-—]/g, '-')
    .replace(/^\s*(?:pr|pair)\b\.?|^(.+) \(?(?:pr|pair)\.?\)?$/, '(2) $1')
    .replace(/[½¼¾⅛⅜⅝⅞]/g, (fraction) => ` ${FRACTIONS[fraction] ?? ''}`)
    .replace(/(\d) ?(?:feet|ft)\b\.?/g, "$1'")
    .replace(/(\d) ?(?:inches|inch|in)\b\.?/g, '$1"')
    .replace(/\s+/g, ' ')
    .trim();
}

const LEAVES = /^(?:([2-4]) ?\((.+)\)|\(([2-4])\) ?(.+))$/;
const FEET_AND_INCHES =
  /^(?:(\d+(?:\.\d+)?) ?'[ -]*)?(?:(\d{1,3}(?:\.\d+)?)(?![\d/]))?[ -]*(?:(\d+)\/([1-9]\d*))? ?"?$/;
const THOUSANDS_AND_DECIMALS = /^(\d{1,2})(?:[ '](\d{3})(?:[.,](\d+))?|\.(\d{3}),(\d+)|,(\d{3})\.(\d+))$/;
const PLAIN = /^(\d*)(?:[.,](\d*))?(⁵)?$/;
const EXPONENT = /^\d(?:[.,]\d+)?e[+-]\d{1,2}$/;

function readImperial(text: string): Figure | null {
  const [, count, leaf, countFirst, leafLast] = LEAVES.exec(text) ?? [];
  const one = leaf ?? leafLast ?? text;
  const parts = /\d ?['"]|^\d+[ -]\d+\/(?:2|4|8|16|32|64)$/.test(one) ? FEET_AND_INCHES.exec(one) : null;
  if (!parts) return null;
  const [, feet = 0, inches = 0, numerator = 0, denominator = 1] = parts;
  const value = Number(feet) * 12 + Number(inches) + Number(numerator) / Number(denominator);
  return { value: value * Number(count ?? countFirst ?? 1), unit: 'in' };
}

function readMetric(text: string): Figure | null {
  const unit = /(?:mm|cm|m)$/.exec(text)?.[0] as Unit | undefined;
  const digits = text.slice(0, text.length - (unit?.length ?? 0)).trim();

  if (EXPONENT.test(digits)) return { value: Number(digits.replace(',', '.')), unit };

  const marked = THOUSANDS_AND_DECIMALS.exec(digits)?.slice(1).filter(Boolean);
  if (marked) return { value: Number(`${marked.slice(0, 2).join('')}.${marked[2] ?? 0}`), unit };

  const [, whole = '', decimals = '', raisedFive] = PLAIN.exec(digits) ?? [];
  if (!whole && !decimals) return null;
  // German plans raise the half centimetre: 88⁵ is 88.5 and 2,13⁵ is 2.135.
  const value = Number(`0${whole}.${decimals}${raisedFive ? 5 : 0}`);
  const mayBeGrouped = /^[1-9]\d?$/.test(whole) && decimals.length === 3 && !raisedFive;
  return { value, unit, grouped: mayBeGrouped ? Number(whole + decimals) : undefined };
}

/** No size is longer, and the patterns above stay quick on any cell. */
const LONGEST_TEXT = 60;

/** Reads `885`, `0,885 m`, `2.010`, `88⁵`, `3'-0 1/2"` or `2(3'-0")`. Null for anything that is more than one length. */
export function readFigure(text: string): Figure | null {
  if (/^\d{1,6}$/.test(text)) return { value: Number(text) };
  if (text.length > LONGEST_TEXT) return null;
  const tidied = tidy(text);
  return readMetric(tidied) ?? readImperial(tidied);
}

/** Whole millimetres, in the figure's own unit or else the given one. The range is not checked. */
export function toMillimetres(figure: Figure, otherwise: Unit): number {
  const unit = figure.unit ?? otherwise;
  // Nobody states thousandths of a millimetre.
  const value = unit === 'mm' ? (figure.grouped ?? figure.value) : figure.value;
  // 1.0005 * 1000 is 1000.4999…, which must still round up.
  return Math.round(value * MM_PER_UNIT[unit] + 1e-7);
}

/** The unit in which a bare figure is a door's width or height. */
export function likelyUnit({ value }: Figure): Unit {
  if (value < 10) return 'm';
  return value < 400 ? 'cm' : 'mm';
}

const LABEL = /\(?(?<![a-wyz])[bwh](?![a-wyz])[):=]?|(?<=[mc]m)[wh]\b/gi;

/** The two figures of `885 x 2010` or `88,5/201`, as written. A unit after the second counts for both. */
export function readFigurePair(text: string): [Figure, Figure] | null {
  if (text.length > LONGEST_TEXT) return null;
  const isProduct = /[x×*]/i.test(text);
  const labels = (text.match(LABEL) ?? []).map((label) => /h/i.test(label));
  const isLabelled = labels.length === 2 && labels[0] !== labels[1];
  const parts = (isLabelled ? text.replace(LABEL, '') : text).split(isProduct ? /[x×*]/i : '/');
  if (parts.length < 2 || parts.length > (isProduct ? 3 : 2) || readFigure(text)) return null;
  const [first, second, third] = parts.map(readFigure);
  if (!first || !second || third === null) return null;
  // `1981 x 762 x 44` ends with the leaf's thickness; `2 x 900 x 2100` starts with a count.
  if (third && third.value >= Math.min(first.value, second.value)) return null;
  // In `88⁵/2,01 m` the first figure is still in centimetres.
  const sharesUnit =
    second.unit === 'in' || likelyUnit(first) === likelyUnit(second) || (second.unit === 'mm' && first.value >= 10);
  const unit = first.unit ?? (sharesUnit ? second.unit : undefined);
  return [{ ...first, unit, ...(isLabelled && { isHeight: labels[0] }) }, second];
}

/** Below this an opening is no door, not even a hatch: `17/29` is a stair's rise and going. */
export const SMALLEST_DOOR_MM = 300;

/** No door is lower, so a second figure below this is a British width. */
const LOWEST_HEIGHT_MM = 1500;

interface PairNotation {
  /** Of figures that name none. Without it, each figure's size decides. */
  unit?: Unit;
  /** As a header gives it. */
  order?: 'widthFirst' | 'heightFirst';
}

export function sizeFromFigures([first, second]: [Figure, Figure], { unit, order }: PairNotation = {}): Size {
  const firstMm = toMillimetres(first, unit ?? likelyUnit(first));
  const secondMm = toMillimetres(second, unit ?? likelyUnit(second));
  const isBritish = secondMm < LOWEST_HEIGHT_MM && firstMm >= LOWEST_HEIGHT_MM;
  const heightFirst = first.isHeight ?? (order ? order === 'heightFirst' : isBritish);
  return heightFirst ? { widthMm: secondMm, heightMm: firstMm } : { widthMm: firstMm, heightMm: secondMm };
}

/** A door's width and height from one text, or null if it states none. */
export function readSize(text: string, notation?: PairNotation): Size | null {
  const figures = readFigurePair(text);
  const size = figures && sizeFromFigures(figures, notation);
  return size && [size.widthMm, size.heightMm].every((valueMm) => isInRange(valueMm) && valueMm >= SMALLEST_DOOR_MM)
    ? size
    : null;
}

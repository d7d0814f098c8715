import { groupBy } from '../../group-by';
import type { Size } from '../../sizes/millimetres';
import { readFigure, readSize, sizeFromFigures } from '../../sizes/read';
import { seenFrom, type Frame } from '../geometry';
import type { Phrase } from '../page-text';
import { linesAround, overlap, frameOfPart, phrasesBeside, type Sheet } from './sheet';
import { NOT_A_DOOR } from './vocabulary';

/** A width and height on a plan that could be a door's. */
export interface StatedSize extends Frame {
  size: Size;
}

const METRIC = String.raw`(?:\d*[.,])?\d+⁵?(?: ?[cm]?m\b)?`;
const INCHES = String.raw`\d+(?: \d+/\d+)?["”]`;
const IMPERIAL = String.raw`(?:\d+['’](?:[ -]*${INCHES})?|${INCHES})`;
const FIGURE = String.raw`(?:\d ?\(${IMPERIAL}\)|(?:\(\d\) ?)?${IMPERIAL}|${METRIC})`;
const PAIR = new RegExp(String.raw`(?<![\p{L}\d.,/-])${FIGURE} ?[x×/] ?${FIGURE}(?![\d/]| ?[x×] ?\d)`, 'iu');

function isDoorSized({ widthMm, heightMm }: Size): boolean {
  return widthMm >= 450 && widthMm <= 6000 && heightMm >= 1700 && heightMm <= 4500;
}

/** `885/2010` or `3'-0" x 7'-0"`, alone or among other words. */
function sizeInLine(phrase: Phrase): StatedSize | undefined {
  const pair = PAIR.exec(phrase.text);
  const size = pair && readSize(pair[0]);
  return size ? { ...frameOfPart(phrase, pair.index, pair.index + pair[0].length), size } : undefined;
}

/** The height stands directly under the width, across the dimension line. Two dimension chains lie further apart. */
function heightUnder(sheet: Sheet, width: Phrase): Phrase | undefined {
  return linesAround(sheet, width, 1.9).find((line) => seenFrom(width, line).y > 0 && readFigure(line.text));
}

function stackedSize(width: Phrase, height: Phrase): StatedSize | undefined {
  const [first, second] = [readFigure(width.text), readFigure(height.text)];
  if (!first || !second) return undefined;
  const size = sizeFromFigures([first, second], { order: 'widthFirst' });
  const { angleDeg, sizePt, lengthPt } = width;
  return { x: (width.x + height.x) / 2, y: (width.y + height.y) / 2, angleDeg, sizePt, lengthPt, size };
}

/** A window's size comes with its sill height, in the same line or the next. */
function isMarkedAsOther(sheet: Sheet, line: Phrase): boolean {
  const marks = [line, ...linesAround(sheet, line, 1.9, overlap), ...phrasesBeside(sheet, line, 1)];
  // A mark with a size of its own, as in `WD 30/25`, speaks of that.
  return marks.some((mark) => NOT_A_DOOR.test(mark.text) && (mark === line || !PAIR.test(mark.text)));
}

export function statedSizesOn(sheet: Sheet): StatedSize[] {
  return sheet.phrases.flatMap((phrase) => {
    const height = readFigure(phrase.text) ? heightUnder(sheet, phrase) : undefined;
    const stated = height ? stackedSize(phrase, height) : sizeInLine(phrase);
    if (!stated || !isDoorSized(stated.size)) return [];
    return [phrase, height].some((line) => line && isMarkedAsOther(sheet, line)) ? [] : stated;
  });
}

/** Working drawings are the ones that state sizes. */
const USUAL_SCALE = 50;

function scaleIn({ text }: Phrase): number {
  const [, inches, parts] = /(\d+)\/(\d+)" ?= ?1'/.exec(text) ?? [];
  return inches ? (12 * Number(parts)) / Number(inches) : Number(/(?<!\d)1 ?: ?(\d+[05])\b/.exec(text)?.[1]);
}

/** The floor-plan scale that the sheet names most often: 50 for 1:50, 48 for a quarter inch to the foot. */
export function scaleOf({ phrases }: Sheet): number {
  const named = phrases.map(scaleIn).filter((scale) => scale >= 20 && scale <= 200);
  return [...groupBy(named, (scale) => scale).values()].sort((a, b) => b.length - a.length)[0]?.[0] ?? USUAL_SCALE;
}

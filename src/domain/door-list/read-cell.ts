import type { Nominal } from '../doors/door';
import { isInRange } from '../sizes/millimetres';
import { readFigure, readFigurePair, sizeFromFigures, toMillimetres, type Figure } from '../sizes/read';
import type { ListColumn } from './list';

export type CellValues = Partial<Nominal & { number: string }>;

/** A dash or "n/a" says as little as an empty cell. */
export function isBlank(cell: string): boolean {
  return /^(?:[-–—/?\s]*|n\/a|<.*>)$/i.test(cell);
}

/** "LH" is left unread: Americans name the hinges from the push side, so their left hand is DIN right. */
export function readHanding(cell: string): Nominal['handing'] {
  const word = /^(?:din[ _-]*|d(?=[lr]$))?([a-z]+)\.?$/i.exec(cell)?.[1] ?? '';
  if (/^(?:l|li|links|left)$/i.test(word)) return 'left';
  return /^(?:r|re|rechts|right)$/i.test(word) ? 'right' : null;
}

/** The leaves of a double door, as in `926 + 426` or `2 x 826`, make one width. */
export function readWidth(cell: string): Figure | null {
  const leaves = cell.replace(/^2 ?[x×@] ?(.+)/i, '$1+$1').split('+');
  if (leaves.length !== 2) return readFigure(cell);
  const [first, second] = leaves.map(readFigure);
  if (!first || !second || (first.unit && first.unit !== second.unit) || (first.grouped ?? second.grouped)) return null;
  // `885 +10` is a tolerance.
  return second.value > first.value / 10 ? { value: first.value + second.value, unit: second.unit } : null;
}

/** What a cell says of its door; nothing if it cannot be read. A width or height may still be out of range. */
export function readCell({ field, unit, order }: ListColumn, cell: string): CellValues {
  switch (field) {
    case undefined:
      return {};
    case 'number':
    case 'type':
    case 'floor':
    case 'room':
      return { [field]: cell.replace(/\s+/g, ' ') };
    case 'handing':
      return { handing: readHanding(cell) };
    case 'size': {
      const figures = readFigurePair(cell);
      return figures ? sizeFromFigures(figures, { unit, order }) : {};
    }
    default: {
      const figure = field === 'widthMm' ? readWidth(cell) : readFigure(cell);
      if (!figure) return {};
      const valueMm = toMillimetres(figure, unit ?? 'mm');
      const isSize = field === 'widthMm' || field === 'heightMm';
      return isSize || isInRange(valueMm) || (field === 'buildUpMm' && valueMm === 0) ? { [field]: valueMm } : {};
    }
  }
}

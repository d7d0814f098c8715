import type { Nominal } from '../doors/door';
import { isInRange } from '../sizes/millimetres';
import { readFigure, readFigurePair, sizeFromFigures, toMillimetres } from '../sizes/read';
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
      const figure = readFigure(cell);
      if (!figure) return {};
      const valueMm = toMillimetres(figure, unit ?? 'mm');
      const isSize = field === 'widthMm' || field === 'heightMm';
      return isSize || isInRange(valueMm) || (field === 'buildUpMm' && valueMm === 0) ? { [field]: valueMm } : {};
    }
  }
}

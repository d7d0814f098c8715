import { MM_PER_UNIT, MAX_MM } from '../sizes/millimetres';
import { readFigure, toMillimetres } from '../sizes/read';

/**
 * Digits are millimetres. A meter that acts as a keyboard types `2.099` or `2,099 m`, which can
 * only be metres; `88.5` could be anything and is no length.
 */
export function readTypedLength(text: string): number | null {
  const figure = readFigure(text.trim());
  if (!figure) return null;
  if (figure.unit || !/[.,⁵]/.test(text)) return toMillimetres(figure, 'mm');
  return figure.value * MM_PER_UNIT.m <= MAX_MM ? toMillimetres(figure, 'm') : null;
}

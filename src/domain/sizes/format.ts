import { MM_PER_UNIT } from './millimetres';

export const DISPLAY_UNITS = ['mm', 'cm', 'm', 'feetInches'] as const;
export type DisplayUnit = (typeof DISPLAY_UNITS)[number];

export interface Notation {
  unit: DisplayUnit;
  decimalMark: '.' | ',';
}

/** To the nearest sixteenth of an inch, rounded before it is split so that 914 is never 2'-12". */
export function formatFeetAndInches(valueMm: number): string {
  const sixteenths = Math.round((Math.abs(valueMm) / MM_PER_UNIT.in) * 16);
  const feet = Math.floor(sixteenths / (12 * 16));
  const inches = Math.floor(sixteenths / 16) % 12;
  const rest = sixteenths % 16;
  const common = [8, 4, 2].find((divisor) => rest % divisor === 0) ?? 1;
  const fraction = rest === 0 ? '' : `${rest / common}/${16 / common}`;
  const whole = feet > 0 ? `${feet}'-${inches}` : inches > 0 || rest === 0 ? String(inches) : '';
  return `${valueMm < 0 ? '-' : ''}${`${whole} ${fraction}`.trim()}"`;
}

/** A length without its unit's name, for pairs, sums and tables. */
export function formatFigure(valueMm: number, { unit, decimalMark }: Notation): string {
  if (unit === 'feetInches') return formatFeetAndInches(valueMm);
  const value = valueMm / MM_PER_UNIT[unit];
  return (unit === 'm' ? value.toFixed(3) : String(value)).replace('.', decimalMark);
}

export function formatLength(valueMm: number, notation: Notation): string {
  const figure = formatFigure(valueMm, notation);
  return notation.unit === 'feetInches' ? figure : `${figure} ${notation.unit}`;
}

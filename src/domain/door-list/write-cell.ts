import { formatFeetAndInches } from '../sizes/format';
import { MM_PER_UNIT, type Size, type Unit } from '../sizes/millimetres';
import { likelyUnit, readFigure, readFigurePair, toMillimetres } from '../sizes/read';
import type { ListColumn } from './list';
import { readCell } from './read-cell';

export type DecimalMark = '.' | ',';

/** A length written as its neighbour `model` is, with the fewest digits that read back as the same millimetre. */
export function writeLength(valueMm: number, columnUnit: Unit, model: string, decimalMark: DecimalMark): string {
  const ownUnit = readFigure(model)?.unit;
  const unit = ownUnit ?? columnUnit;
  const value = valueMm / MM_PER_UNIT[unit];
  const decimals = (unit === 'm' ? [2, 3] : [0, 1, 2, 3]).map((digits) => value.toFixed(digits));
  const feet = Math.floor(value / 12);
  const spellings =
    ownUnit !== 'in'
      ? decimals.map((figure) => figure.replace('.', decimalMark) + (ownUnit ? ` ${ownUnit}` : ''))
      : /['’′]|f/.test(model)
        ? [formatFeetAndInches(valueMm), `${feet}'-${(value - 12 * feet).toFixed(2)}"`]
        : decimals.map((figure) => `${figure}"`);
  const readsBack = (text: string) => toMillimetres(readFigure(text) ?? { value: NaN }, unit) === valueMm;
  return spellings.find(readsBack) ?? `${valueMm} mm`;
}

/** Width and height in one cell, in the units and the order of `model`. */
export function writeSize(size: Size, column: ListColumn, model: string, decimalMark: DecimalMark): string {
  const figures = readFigurePair(model);
  const joint = (figures && (/\s*[x×*]\s*/i.exec(model) ?? /\s*\/\s*/.exec(model))?.[0]) ?? ' x ';
  const [firstModel = '', secondModel = '', ...thickness] = figures ? model.split(joint) : [];
  const spell = (...valuesMm: number[]) => {
    const lengths = valuesMm.map((valueMm, place) => {
      const figure = figures?.[place];
      const unit = figure?.unit ?? column.unit ?? (figure ? likelyUnit(figure) : 'mm');
      return writeLength(valueMm, unit, place === 0 ? firstModel : secondModel, decimalMark);
    });
    return [...lengths, ...thickness].join(joint);
  };
  const { widthMm, heightMm } = size;
  const readsBack = (text: string) => {
    const read = readCell(column, text);
    return read.widthMm === widthMm && read.heightMm === heightMm;
  };
  const heightFirst = readCell(column, model).widthMm !== readCell({ ...column, order: 'widthFirst' }, model).widthMm;
  const spellings = [spell(widthMm, heightMm), spell(heightMm, widthMm)];
  return (heightFirst ? spellings.reverse() : spellings).find(readsBack) ?? `W ${widthMm} mm x H ${heightMm} mm`;
}

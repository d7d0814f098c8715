import type { Unit } from '../sizes/millimetres';
import { readFigure, readFigurePair, sizeFromFigures, toMillimetres } from '../sizes/read';
import { best } from './best';
import type { LengthField, ListColumn, ListUnit, Mapping, Units } from './list';
import { sharesSizeCell } from './mapping';
import { readCell } from './read-cell';

/** What most of a list's doors measure. The ranges are narrow enough to tell one unit from the next. */
const USUAL_MM: Record<LengthField, [number, number]> = {
  widthMm: [450, 4400],
  heightMm: [1500, 5000],
  wallMm: [50, 700],
  buildUpMm: [20, 400],
};

const METRIC = ['mm', 'cm', 'm'] as const;

/** The share of a column's figures that are usual in a unit. */
type Fit<In> = (unit: In) => number;

function usualShare(field: LengthField, valuesMm: number[]): number {
  const [leastMm, mostMm] = USUAL_MM[field];
  const usual = valuesMm.filter((valueMm) => valueMm >= leastMm && valueMm <= mostMm);
  return valuesMm.length === 0 ? 1 : usual.length / valuesMm.length;
}

/** Among centimetres, `885` is no door of 8850 mm: it is too large, and usual in a smaller unit. */
export function isInSmallerUnit(field: LengthField, valueMm: number, column: ListColumn, cell: string): boolean {
  const readIn = (unit: Unit) => readCell({ order: 'widthFirst', ...column, unit }, cell)[field] ?? 0;
  return valueMm > USUAL_MM[field][1] && usualShare(field, METRIC.map(readIn)) > 0;
}

/**
 * A stated unit holds unless the figures plainly are in another. Then, and where nothing is stated
 * and no unit makes doors of them, the user has to say.
 */
function decide<In extends ListUnit>(fit: Fit<In>, stated: In | undefined, likely: readonly In[]): In | undefined {
  const fitting = best(likely, fit);
  const found = fitting && fit(fitting) >= 0.5 ? fitting : undefined;
  if (!stated) return found;
  return found && fit(stated) === 0 ? undefined : stated;
}

function sharedCellUnit(cells: string[], stated: ListUnit | undefined): ListUnit | undefined {
  const pairs = cells.map(readFigurePair).filter((pair) => pair !== null);
  const bare = pairs.filter((pair) => pair.some(({ unit }) => !unit));
  const fit: Fit<ListUnit> = (unit) => {
    const heightsMm = bare.map((pair) => sizeFromFigures(pair, unit === 'bySize' ? {} : { unit }).heightMm);
    return usualShare('heightMm', heightsMm);
  };
  return decide(fit, stated, ['bySize']);
}

const single = (unit: ListUnit | undefined) => (unit === 'bySize' ? undefined : unit);

/** Between units that fit alike, one that a cell names comes first, then the neighbouring column's. */
function columnUnit(field: LengthField, cells: string[], stated?: Unit, neighbour?: Unit): Unit | undefined {
  const figures = cells.flatMap((cell) => readFigure(cell) ?? []);
  const bare = figures.filter(({ unit, value }) => !unit && value > 0);
  const inUnit = (unit: Unit) => bare.map((figure) => toMillimetres(figure, unit));
  const likely = [figures.find(({ unit }) => unit)?.unit, neighbour, ...METRIC].flatMap((unit) => unit ?? []);
  return decide((unit) => usualShare(field, inUnit(unit)), stated, likely);
}

/** Each length's unit, from what is `chosen` now or `stated` by a header. One that is missing has to be asked for. */
export function proposeUnits(mapping: Mapping, samples: string[][], stated: Units, chosen: Units): Units {
  const cellsOf = (field: LengthField) => samples[mapping[field] ?? -1] ?? [];
  const unitOf = (field: LengthField, neighbour?: ListUnit) =>
    single(chosen[field]) ?? columnUnit(field, cellsOf(field), single(stated[field]), single(neighbour));

  function sizeUnits(): [width?: ListUnit, height?: ListUnit] {
    if (sharesSizeCell(mapping)) {
      const unit = chosen.widthMm ?? sharedCellUnit(cellsOf('widthMm'), stated.widthMm);
      return [unit, unit];
    }
    // The height leads: 72 would be a door's width in centimetres too, but 84 is no door's height.
    const height = unitOf('heightMm', unitOf('widthMm'));
    return [(height ?? chosen.widthMm ?? stated.widthMm) && unitOf('widthMm', height), height];
  }

  const [widthMm, heightMm] = sizeUnits();
  const minor = (field: LengthField) => unitOf(field, heightMm) ?? stated[field] ?? single(heightMm) ?? 'mm';
  return { widthMm, heightMm, wallMm: minor('wallMm'), buildUpMm: minor('buildUpMm') };
}

import { readFigurePair, readSize, SMALLEST_DOOR_MM, toMillimetres } from '../sizes/read';
import { best } from './best';
import { SIZE_KINDS, type SizeKind } from './list';
import { readWidth } from './read-cell';

/** A column as the mapping judges it: what its header means, and some of its cells. */
export interface Candidate {
  index: number;
  meaning: string;
  cells: string[];
}

const SIZE_WORDS =
  /^(?:(?:width|height|size|thickness|door|element|modular|structural|frame|leaf|clear|opening|unknown) ?)+$/;

/** Which of the door's own dimensions a header names. "Sill Height" and "Wall Width" name none. */
export function dimensionIn(meaning: string): 'width' | 'height' | 'both' | undefined {
  // "Type" stands before each parameter of a type in some exports.
  if (!SIZE_WORDS.test(meaning.replace(/^type (?=\w)/, ''))) return undefined;
  const [width, height] = [meaning.includes('width'), meaning.includes('height')];
  if (width !== height) return width ? 'width' : 'height';
  return width || /size|structural|modular|clear|opening$/.test(meaning) ? 'both' : undefined;
}

/** In this order, since a "Clear Opening" is no wall opening and a "lichte Rohbaubreite" is one. */
export function sizeKindOf(meaning: string): SizeKind {
  if (meaning.includes('modular')) return 'modular';
  if (meaning.includes('structural')) return 'opening';
  return (['clear', 'frame', 'leaf', 'opening'] as const).find((kind) => meaning.includes(kind)) ?? 'unspecified';
}

export function orderIn(meaning: string): 'widthFirst' | 'heightFirst' | undefined {
  if (/width.*height/.test(meaning)) return 'widthFirst';
  return /height.*width/.test(meaning) ? 'heightFirst' : undefined;
}

interface SizeColumn {
  index: number;
  kind: SizeKind;
  /** Its header has a word that is not understood, so it may be the size of something else. */
  doubtful: boolean;
  sizeCount: number;
}

/** Each width is tried with each height. */
const MOST_COMPARED = 50;

type Pair = [width: SizeColumn, height: SizeColumn];

/** A bare figure may be in any unit, but 0 and 2" are no door's width. */
function mayBeDoorLength(cell: string): boolean {
  const figure = readWidth(cell);
  return figure !== null && toMillimetres(figure, 'm') >= SMALLEST_DOOR_MM;
}

function columnsOf(candidates: Candidate[], dimension: ReturnType<typeof dimensionIn>): SizeColumn[] {
  const holdsSize = dimension === 'both' ? readFigurePair : mayBeDoorLength;
  const columns = candidates
    .filter(({ meaning }) => dimensionIn(meaning) === dimension)
    .slice(0, MOST_COMPARED)
    .map(({ index, meaning, cells }) => ({
      index,
      kind: sizeKindOf(meaning),
      doubtful: meaning.includes('unknown'),
      sizeCount: cells.filter((cell) => holdsSize(cell)).length,
    }));
  const filled = columns.filter(({ sizeCount }) => sizeCount > 0);
  return filled.length > 0 || dimension === 'both' ? filled : columns;
}

function pairsOf(widths: SizeColumn[], heights: SizeColumn[]): Pair[] {
  const lacks = (columns: SizeColumn[], kind: SizeKind) => !columns.some((column) => column.kind === kind);
  // "Rohbaubreite" goes with a plain "Höhe" where neither has a partner of its own kind.
  const match = (width: SizeColumn, height: SizeColumn) =>
    width.kind === height.kind || (lacks(heights, width.kind) && lacks(widths, height.kind));
  return widths.flatMap((width) =>
    heights.filter((height) => match(width, height)).map((height): Pair => [width, height]),
  );
}

/** "Rohbaumaß B/H" can head two columns, or three with an "x" between. Gives each the meaning that it lacks. */
function spreadSizes(first: Candidate, candidates: Candidate[]): Candidate[] {
  if (dimensionIn(first.meaning) !== 'both') return [];
  const after = (step: number) => candidates.find(({ index }) => index === first.index + step);
  const second = after(/^[x×/]$/i.test(after(1)?.cells[0] ?? '') ? 2 : 1);
  // The export names a column that came without a header, and it is then a width or height without a partner.
  const named = candidates.filter(({ meaning }) => meaning === 'width' || meaning === 'height');
  if (!second || (second.meaning && (named.length > 1 || named[0] !== second))) return [];
  const text = `${first.cells[0] ?? ''} x ${second.cells[0] ?? ''}`;
  const size = readSize(text, { order: orderIn(first.meaning) });
  if (!size) return [];
  const widthFirst = size.widthMm === readSize(text, { order: 'widthFirst' })?.widthMm;
  const kind = first.meaning.replace(/(?:width|height) ?/g, '');
  return [
    { ...(widthFirst ? first : second), meaning: `width ${kind}` },
    { ...(widthFirst ? second : first), meaning: `height ${kind}` },
  ];
}

function rankOf({ kind, doubtful }: SizeColumn): number {
  return doubtful && kind === 'unspecified' ? SIZE_KINDS.length : SIZE_KINDS.indexOf(kind) + (doubtful ? 0.5 : 0);
}

/** The width and the height, of one kind and as near to the wall opening as the list has them. */
export function proposeSizeColumns(candidates: Candidate[]): { widthMm?: number; heightMm?: number } {
  const singles = [...candidates, ...candidates.flatMap((first) => spreadSizes(first, candidates))];
  const [widths, heights] = [columnsOf(singles, 'width'), columnsOf(singles, 'height')];
  const shared = columnsOf(candidates, 'both');
  const pairs = [...pairsOf(widths, heights), ...shared.map((column): Pair => [column, column])];

  // Revit has rough sizes for every door, and leaves them empty unless the family sets them.
  const doorsIn = ([width, height]: Pair) => Math.min(width.sizeCount, height.sizeCount);
  const most = Math.max(...pairs.map(doorsIn));
  const filled = pairs.filter((pair) => 2 * doorsIn(pair) >= most);

  const scoreOf = (pair: Pair) => -10 * Math.min(...pair.map(rankOf)) - Math.max(...pair.map(rankOf));
  const [width, height] = best(filled, scoreOf) ?? [widths[0], heights[0]];
  return { ...(width && { widthMm: width.index }), ...(height && { heightMm: height.index }) };
}

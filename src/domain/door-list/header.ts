import { readFigure, readSize } from '../sizes/read';
import { best } from './best';
import { isUnit, meaningOf } from './header-words';
import type { ListField } from './list';
import { fieldsNamedBy } from './mapping';
import { isBlank } from './read-cell';
import { sizeKindOf } from './size-columns';
import { headersOf } from './stacked-header';
import { HEAD_ROWS, type Row } from './table';

const REQUIRED: ListField[] = ['number', 'widthMm', 'heightMm'];
const REQUIRED_WEIGHT = 10;

/** A header reaches this far above and below the row that says most. */
const MOST_TIERS = 3;

function holdsSizes({ cells }: Row): boolean {
  const figures = cells.filter((cell) => readFigure(cell)).length;
  return figures >= 2 || cells.some((cell) => readSize(cell));
}

function scoreOf(cells: string[]): number {
  const fields = new Set(cells.flatMap(fieldsNamedBy));
  return [...fields].reduce((score, field) => score + (REQUIRED.includes(field) ? REQUIRED_WEIGHT : 1), 0);
}

/** It has header words and no others, unlike "Türliste Haus B" or the "Geschoss:" of a title block. */
function isLabel(cell: string): boolean {
  const meaning = meaningOf(cell);
  return meaning !== '' && !meaning.includes('unknown') && !cell.endsWith(':');
}

/** It names a width and a height. A lone "B" can be a door's type. */
export function namesSizes({ cells }: Row): boolean {
  const meanings = cells
    .filter((cell) => !/\d/.test(cell) && isLabel(cell))
    .map(meaningOf)
    .join(' ');
  return meanings.includes('width') && meanings.includes('height');
}

const fillsGap = ({ cells }: Row, tiers: Row[]) =>
  cells.some((cell, column) => cell && tiers.every((tier) => !tier.cells[column]));

function isTierAbove(row: Row, tiers: Row[]): boolean {
  const labels = row.cells.filter(Boolean);
  if (holdsSizes(row) || labels.some((label) => label.endsWith(':'))) return false;
  if (labels.every(isBlank)) return true;
  if (row.cells.length === 1) return labels.some(isLabel) && fillsGap(row, tiers);
  if (labels.some((label) => isLabel(label) && sizeKindOf(meaningOf(label)) !== 'unspecified')) return true;
  const mayGroup = labels.some(isLabel) || (labels.length > 1 && fillsGap(row, tiers));
  return mayGroup && scoreOf(headersOf([row, ...tiers])) >= scoreOf(headersOf(tiers));
}

function isTierBelow(row: Row, tiers: Row[]): boolean {
  const labels = row.cells.filter(Boolean);
  if (namesSizes(row)) return !holdsSizes(row);
  if (labels.some((label) => readFigure(label) ?? readSize(label))) return false;
  if (labels.some(isUnit) || labels.every(isBlank)) return true;
  const numberColumn = headersOf(tiers).findIndex((header) => fieldsNamedBy(header).includes('number'));
  const underNumber = row.cells[numberColumn];
  return underNumber ? /^(?:nr|no|number|nummer)\.?$/i.test(underNumber) : labels.length > 1 && fillsGap(row, tiers);
}

/** The rows that make up one header with the row at `index`: groups above it, sub-headers and units below. */
export function headerAround(rows: Row[], index: number): Row[] {
  const tiers = rows.slice(index, index + 1);
  for (const row of rows.slice(Math.max(0, index - MOST_TIERS), index).reverse()) {
    if (!isTierAbove(row, tiers)) break;
    tiers.unshift(row);
  }
  for (const row of rows.slice(index + 1, index + 1 + MOST_TIERS)) {
    if (!isTierBelow(row, tiers)) break;
    tiers.push(row);
  }
  return tiers;
}

/** Plain labels count twice. A title such as "Alle Maße in mm" names sizes too, but stands alone. */
function wordScoreOf(row: Row): number {
  if (row.cells.filter(Boolean).length < 2 || (holdsSizes(row) && !namesSizes(row))) return 0;
  return scoreOf(row.cells) + scoreOf(row.cells.filter(isLabel));
}

/** The header's rows. Where no word is known, it is the fullest row above the first sizes. */
export function findHeader(rows: Row[]): Row[] {
  const head = rows.slice(0, HEAD_ROWS);
  const named = best(head, wordScoreOf);
  if (named && wordScoreOf(named) >= REQUIRED_WEIGHT) return headerAround(rows, rows.indexOf(named));
  const aboveSizes = head.slice(0, Math.max(0, head.findIndex(holdsSizes)));
  const fullest = best(aboveSizes, ({ cells }) => cells.filter(Boolean).length);
  return fullest ? headerAround(rows, rows.indexOf(fullest)) : [];
}

/** How much of a door list the rows' header names. */
export function listScoreOf(rows: Row[]): number {
  return scoreOf(headersOf(findHeader(rows)));
}

/** The header names a door number, a width and a height. */
export function isDoorList(rows: Row[]): boolean {
  return listScoreOf(rows) >= REQUIRED.length * REQUIRED_WEIGHT;
}

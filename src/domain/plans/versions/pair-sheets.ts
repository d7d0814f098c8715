import { distance, isOnPage, pointFromSpot, spotFromPoint, transform, type Matrix } from '../geometry';
import type { Findings } from '../matching/match';
import type { Survey } from '../matching/survey';
import type { Place } from '../place-pin';
import type { PageSize, Plan } from '../plan';
import { align, linksBetween } from './align';

/** What matching made of one PDF. */
export interface Reading {
  plan: Plan;
  surveys: Survey[];
  findings: Findings;
}

/** One page of one plan. */
export interface SheetRef extends PageSize {
  planId: string;
  page: number;
}

export interface SheetPair {
  before: SheetRef;
  after: SheetRef;
  /** Lays the old sheet over the new one: from points on it to points on the new one, both from the top left. */
  alignment: Matrix;
}

/** A door has moved when it is further than this part of the page's width from where it was. */
const MOVED_BEYOND = 0.02;

const FEWEST_LANDMARKS = 2;
const PARTNERS_TRIED = 3;

function sheetsOf(readings: Reading[]) {
  return readings.flatMap(({ plan, surveys }) =>
    surveys.map((survey) => {
      const { page, widthPt, heightPt } = survey;
      return { survey, ref: { planId: plan.id, page, widthPt, heightPt } };
    }),
  );
}

export function scannedSheets(version: Reading[]): SheetRef[] {
  return sheetsOf(version).flatMap(({ survey, ref }) => (survey.hasText ? [] : ref));
}

/**
 * Pairs the sheets that show the same part of the building, in the order of the new ones. A sheet that was split
 * in two is in two pairs. Those that no text connects are paired in turn if equally many are left.
 */
export function pairSheets(oldVersion: Reading[], newVersion: Reading[]): SheetPair[] {
  const [olds, news] = [sheetsOf(oldVersion), sheetsOf(newVersion)];
  const trials = news.flatMap((after) =>
    olds
      .map((before) => ({ before, links: linksBetween(before.survey, after.survey).length }))
      .sort(
        (a, b) =>
          b.links - a.links ||
          Math.abs(a.before.ref.page - after.ref.page) - Math.abs(b.before.ref.page - after.ref.page),
      )
      .slice(0, PARTNERS_TRIED)
      .map(({ before }) => ({ before, after, ...align(before.survey, after.survey) })),
  );

  const single = new Set([...olds, ...news]);
  const supported = trials.filter(({ support }) => support >= FEWEST_LANDMARKS).sort((a, b) => b.support - a.support);
  const take = (fewestSingle: number) =>
    supported.filter(({ before, after }) => {
      if (Number(single.has(before)) + Number(single.has(after)) < fewestSingle) return false;
      single.delete(before);
      single.delete(after);
      return true;
    });
  const pairs = [...take(2), ...take(1)];

  const [oldsLeft, newsLeft] = [olds.filter((sheet) => single.has(sheet)), news.filter((sheet) => single.has(sheet))];
  for (const [index, after] of newsLeft.entries()) {
    const before = oldsLeft.length === newsLeft.length && oldsLeft[index];
    if (before) pairs.push({ before, after, ...align(before.survey, after.survey) });
  }
  return pairs
    .sort((a, b) => news.indexOf(a.after) - news.indexOf(b.after))
    .map(({ before, after, matrix }) => ({ before: before.ref, after: after.ref, alignment: matrix }));
}

export function isOn(sheet: SheetRef, { planId, page }: Pick<Place, 'planId' | 'page'>): boolean {
  return sheet.planId === planId && sheet.page === page;
}

/** Where a place of the old version lies on the new one, if a sheet still shows it. */
export function carryPlace(pairs: SheetPair[], place: Place): Place | undefined {
  for (const { before, after, alignment } of pairs) {
    const point = transform(alignment, pointFromSpot(before, place));
    if (isOn(before, place) && isOnPage(after, point)) return { planId: after.planId, ...spotFromPoint(after, point) };
  }
  return undefined;
}

/** Whether a place of the old version and one of the new are the same place in the building. */
export function isSamePlace(pairs: SheetPair[], old: Place, now: Place): boolean {
  return pairs.some(
    ({ before, after, alignment }) =>
      isOn(before, old) &&
      isOn(after, now) &&
      distance(transform(alignment, pointFromSpot(before, old)), pointFromSpot(after, now)) <=
        MOVED_BEYOND * after.widthPt,
  );
}

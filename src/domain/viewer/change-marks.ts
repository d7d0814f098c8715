import { pointFromSpot, spotFromPoint, transform } from '../plans/geometry';
import type { DoorChange } from '../plans/versions/compare';
import { carryPlace, isOn, type SheetPair } from '../plans/versions/pair-sheets';
import type { PagePoint } from './camera';

/** Where a changed door was and where it is, both on the pair's new sheet. Either can be on other sheets, or nowhere. */
export function pointsOfChange(pair: SheetPair, { before, after }: DoorChange): Record<'was' | 'is', PagePoint | null> {
  const old = before && isOn(pair.before, before) ? pointFromSpot(pair.before, before) : null;
  return {
    was: old && spotFromPoint(pair.after, transform(pair.alignment, old)),
    is: after && isOn(pair.after, after) ? after : null,
  };
}

/** The pair of sheets that shows a change. Of a sheet that was split, it is the part where the door was. */
export function pairShowing(pairs: SheetPair[], { before, after }: DoorChange): SheetPair | undefined {
  const now = after ?? (before && carryPlace(pairs, before));
  const hasOld = (pair: SheetPair) => before && isOn(pair.before, before);
  const withNew = pairs.filter((pair) => now && isOn(pair.after, now));
  return withNew.find(hasOld) ?? withNew[0] ?? pairs.find(hasOld);
}

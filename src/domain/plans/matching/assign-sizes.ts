import { MM_PER_UNIT, type Size } from '../../sizes/millimetres';
import { seenFrom } from '../geometry';
import { indexFrames } from '../grid';
import type { StatedSize } from './stated-sizes';
import type { Sighting, Survey } from './survey';

const MM_PER_POINT = MM_PER_UNIT.in / 72;

// On site. A dimension chain runs clear of the door's swing, and the tag can be on the wall's other side.
const FURTHEST_ON_AXIS_MM = 2400;
const FURTHEST_BESIDE_JAMB_MM = 400;

/** Some programs write the size along the axis instead of across it, inside the swing. */
const WITHIN_SWING_MM = 1200;

/** A size stands on its door's axis, so a step along the wall tells far more than a step away from it. */
const ALONG_WEIGHT = 3;

/** How poorly a size fits a tag, in millimetres on site; Infinity if it is not that door's. */
function misfit(stated: StatedSize, tag: Sighting, mmPerPt: number): number {
  const { x, y } = seenFrom(stated, tag);
  const [alongMm, awayMm] = [Math.abs(x) * mmPerPt, Math.abs(y) * mmPerPt];
  const besideMm = Math.max(0, alongMm - stated.size.widthMm / 2);
  const isOnAxis =
    (besideMm < FURTHEST_BESIDE_JAMB_MM && awayMm < FURTHEST_ON_AXIS_MM) ||
    Math.hypot(alongMm, awayMm) < WITHIN_SWING_MM;
  const isAtTag = Math.abs(y) < 3 * tag.sizePt && Math.abs(x) < (stated.lengthPt + tag.lengthPt) / 2 + 2 * tag.sizePt;
  if (isAtTag) return Math.hypot(alongMm, awayMm);
  return isOnAxis ? Math.hypot(alongMm, awayMm) + ALONG_WEIGHT * besideMm : Infinity;
}

/** Gives each size to at most one of a page's tags, the best fits first. */
export function assignSizes({ sizes, scale }: Survey, tags: Sighting[]): Map<Sighting, Size> {
  const mmPerPt = scale * MM_PER_POINT;
  const near = indexFrames(tags);
  const pairs = sizes
    .flatMap((stated) =>
      near(stated, FURTHEST_ON_AXIS_MM / mmPerPt + stated.lengthPt).map((tag) => ({
        stated,
        tag,
        misfitMm: misfit(stated, tag, mmPerPt),
      })),
    )
    .filter(({ misfitMm }) => misfitMm < Infinity)
    .sort((a, b) => a.misfitMm - b.misfitMm);

  const assigned = new Map<Sighting, Size>();
  const taken = new Set<StatedSize>();
  for (const { stated, tag } of pairs) {
    if (assigned.has(tag) || taken.has(stated)) continue;
    assigned.set(tag, stated.size);
    taken.add(stated);
  }
  return assigned;
}

import { nominalOf, type Door } from '../doors/door';
import { editNominal } from '../doors/edit-nominal';
import { put, type Edit } from '../merge/edit';
import { activeDoors } from '../order/doors';
import type { OrderState } from '../order/state';
import { listedFromOpening, openingFromListed, type SizeBasis } from '../sizes/basis';
import type { Size } from '../sizes/millimetres';
import { currentPlacements, type Placement } from './placements';

export const SIZE_RESULTS = ['same', 'otherBasis', 'differs', 'notStated'] as const;
export type SizeResult = (typeof SIZE_RESULTS)[number];

const DIN_BASES = (['modular', 'wallOpening', 'rebatedLeaf', 'flushLeaf'] as const).map((kind) => ({ kind }));
const MODULE_MM = 125;

/** The wall opening is 5 mm higher than the modular size, but plans often add 10, as they do to the width. */
const PLANS_ADD_MM = 5;

const isSame = (a: Size, b: Size) => a.widthMm === b.widthMm && a.heightMm === b.heightMm;
const lowered = ({ widthMm, heightMm }: Size): Size => ({ widthMm, heightMm: heightMm - PLANS_ADD_MM });

/** The wall openings that a size of unknown basis can stand for. */
const possibleOpenings = (size: Size) => [lowered(size), ...DIN_BASES.map((basis) => openingFromListed(size, basis))];

export function compareSizes(listed: Size, stated: Size | undefined, basis: SizeBasis): SizeResult {
  if (!stated) return 'notStated';
  if (isSame(listed, stated)) return 'same';
  const opening = openingFromListed(listed, basis);
  const needed =
    basis.kind === 'asListed'
      ? possibleOpenings(listed)
      : basis.kind === 'wallOpening'
        ? [opening, lowered(opening)]
        : [opening];
  return possibleOpenings(stated).some((a) => needed.some((b) => isSame(a, b))) ? 'otherBasis' : 'differs';
}

/** A plan states wall openings. This gives the same door on the order's basis. */
export function listedFromPlan(stated: Size, basis: SizeBasis): Size {
  const isFromModule =
    ['modular', 'rebatedLeaf', 'flushLeaf'].includes(basis.kind) && stated.heightMm % MODULE_MM === 2 * PLANS_ADD_MM;
  return listedFromOpening(isFromModule ? lowered(stated) : stated, basis);
}

/** As a part of the page. A pin that was only nudged off its tag is still at that door. */
const NUDGE = 0.02;

function statedSizeAt({ hit, pin }: Placement): Size | undefined {
  return (
    hit.size ??
    pin.match?.hits.find(({ page, x, y }) => page === hit.page && Math.hypot(x - hit.x, y - hit.y) < NUDGE)?.size
  );
}

export interface SizeCheck {
  door: Door;
  placement: Placement;
  stated?: Size;
  result: SizeResult;
  /** The user has seen this size and kept the list's. */
  kept: boolean;
}

/** List against plan, for a door that has a pin. */
export function checkSize(state: OrderState, door: Door): SizeCheck | undefined {
  const placement = currentPlacements(state).get(door.id);
  if (!placement) return undefined;
  const stated = statedSizeAt(placement);
  const { dismissedSize } = placement.pin;
  const kept = Boolean(stated && dismissedSize && isSame(stated, dismissedSize));
  return { door, placement, stated, kept, result: compareSizes(nominalOf(door), stated, state.order.sizeBasis) };
}

export function checkSizes(state: OrderState): SizeCheck[] {
  return activeDoors(state).flatMap((door) => checkSize(state, door) ?? []);
}

export type Difference = SizeCheck & { stated: Size };

export function isDifference(check: SizeCheck | undefined): check is Difference {
  return check?.result === 'differs';
}

export function takePlanSize({ doors, order }: OrderState, { door, stated }: Difference): Edit[] {
  return editNominal(doors.get(door.id) ?? door, listedFromPlan(stated, order.sizeBasis));
}

export function keepListSize({ placement, stated }: Difference): Edit[] {
  return [put('pin', placement.pin.id, { dismissedSize: stated })];
}

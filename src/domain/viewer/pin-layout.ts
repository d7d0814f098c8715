import type { Box, ScreenPoint } from './camera';

/** A pin without a label is a dot of this size on its spot. */
export const DOT_DP = 14;

/** A leader of this length lifts a label clear of its tag, also of one that stands upright. */
const TAG_REACH_PT = 16;
const LONGEST_LEADER_DP = 96;
const GAP_DP = 2;
const CELL_DP = 64;

/** In a crowd, the few labels that fit would hide the plan and seem to name every dot beside them. */
const CROWD_FROM = 50;
const LEAST_LABELLED = 0.4;

/** Half of a touch target. */
const REACH_DP = 24;
const CLEAR_LEAD_DP = 8;

export interface Unlaid extends ScreenPoint {
  labelSize: Pick<Box, 'width' | 'height'>;
  /** It gets its label whatever that covers. */
  selected: boolean;
}

/** Where a pin's label is. Null if there is no room for one. */
export type Side = 'above' | 'below' | null;

export function leaderDp(dpPerPt: number): number {
  return Math.round(Math.min(LONGEST_LEADER_DP, Math.max(DOT_DP / 2 + GAP_DP + 1, TAG_REACH_PT * dpPerPt)));
}

export function labelBox({ left, top, labelSize }: Omit<Unlaid, 'selected'>, side: Side, leader: number): Box {
  if (!side) return { left: left - DOT_DP / 2, top: top - DOT_DP / 2, width: DOT_DP, height: DOT_DP };
  const { width, height } = labelSize;
  return { left: left - width / 2, top: side === 'above' ? top - leader - height : top + leader, width, height };
}

export function touches(a: Box, b: Box): boolean {
  return (
    a.left < b.left + b.width + GAP_DP &&
    b.left < a.left + a.width + GAP_DP &&
    a.top < b.top + b.height + GAP_DP &&
    b.top < a.top + a.height + GAP_DP
  );
}

/** Boxes filed by the cells that they reach, so that finding room takes as long among 1,000 pins as among 10. */
function createOccupancy() {
  const cells = new Map<number, Box[]>();
  const cellOf = (dp: number) => Math.floor(dp / CELL_DP);
  function cellsUnder({ left, top, width, height }: Box): Box[][] {
    const under: Box[][] = [];
    for (let column = cellOf(left); column <= cellOf(left + width + GAP_DP); column++)
      for (let row = cellOf(top); row <= cellOf(top + height + GAP_DP); row++) {
        const key = column * 0x10000 + row;
        const cell = cells.get(key) ?? [];
        cells.set(key, cell);
        under.push(cell);
      }
    return under;
  }
  return {
    take: (box: Box) => cellsUnder(box).forEach((cell) => cell.push(box)),
    isFree: (box: Box) => !cellsUnder(box).some((cell) => cell.some((taken) => touches(taken, box))),
  };
}

/** Each pin's side. A label covers neither another label nor another door's spot. */
export function labelSides(pins: readonly Unlaid[], leader: number): Side[] {
  const { take, isFree } = createOccupancy();
  for (const pin of pins) {
    take(labelBox(pin, null, leader));
    if (pin.selected) take(labelBox(pin, 'above', leader));
  }
  const sides = pins.map((pin): Side => {
    if (pin.selected) return 'above';
    const side = (['above', 'below'] as const).find((tried) => isFree(labelBox(pin, tried, leader))) ?? null;
    if (side) take(labelBox(pin, side, leader));
    return side;
  });
  const isCrowd = pins.length >= CROWD_FROM && sides.filter(Boolean).length < pins.length * LEAST_LABELLED;
  return isCrowd ? pins.map((pin) => (pin.selected ? 'above' : null)) : sides;
}

/** The pin that a tap beside it means. Between two that are about as near, opening either could be the wrong door. */
export function pinNear<Pin extends ScreenPoint>(pins: readonly Pin[], tap: ScreenPoint): Pin | 'several' | null {
  const [nearest, next] = pins
    .map((pin) => ({ pin, awayDp: Math.hypot(pin.left - tap.left, pin.top - tap.top) }))
    .filter(({ awayDp }) => awayDp <= REACH_DP)
    .sort((a, b) => a.awayDp - b.awayDp);
  if (!nearest) return null;
  return next && next.awayDp - nearest.awayDp < CLEAR_LEAD_DP ? 'several' : nearest.pin;
}

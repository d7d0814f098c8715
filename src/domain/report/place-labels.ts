import type { Point } from '../plans/geometry';

export interface Extent {
  width: number;
  height: number;
}

/** From its top left corner. */
export type Box = Point & Extent;

/** A label of this size for the pin at this place. */
export interface Wanted extends Extent {
  pin: Point;
}

// Lengths are those of a label whose text is 7 high.
const GAP = 1.5;
const PIN_CLEARANCE = 3;
const FIRST_RING = 7;
const RING_STEP = 6;
const CELL = 48;

export function overlap(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

const grown = ({ x, y, width, height }: Box, by: number): Box => ({
  x: x - by,
  y: y - by,
  width: width + 2 * by,
  height: height + 2 * by,
});

/** What is covered so far, filed by grid cell so that a question costs the same on a full sheet. */
function createCover() {
  const cells = new Map<number, Box[]>();
  function keysOf({ x, y, width, height }: Box): number[] {
    const keys = [];
    for (let row = Math.floor(y / CELL); row * CELL <= y + height; row++)
      for (let column = Math.floor(x / CELL); column * CELL <= x + width; column++) keys.push(row * 4096 + column);
    return keys;
  }
  return {
    add: (box: Box) => keysOf(box).forEach((key) => cells.get(key)?.push(box) ?? cells.set(key, [box])),
    touches: (box: Box) => keysOf(box).some((key) => cells.get(key)?.some((other) => overlap(box, other))),
  };
}

/** Places around the pin, nearest first. Above and below come first, which leaves the plan's own tag readable. */
function* placesAround({ pin, width, height }: Wanted, reach: number): Generator<Box> {
  for (let radius = FIRST_RING; radius < reach; radius += Math.max(RING_STEP, radius / 12)) {
    const steps = Math.min(12, Math.ceil(radius / RING_STEP));
    for (let step = 0; step <= steps; step++) {
      const [across, along] = [Math.sin((step / steps) * (Math.PI / 2)), Math.cos((step / steps) * (Math.PI / 2))];
      const toEdge = 0.5 / Math.max(across, along);
      const [dx, dy] = [across * (radius + width * toEdge), along * (radius + height * toEdge)];
      for (const x of [dx, -dx])
        for (const y of [-dy, dy]) yield { x: pin.x + x - width / 2, y: pin.y + y - height / 2, width, height };
    }
  }
}

/** Gives each label a box on the sheet that covers no other label and no pin, or null if the sheet is too small. */
export function placeLabels<Label extends Wanted>(labels: Label[], sheet: Extent): (Label & Box)[] | null {
  const cover = createCover();
  for (const { pin } of labels) cover.add(grown({ ...pin, width: 0, height: 0 }, PIN_CLEARANCE));
  const isOnSheet = ({ x, y, width, height }: Box) =>
    x >= GAP && y >= GAP && x + width + GAP <= sheet.width && y + height + GAP <= sheet.height;

  function freePlace(label: Label): Box | null {
    for (const box of placesAround(label, Math.hypot(sheet.width, sheet.height)))
      if (isOnSheet(box) && !cover.touches(box)) return box;
    return null;
  }

  const placed = [];
  for (const label of labels) {
    const box = freePlace(label);
    if (!box) return null;
    cover.add(grown(box, GAP));
    placed.push({ ...label, ...box });
  }
  return placed;
}

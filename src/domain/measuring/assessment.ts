import { nominalOf, type Door, type DoorFields } from '../doors/door';
import { memoize } from '../memoize';
import type { Order } from '../order/order';
import { openingFromListed, smallestOpening } from '../sizes/basis';
import { deviationLevel, worstLevel, type Level } from './deviation';
import { dimensionOf, DIMENSIONS, POINTS, type Dimension, type Measurement, type Point } from './measurement';

export type DoorStatus = 'unmeasured' | Level;

export interface Finding {
  governing: Measurement;
  /** Measured minus expected, or null where the list expects nothing. */
  deviationMm: number | null;
  /** Below the modular size the frame does not go in, whatever the thresholds allow. */
  belowModular: boolean;
  level: Level;
}

export interface Assessment {
  findings: Partial<Record<Dimension, Finding>>;
  status: DoorStatus;
  /** It has a width and a height. */
  measured: boolean;
  /** It has a value, but not yet both width and height. */
  incomplete: boolean;
  /** The reason for which exactly these deviations were accepted. */
  acceptedReason: string | null;
}

/** The narrowest and lowest point decide what fits; the thickest decides the frame. */
export function governingMeasurement(door: DoorFields, dimension: Dimension): Measurement | undefined {
  const direction = dimension === 'wall' ? -1 : 1;
  let governing: Measurement | undefined;
  for (const point of POINTS[dimension]) {
    const taken = door[point];
    if (taken && (!governing || direction * (taken.valueMm - governing.valueMm) < 0)) governing = taken;
  }
  return governing;
}

export function isMeasured(door: DoorFields): boolean {
  return POINTS.width.some((point) => door[point]) && POINTS.height.some((point) => door[point]);
}

/** What the technician should find, on the order's size basis. */
export function expectedMm(door: Door, order: Order, dimension: Dimension): number | null {
  const nominal = nominalOf(door);
  return dimension === 'wall' ? nominal.wallMm : openingFromListed(nominal, order.sizeBasis)[`${dimension}Mm`];
}

function findingOf(door: Door, order: Order, dimension: Dimension, governing?: Measurement): Finding | undefined {
  if (!governing) return undefined;
  const wantedMm = expectedMm(door, order, dimension);
  const deviationMm = wantedMm === null ? null : governing.valueMm - wantedMm;
  const modular = smallestOpening(nominalOf(door), order.sizeBasis);
  const belowModular = dimension !== 'wall' && modular !== null && governing.valueMm < modular[`${dimension}Mm`];
  const level = belowModular ? 'error' : deviationLevel(deviationMm ?? 0, order.thresholds);
  return { governing, deviationMm, belowModular, level };
}

/** One point's own level. A stray shot is an error even where another point governs. */
export function levelAt(door: Door, order: Order, point: Point): Level {
  return findingOf(door, order, dimensionOf(point), door[point])?.level ?? 'ok';
}

export function deviationsOf(findings: Assessment['findings']): (number | null)[] {
  return DIMENSIONS.map((dimension) => findings[dimension]?.deviationMm ?? null);
}

export const assess = memoize((door: Door, order: Order): Assessment => {
  const [width, height, wall] = DIMENSIONS.map((dimension) =>
    findingOf(door, order, dimension, governingMeasurement(door, dimension)),
  );
  const status = worstLevel([width?.level, height?.level, wall?.level]) ?? 'unmeasured';
  const measured = isMeasured(door);
  const acceptanceHolds =
    deviates(status) &&
    [width, height, wall].every(
      (finding, index) =>
        !finding || finding.level === 'ok' || finding.deviationMm === door.accepted?.deviationsMm[index],
    );
  return {
    findings: { width, height, wall },
    status,
    measured,
    incomplete: !measured && status !== 'unmeasured',
    acceptedReason: acceptanceHolds ? (door.accepted?.reason ?? null) : null,
  };
});

function deviates(status: DoorStatus): boolean {
  return status === 'warning' || status === 'error';
}

export function hasOpenDeviation({ status, acceptedReason }: Assessment): boolean {
  return deviates(status) && acceptedReason === null;
}

/** Nothing is left to do at this door. */
export function isFinished(door: Door, order: Order): boolean {
  const assessment = assess(door, order);
  return assessment.measured && !hasOpenDeviation(assessment) && !door.recheck;
}

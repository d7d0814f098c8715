import type { Door, Nominal } from '../doors/door';
import { editNominal } from '../doors/edit-nominal';
import { put, type Edit } from '../merge/edit';
import type { Order } from '../order/order';
import { openingOffset } from '../sizes/basis';
import { isInRange } from '../sizes/millimetres';
import { assess, deviationsOf, type Finding } from './assessment';
import type { Refusal } from './enter';
import { DIMENSIONS, POINTS, type Dimension, type Point } from './measurement';

/** The dimensions that give a warning or an error. */
export function deviatingFindings(door: Door, order: Order): (Finding & { dimension: Dimension })[] {
  const { findings } = assess(door, order);
  return DIMENSIONS.flatMap((dimension) => {
    const finding = findings[dimension];
    return finding && finding.level !== 'ok' ? { ...finding, dimension } : [];
  });
}

/** A deviation that was accepted is settled, whatever is decided about a later one. */
export function openFindings(door: Door, order: Order): ReturnType<typeof deviatingFindings> {
  return deviatingFindings(door, order).filter(
    ({ dimension, deviationMm }) => deviationMm !== door.accepted?.deviationsMm[DIMENSIONS.indexOf(dimension)],
  );
}

export function pointToMeasureAgain(door: Door, order: Order): Point | null {
  const [first] = openFindings(door, order);
  return (first && POINTS[first.dimension].find((point) => door[point] === first.governing)) ?? null;
}

/** The deviating measurements as the order would list them: a measured opening is converted to its size basis. */
export function sizesToTake(door: Door, order: Order): Partial<Pick<Nominal, `${Dimension}Mm`>> {
  const offsets = { ...openingOffset(order.sizeBasis), wallMm: 0 };
  return Object.fromEntries(
    openFindings(door, order).map(({ dimension, governing }) => [
      `${dimension}Mm`,
      governing.valueMm - offsets[`${dimension}Mm`],
    ]),
  );
}

export function takeMeasuredSize(door: Door, order: Order): Edit[] | Refusal {
  const sizes = sizesToTake(door, order);
  return Object.values(sizes).every((valueMm) => isInRange(valueMm ?? 0))
    ? editNominal(door, sizes)
    : 'resultOutOfRange';
}

export function acceptDeviation(door: Door, order: Order, reason: string): Edit[] {
  return [put('door', door.id, { accepted: { reason, deviationsMm: deviationsOf(assess(door, order).findings) } })];
}

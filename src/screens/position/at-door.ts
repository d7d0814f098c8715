import type { TFunction } from 'i18next';
import type { Door } from '../../domain/doors/door';
import type { Target } from '../../domain/measuring/enter';
import { dimensionOf, type Measurement, type Method } from '../../domain/measuring/measurement';
import { pointsOf } from '../../domain/measuring/method';
import type { OrderState } from '../../domain/order/state';
import type { Wording } from '../../i18n/wording';
import type { Visit } from '../../measuring/visit';

/** What each part of the Position screen is handed. */
export interface AtDoor {
  state: OrderState;
  door: Door;
  visit: Visit;
}

/** "Width", or "Width top" where there are several. */
export function targetName(t: TFunction, door: Door, method: Method | undefined, target: Target): string {
  if (target === 'downward') return t('position.downward');
  const dimension = dimensionOf(target);
  const name = t(`door.dimension.${dimension}`);
  const alone = target.endsWith('.1') && (!method || pointsOf(door, method, dimension).length === 1);
  return alone ? name : `${name} ${t(`door.point.${target}`)}`;
}

/** "2180 − 80 = 2100" */
export function sum({ figure }: Wording, readingMm: number, offsetMm: number): string {
  return `${figure(readingMm)} ${offsetMm > 0 ? '+' : '−'} ${figure(Math.abs(offsetMm))} = ${figure(readingMm + offsetMm)}`;
}

/** "laser", or "from T-02, Width" */
export function provenance({ t }: Wording, { source, origin }: Measurement): string {
  if (!origin) return t(`door.source.${source}`);
  return t('position.from', { number: origin.doorNumber, dimension: t(`door.dimension.${origin.dimension}`) });
}

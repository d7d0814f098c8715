import type { TFunction } from 'i18next';
import type { Door } from '../../domain/doors/door';
import type { Target } from '../../domain/measuring/enter';
import { dimensionOf, type Method } from '../../domain/measuring/measurement';
import { pointsOf } from '../../domain/measuring/method';
import type { OrderState } from '../../domain/order/state';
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

import type { Door } from '../../domain/doors/door';
import type { OrderState } from '../../domain/order/state';

/** What the plan has to say at a door: a size that differs, a pin that is not confirmed. */
export function DoorPlanNotices(_props: { state: OrderState; door: Door }) {
  return null;
}

import type { OrderState } from '../../domain/order/state';

/** The order's Route view. */
export function RouteView(_props: { state: OrderState }) {
  return null;
}

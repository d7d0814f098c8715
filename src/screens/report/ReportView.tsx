import type { OrderState } from '../../domain/order/state';

/** The order's Report view. */
export function ReportView(_props: { state: OrderState }) {
  return null;
}

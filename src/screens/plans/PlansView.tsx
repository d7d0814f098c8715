import type { OrderState } from '../../domain/order/state';
import type { LocalFile } from '../../ports';

/** The order's Plans view. A dropped PDF is imported as if it had been picked. */
export function PlansView(_props: { state: OrderState; dropped: LocalFile | null; onDropTaken: () => void }) {
  return null;
}

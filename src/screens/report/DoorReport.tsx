import type { Door } from '../../domain/doors/door';
import type { OrderState } from '../../domain/order/state';

/** A door's report toggle, issue flag and text. */
export function DoorReport(_props: { state: OrderState; door: Door }) {
  return null;
}

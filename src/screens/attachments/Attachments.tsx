import type { OrderState } from '../../domain/order/state';

/** The notes and photos of a door or, for null, of the order. */
export function Attachments(_props: { state: OrderState; doorId: string | null }) {
  return null;
}

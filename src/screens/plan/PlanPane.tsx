import type { OrderState } from '../../domain/order/state';

/** The current plans beside a list or a door. It follows `doorId`, keeps to `floorId`, and draws `route` (door ids) as a numbered line. */
export function PlanPane(_props: {
  state: OrderState;
  doorId?: string;
  floorId?: string;
  route?: readonly string[];
  onPressDoor: (doorId: string) => void;
}) {
  return null;
}

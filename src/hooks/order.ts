import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { orderQuery } from '../data/order-state';
import { editOrder } from '../data/write-order';
import type { Edit } from '../domain/merge/edit';
import type { OrderState } from '../domain/order/state';
import { useAction } from '../ui/use-action';
import { useServices } from './services';

/** The order as it is now, once loaded. A screen that another covers catches up when it is shown again. */
export function useOrder(orderId: string): OrderState | undefined {
  const { store } = useServices();
  return useQuery({ ...orderQuery(store, orderId), subscribed: useIsFocused(), throwOnError: true }).data;
}

/** Saves edits from an event handler, and shows a failure. To wait for the save, call `editOrder`. */
export function useEdit(orderId: string): (decide: (state: OrderState) => Edit[]) => void {
  const { store } = useServices();
  return useAction((decide) => editOrder(store, orderId, decide));
}

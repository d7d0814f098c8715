import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { OrderState } from '../../domain/order/state';

export const ORDER_VIEWS = ['doors', 'plans', 'route', 'report'] as const;
export type OrderView = (typeof ORDER_VIEWS)[number];

export const EXPORT_OUTPUTS = ['doorList', 'plan', 'report'] as const;

export type TabParams = Record<'Orders' | 'Devices' | 'Settings', undefined>;

/** The screens of one order, and what each needs besides the order's id. */
interface OrderRoutes {
  Order: { view?: OrderView };
  ImportList: { uri: string; name: string; size: number };
  Position: { doorId: string };
  /** With a door, it shows that door's pin or lets the user place it. */
  Plan: { planId?: string; page?: number; doorId?: string };
  Review: object;
  SizeCheck: object;
  Compare: { floorId: string };
  Photo: { attachmentId: string };
  Export: { output?: (typeof EXPORT_OUTPUTS)[number] };
  HandOver: object;
  Conflicts: object;
}
export type OrderRoute = keyof OrderRoutes;

export type StackParams = { [Route in OrderRoute]: OrderRoutes[Route] & { orderId: string } } & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** A stored PDF in the platform's viewer, with a button to share it. */
  Pdf: { folder: string; name: string; title: string };
  /** With a file, it opens that order file at once. */
  Receive: { uri: string; name: string; size: number } | undefined;
  /** The Devices tab's content, to pair a meter without leaving the door. */
  Meter: undefined;
};

export type ScreenProps<Route extends keyof StackParams> = NativeStackScreenProps<StackParams, Route>;
export type OrderScreenProps<Route extends OrderRoute> = ScreenProps<Route> & { state: OrderState };

export function useStack(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

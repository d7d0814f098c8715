import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrder } from '../../hooks/order';
import { Loading } from '../../ui/EmptyState';
import { usePalette, useScheme } from '../../ui/theme';
import { DialogHost } from '../../ui/UiProvider';
import { CompareScreen } from '../compare/CompareScreen';
import { ConflictsScreen } from '../conflicts/ConflictsScreen';
import { DevicesScreen } from '../devices/DevicesScreen';
import { ExportScreen } from '../export/ExportScreen';
import { HandOverScreen } from '../hand-over/HandOverScreen';
import { ImportListScreen } from '../import-list/ImportListScreen';
import { OrderScreen } from '../order/OrderScreen';
import { PdfScreen } from '../pdf/PdfScreen';
import { PhotoScreen } from '../photo/PhotoScreen';
import { PlanScreen } from '../plan/PlanScreen';
import { PositionScreen } from '../position/PositionScreen';
import { ReceiveScreen } from '../receive/ReceiveScreen';
import { ReviewScreen } from '../review/ReviewScreen';
import { SizeCheckScreen } from '../size-check/SizeCheckScreen';
import { Contained } from './Failure';
import { LINKS } from './links';
import type { OrderRoute, OrderScreenProps, ScreenProps, StackParams } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

/** An order's screen is handed the order's state, and renders again with each change to it. */
function orderScreen<Route extends OrderRoute>(name: Route, Content: ComponentType<OrderScreenProps<Route>>) {
  function WithOrder(props: ScreenProps<Route>) {
    const state = useOrder((props.route.params as { orderId: string }).orderId);
    return state ? <Content {...props} state={state} /> : <Loading />;
  }
  return <Stack.Screen key={name} name={name} component={WithOrder} />;
}

const ORDER_SCREENS = [
  orderScreen('Order', OrderScreen),
  orderScreen('ImportList', ImportListScreen),
  orderScreen('Position', PositionScreen),
  orderScreen('Plan', PlanScreen),
  orderScreen('Review', ReviewScreen),
  orderScreen('SizeCheck', SizeCheckScreen),
  orderScreen('Compare', CompareScreen),
  orderScreen('Photo', PhotoScreen),
  orderScreen('Export', ExportScreen),
  orderScreen('HandOver', HandOverScreen),
  orderScreen('Conflicts', ConflictsScreen),
];

export function Navigation() {
  const { t } = useTranslation();
  const { paper, ink, line } = usePalette();
  const colors = { ...DefaultTheme.colors, background: paper, card: paper, text: ink, primary: ink, border: line };
  const theme = { ...DefaultTheme, dark: useScheme() === 'dark', colors };
  return (
    <NavigationContainer theme={theme} linking={LINKS} documentTitle={{ formatter: () => t('common.appName') }}>
      <DialogHost>
        <Stack.Navigator
          // On iOS a swipe from anywhere would go back instead of panning the plan.
          screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
          screenLayout={({ children }) => <Contained>{children}</Contained>}
        >
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Receive" component={ReceiveScreen} />
          <Stack.Screen name="Pdf" component={PdfScreen} />
          <Stack.Screen name="Meter" component={DevicesScreen} />
          {ORDER_SCREENS}
        </Stack.Navigator>
      </DialogHost>
    </NavigationContainer>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../../ui/Icon';
import { fonts, usePalette } from '../../ui/theme';
import { DevicesScreen } from '../devices/DevicesScreen';
import { OrdersScreen } from '../orders/OrdersScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { Contained } from './Failure';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 60;
const ICONS: Record<keyof TabParams, IconName> = { Orders: 'door', Devices: 'bluetooth', Settings: 'tune' };

export function Tabs() {
  const { t } = useTranslation();
  const { ink, muted, shade } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <Contained>{children}</Contained>}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarIcon: ({ focused }) => <Icon name={ICONS[route.name]} size={24} colour={focused ? 'ink' : 'muted'} />,
        tabBarActiveTintColor: ink,
        tabBarInactiveTintColor: muted,
        tabBarActiveBackgroundColor: shade,
        tabBarLabelStyle: { fontFamily: fonts.strong, fontWeight: 'normal', fontSize: 13, lineHeight: 18 },
        tabBarStyle: { height: BAR_HEIGHT + bottom, borderTopWidth: 1, borderColor: ink, elevation: 0 },
      })}
    >
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Devices" component={DevicesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

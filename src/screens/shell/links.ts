import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackParams } from './routes';

/** Addresses for the browser, so that its Back and Reload work. Nothing outside opens a device's screens. */
export const LINKS: LinkingOptions<StackParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Orders: '', Devices: 'devices', Settings: 'settings' } },
      Order: 'orders/:orderId',
      ImportList: { path: 'orders/:orderId/import', parse: { uri: pickedOnly, size: Number } },
      Position: 'orders/:orderId/door',
      Plan: { path: 'orders/:orderId/plan', parse: { page: Number } },
      Review: 'orders/:orderId/review',
      SizeCheck: 'orders/:orderId/sizes',
      Compare: 'orders/:orderId/compare',
      Photo: 'orders/:orderId/photo',
      Export: 'orders/:orderId/export',
      HandOver: 'orders/:orderId/hand-over',
      Conflicts: 'orders/:orderId/conflicts',
      Pdf: 'pdf',
      Receive: { path: 'receive', parse: { uri: pickedOnly, size: Number } },
      Meter: 'meter',
    },
  },
};

/** A link must not make the app read anything but a file that the user picked. */
function pickedOnly(uri: string): string {
  return uri.startsWith('blob:') ? uri : 'blob:';
}

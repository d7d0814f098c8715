import { Linking, PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleManager, ScanMode } from 'react-native-ble-plx';
import type { Meter } from '../../src/meter/meter';
import { createMeterDriver } from '../meters/driver';
import { createDeviceRadio } from './radio';

const ANDROID_12 = 31;

/** iOS asks by itself. Before Android 12, a scan counted as finding one's location. */
function neededPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= ANDROID_12
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export function createDeviceMeter(): Meter {
  const needed = neededPermissions();
  const radio = createDeviceRadio(
    { BleManager, ScanMode },
    {
      isGranted: async () => (await Promise.all(needed.map((name) => PermissionsAndroid.check(name)))).every(Boolean),
      ask: async () => needed.length > 0 && PermissionsAndroid.requestMultiple(needed),
      openSettings: () => Linking.openSettings(),
    },
  );
  return createMeterDriver(radio);
}

import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { EXPO_ENV } from '../scripts/expo';

let config;
beforeAll(() => {
  const args = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
  config = JSON.parse(execFileSync(process.execPath, args, { env: { ...process.env, ...EXPO_ENV } }));
});

/** What the installed libraries' own manifests add to a release build. */
function librariesPermissions() {
  return Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, name]) => ({ 'android:name': name }));
}

test('Android asks only for the permissions that the app uses', () => {
  const { manifest } = config._internal.modResults.android.manifest;
  const own = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']].map(({ $ }) => $);
  // As in Android's manifest merger, the app's own entry wins.
  const merged = new Map([...librariesPermissions(), ...own].map((entry) => [entry['android:name'], entry]));
  const asked = [...merged]
    .filter(([, entry]) => entry['tools:node'] !== 'remove')
    .map(([name, entry]) => [name.replace('android.permission.', ''), entry['android:maxSdkVersion'] ?? 'always']);

  expect(Object.fromEntries(asked)).toEqual({
    INTERNET: 'always',
    VIBRATE: 'always',
    CAMERA: 'always',
    BLUETOOTH_SCAN: 'always',
    BLUETOOTH_CONNECT: 'always',
    BLUETOOTH: '30',
    BLUETOOTH_ADMIN: '30',
    ACCESS_COARSE_LOCATION: '30',
    ACCESS_FINE_LOCATION: '30',
    WRITE_EXTERNAL_STORAGE: '28',
  });
  expect(merged.get('android.permission.BLUETOOTH_SCAN')['android:usesPermissionFlags']).toBe('neverForLocation');
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS asks only for what the app uses, and gives its reasons in English and German', () => {
  const { infoPlist, entitlements } = config._internal.modResults.ios;
  const reasons = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  const expected = ['BluetoothAlways', 'Camera', 'LocalNetwork', 'PhotoLibrary'];
  expect(reasons.sort()).toEqual(expected.map((name) => `NS${name}UsageDescription`));
  expect(Object.keys(config.locales.de.ios).sort()).toEqual(reasons);
  expect(infoPlist).toMatchObject(config.locales.en.ios);
  expect([infoPlist.UIBackgroundModes, entitlements]).toEqual([undefined, {}]);
});

const { withAndroidManifest } = require('expo/config-plugins');
const { version } = require('./package.json');

/** What iOS shows when it asks for a permission. */
const REASONS = {
  en: {
    NSBluetoothAlwaysUsageDescription: 'Bluetooth brings the readings from your laser meter into the app.',
    NSCameraUsageDescription: 'The camera takes photos of doors and the site for your report.',
    NSPhotoLibraryUsageDescription: 'Only the photos that you choose are added to the order.',
    NSLocalNetworkUsageDescription: 'Orders are handed over through your own server, which may be on this network.',
  },
  de: {
    NSBluetoothAlwaysUsageDescription: 'Über Bluetooth kommen die Werte Ihres Lasermessgeräts in die App.',
    NSCameraUsageDescription: 'Mit der Kamera fotografieren Sie Türen und Baustelle für Ihren Bericht.',
    NSPhotoLibraryUsageDescription: 'Nur die Fotos, die Sie auswählen, werden dem Auftrag hinzugefügt.',
    NSLocalNetworkUsageDescription:
      'Aufträge werden über Ihren eigenen Server übergeben, der in diesem Netz stehen kann.',
  },
};

/** Expo's template and the libraries declare these, and the app uses none. */
const UNUSED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WAKE_LOCK',
];

/** The last API level that needs each. Up to Android 9, expo-image-picker opens no camera without storage. */
const OLD_PERMISSIONS = { BLUETOOTH: 30, BLUETOOTH_ADMIN: 30, WRITE_EXTERNAL_STORAGE: 28 };

const permission = (name) => `android.permission.${name}`;

const withOldPermissionsLimited = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    for (const [name, level] of Object.entries(OLD_PERMISSIONS)) {
      const others = manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== permission(name));
      const limit = { 'android:maxSdkVersion': String(level), 'tools:replace': 'android:maxSdkVersion' };
      manifest['uses-permission'] = [...others, { $: { 'android:name': permission(name), ...limit } }];
    }
    return mod;
  });

module.exports = {
  name: 'Door Survey',
  slug: 'door-measurement-survey',
  scheme: 'doorsurvey',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  platforms: ['android', 'ios', 'web'],
  locales: { en: { ios: REASONS.en }, de: { ios: REASONS.de } },
  ios: { bundleIdentifier: 'example.doorsurvey', supportsTablet: true, infoPlist: { ...REASONS.en } },
  android: {
    package: 'example.doorsurvey',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#14181D' },
    blockedPermissions: UNUSED_PERMISSIONS.map(permission),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['react-native-ble-plx', { neverForLocation: true }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(REASONS) }],
    withOldPermissionsLimited,
  ],
  extra: { planTextReader: 'pdfium', serverUrl: process.env.HANDOVER_URL },
};

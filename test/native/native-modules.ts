// Libraries whose native half is missing under Node, replaced as their own guides say.
import { jest } from '@jest/globals';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.0.0', extra: { planTextReader: 'pdfium' } } },
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Nothing has a size under Node, and FlashList draws only the rows that fit.
jest
  .requireActual('@react-native/jest-preset/jest/MockNativeMethods')
  .default.measureLayout.mockImplementation((_, done) => done(0, 0, 400, 60));

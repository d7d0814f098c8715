// The Android and iOS screen trees. Everything else is tested by vitest and Playwright.

/** These come ready for Node. */
const READY =
  '@cantoo|@babel|@testing-library|@tanstack|@jest|drizzle-orm|zod|sql.js|react|react-test-renderer|i18next|fflate|pako|html-entities';

/** These hold no Flow types, worklets or native component specs. */
const PLAIN =
  '@react-navigation|@shopify|@exodus|@hookform|react-native-paper|react-hook-form|react-i18next|p-queue|p-retry|birpc';

module.exports = {
  maxWorkers: 2,
  // The app's cache keeps timers that run for half an hour.
  forceExit: true,
  testTimeout: 120_000,
  projects: ['android', 'ios'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    transform: {
      [`/node_modules/(${PLAIN})/.*\\.m?[jt]sx?$`]: '<rootDir>/test/native/esbuild-transform.js',
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    moduleNameMapper: { '\\.wasm$': '<rootDir>/test/native/asset.js' },
    transformIgnorePatterns: [`/node_modules/(${READY})/`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native/native-modules.ts'],
  })),
};

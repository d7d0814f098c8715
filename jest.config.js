// The Android and iOS screen trees. Everything else is tested by vitest and Playwright.

/** These come ready for Node, and are slow to put through Babel. */
const READY = '@cantoo|@embedpdf|@babel|drizzle-orm|zod|sharp|sql.js|react|react-test-renderer|i18next';

module.exports = {
  maxWorkers: 2,
  // The app's cache keeps timers that run for half an hour.
  forceExit: true,
  testTimeout: 120_000,
  projects: ['android', 'ios'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    transform: {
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

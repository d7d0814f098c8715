import { defineConfig } from '@playwright/test';
import { DEV_ROOT, PRODUCT } from './test/browser/addresses';
import { chromiumPath } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PRODUCT,
    locale: 'en-GB',
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    // Packing the bundle, optimising its code and loading the address bar's hidden pages for each fresh
    // profile would cost more than most tests.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    launchOptions: {
      executablePath: chromiumPath(),
      args: [
        '--js-flags=--liftoff-only --no-turbofan --single-threaded-gc',
        '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,PreloadTopChromeWebUI,SpareRendererForSitePerProcess',
      ],
    },
  },
  // Every test runs at tablet size; those tagged @phone run at phone size too.
  projects: [
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 }, hasTouch: true } },
    { name: 'phone', grep: /@phone/, use: { viewport: { width: 360, height: 740 }, hasTouch: true } },
  ],
  webServer: {
    command: 'npx tsx test/browser/serve.ts',
    cwd: __dirname,
    url: DEV_ROOT,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
});

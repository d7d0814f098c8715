import { expect, test } from '@playwright/test';
import { doorListOf, makeBuilding } from '../../dev/sample/building';
import { drawPlan } from '../../dev/sample/drawing';
import { startServer } from '../support/server';
import { exportDoorList, exportPlan } from './steps/exports';
import { importList } from './steps/lists';
import { createOrder, text } from './steps/orders';
import { importPlan } from './steps/plans';
import { measureDoor } from './steps/position';
import { startBrowser } from './steps/profile';

test('the built app installs, does the main job with no network, and asks nobody but its own server', async ({
  playwright,
}, info) => {
  const storeys = makeBuilding({ storeys: 1, doors: 6 });
  const server = await startServer({ entry: 'dist/server.mjs' });
  const origins = new Set();
  const start = async (options) => {
    const browser = await startBrowser(playwright, info, { baseURL: server.url, serviceWorkers: 'allow', ...options });
    browser.context.on('request', (request) => origins.add(new URL(request.url()).origin));
    return browser;
  };

  const first = await start();
  try {
    await first.page.goto('/');
    await first.page.waitForFunction(() => navigator.serviceWorker.controller);
    const devtools = await first.context.newCDPSession(first.page);
    expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
    await devtools.send('Network.clearBrowserCache');
  } finally {
    await first.context.close();
    await server.stop();
  }

  const { page, context } = await start({ offline: true });
  await createOrder(page);
  await importList(page, { name: 'doors.csv', content: doorListOf(storeys) });
  await importPlan(page, { name: 'plan.pdf', content: await drawPlan(storeys) });
  await expect(text(page, '6 of 6 placed').first()).toBeVisible();
  await measureDoor(page, 'T-0.02', { Width: 887, Height: 2013 });
  expect(String((await exportDoorList(page)).bytes)).toMatch(/T-0\.02;.*;887;2013;/);
  expect(String((await exportPlan(page)).bytes)).toContain('/FontFile2');
  const fonts = await page.evaluate(() =>
    Promise.all([...document.fonts].map(async (font) => (await font.load()).family)),
  );
  expect(fonts).toContain('PlexSans');
  expect([...origins]).toEqual([server.url]);
  await context.close();
});

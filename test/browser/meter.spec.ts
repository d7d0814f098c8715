import { expect, test } from '@playwright/test';
import { DEV_ROOT } from './addresses';
import { flipStandIn, openTab, pairMeter, shoot, standIn } from './steps/meter';
import { button, loadSampleOrder, text } from './steps/orders';
import { field, openDoor, typeValue } from './steps/position';

test.use({ baseURL: DEV_ROOT });

const meterBar = (page, words) => page.getByRole('button', { name: words });

test('Acceptance check 8: Laser permission', { tag: '@phone' }, async ({ page }) => {
  await page.goto('/');
  await flipStandIn(page, 'Deny permission');
  await openTab(page, 'Devices');
  await expect(text(page, 'Bluetooth permission denied')).toBeVisible();
  await expect(text(page, 'Allow it in the settings')).toBeVisible();
  await button(page, 'Open settings').click();
  await button(standIn(page), 'Fold').click();

  await openTab(page, 'Orders');
  await button(page, 'Load sample order').click();
  await openDoor(page, 'T-1.01');
  await typeValue(page, 'Width', 887);
  await expect(field(page, 'Width')).toContainText('887');
});

test('a meter that tells no edge is checked, remembered, disconnected and forgotten', async ({ page }) => {
  await page.goto('/devices');
  await expect(page.getByRole('group', { name: 'Supported meters' })).toContainText(
    /GLM 50 C.*GLM 50-27 CG.*DISTO D2.*DISTO D110.*IR40.*M120/,
  );
  await flipStandIn(page, 'Switch Bluetooth off');
  await expect(text(page, 'Bluetooth is off')).toBeVisible();
  await flipStandIn(page, 'Switch Bluetooth off');

  await flipStandIn(page, 'Tell no edge');
  await button(page, 'Search for meters').click();
  await button(page, 'Pair Stand-in laser').click();
  await page.getByRole('checkbox', { name: 'rear edge' }).click();
  await expect(button(page, 'Use this meter')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'single lengths' }).click();
  await button(page, 'Use this meter').click();
  await shoot(page, 2010);
  await expect(text(page, '2010 mm')).toBeVisible();
  await shoot(page, 'area');
  await expect(page.getByRole('alert')).toContainText('no plain length');

  await page.reload();
  await button(page, 'Disconnect').click();
  await expect(text(page, 'Not connected')).toBeVisible();
  await button(page, 'Forget').click();
  await expect(text(page, 'No meter paired')).toBeVisible();
});

test('a meter that drops out while measuring comes back by itself, and after 30 s with one tap', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await pairMeter(page);
  await button(page, 'Load sample order').click();
  await openDoor(page, 'T-1.01');
  const box = await meterBar(page, /^Connected/).boundingBox();

  await flipStandIn(page, 'Out of reach');
  expect(await meterBar(page, 'Meter disconnected Reconnecting…').boundingBox()).toEqual(box);
  await flipStandIn(page, 'Out of reach');
  await expect(meterBar(page, /^Connected/)).toBeVisible();

  await flipStandIn(page, 'Out of reach');
  await page.clock.fastForward(30_000);
  const reconnect = meterBar(page, /^Meter disconnected.*Reconnect$/);
  expect(await reconnect.boundingBox()).toEqual(box);
  await flipStandIn(page, 'Out of reach');
  await reconnect.click();
  await expect(meterBar(page, /^Connected/)).toBeVisible();
  await shoot(page, 887);
  await expect(field(page, 'Width')).toContainText('887');
});

test('a browser without Bluetooth says so, one tap from the door', async ({ page }) => {
  await page.addInitScript(() => delete Navigator.prototype.bluetooth);
  await loadSampleOrder(page);
  await flipStandIn(page, 'Use real Bluetooth');
  await openDoor(page, 'T-1.01');
  await meterBar(page, 'No meter paired').click();
  await expect(text(page, 'This browser has no Bluetooth')).toBeVisible();
});

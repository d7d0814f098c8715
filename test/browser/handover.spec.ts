import { expect, test as base } from '@playwright/test';
import { DEV_ROOT, PRODUCT } from './addresses';
import { expectAccessible } from './steps/access';
import { addPhoto, photoButtons, plainPhoto, reportDoor } from './steps/attachments';
import { exportDoorList } from './steps/exports';
import {
  enterCode,
  handOver,
  openOrderFile,
  openReceived,
  receiveByCode,
  saveOrderFileTo,
  startHandOver,
} from './steps/handover';
import { importList, listOf } from './steps/lists';
import { button, createOrder, dialog, doorRow, loadSampleOrder, openView, text } from './steps/orders';
import { field, measureDoor, openDoor } from './steps/position';
import { drawing, pin } from './steps/viewer';

/** `newTablet` gives a page in a browser profile of its own, on the product's server instance. */
const test = base.extend({
  newTablet: async ({ browser }, provide, testInfo) => {
    testInfo.slow();
    const pages = [];
    await provide(async () => {
      pages.push(await browser.newPage({ baseURL: PRODUCT }));
      return pages.at(-1);
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

const whatCame = (page) => page.getByRole('group', { name: 'What came' });

test.describe(() => {
  test.use({ baseURL: DEV_ROOT });

  test('Acceptance check 11: Handover', { tag: '@phone' }, async ({ page, newTablet }) => {
    await loadSampleOrder(page);
    await measureDoor(page, 'T-0.01', { Width: 1025, Height: 2135 });
    await openDoor(page, 'T-0.01');
    await addPhoto(page, await plainPhoto('teal'));
    await reportDoor(page, 'The lintel is cracked.', { issue: true });
    await button(page, 'Back').click();
    await openView(page, 'Route');
    await button(page, 'Plan route').click();
    await page.getByRole('group', { name: 'Stops' }).getByRole('button', { name: 'T-0.03, ' }).click();
    await expect(button(page, 'Next: T-0.03')).toBeVisible();
    const code = await handOver(page);

    const tablet = await newTablet();
    await enterCode(
      tablet,
      ` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l'),
    );
    await expect(whatCame(tablet)).toContainText(
      /New doors36.*measurements1.*reports1.*Plans2.*Pins36.*Routes1.*Photos1/,
    );
    await expectAccessible(tablet);
    await openReceived(tablet);
    await openDoor(tablet, 'T-0.01');
    await expect(field(tablet, 'Width')).toContainText('1025');
    await expect(field(tablet, 'Height')).toContainText('2135');
    await expect(tablet.getByRole('textbox', { name: 'Report text' })).toHaveValue('The lintel is cracked.');
    await photoButtons(tablet).scrollIntoViewIfNeeded();
    await expect(photoButtons(tablet).locator('img')).toHaveJSProperty('naturalWidth', 800);
    await button(tablet, 'Back').click();
    await openView(tablet, 'Route');
    await expect(button(tablet, 'Next: T-0.03')).toBeVisible();
    await tablet.goto(`${new URL(tablet.url()).pathname}/plan?doorId=list:t-0.01`);
    await expect(pin(tablet, 'T-0.01')).toHaveAccessibleName(/Warning, report with issue/);
    await expect(drawing(tablet)).toBeVisible();
  });
});

test('Acceptance check 12: Offline handover', { tag: '@phone' }, async ({ page, context, newTablet }, testInfo) => {
  await createOrder(page);
  await importList(page, listOf(3));
  await measureDoor(page, 'T-02', { Width: 915 });
  await context.setOffline(true);
  await startHandOver(page);
  await expect(text(page, 'No connection, try again later')).toBeVisible();
  await expect(page.getByRole('status', { name: 'Code' })).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'More for Town hall').click();
  await text(page, 'Delete order').click();
  await expect(dialog(page)).toContainText('It holds work that has not left this device.');
  await button(dialog(page), 'Cancel').click();

  // The way out is the order file.
  await text(page, 'Not handed over').click();
  await saveOrderFileTo(page, testInfo.outputPath('order'));
  await button(page, 'Back').click();
  await expect(text(page, 'In progress')).toBeVisible();
  await expect(text(page, 'Not handed over')).toBeHidden();
  const tablet = await newTablet();
  await openOrderFile(tablet, testInfo.outputPath('order'));
  await expect(doorRow(tablet, 'T-02')).toContainText('15 mm too wide');
});

test('an order goes from the office to two tablets and comes back with one conflict', async ({ page, newTablet }) => {
  await createOrder(page);
  await importList(page, listOf(3));
  const code = await handOver(page);
  const visit = async (ownDoor, widthMm) => {
    const tablet = await newTablet();
    await receiveByCode(tablet, code);
    await measureDoor(tablet, ownDoor, { Width: 915 });
    await measureDoor(tablet, 'T-01', { Width: widthMm, Height: 2100 });
    return handOver(tablet);
  };
  const [first, second] = await Promise.all([visit('T-02', 885), visit('T-03', 930)]);

  await receiveByCode(page, first);
  await enterCode(page, second);
  await expect(text(page, 'Merged with the order on this device')).toBeVisible();
  await openReceived(page);
  for (const number of ['T-02', 'T-03']) await expect(doorRow(page, number)).toContainText('15 mm too wide');
  await expect(doorRow(page, 'T-01')).toContainText('Conflict');
  expect(String((await exportDoorList(page)).bytes).match(/^.*Conflict/gm)).toEqual([expect.stringContaining('T-01')]);

  await text(page, '1 conflict waits for your choice').click();
  await expect(page.getByRole('group', { name: 'T-01, Width' })).toContainText('930 mm');
  await expectAccessible(page);
  await button(page, 'Keep 930 mm (manual)').click();
  await expect(button(page, 'Kept 930 mm (manual)')).toBeVisible();
  await button(page, 'Keep 885 mm (manual)').click();
  await button(page, 'Back to the order').click();
  await expect(doorRow(page, 'T-01')).toContainText('15 mm too narrow');
  await expect(doorRow(page, 'T-01')).not.toContainText('Conflict');
});

test('another server is tested and saved in Settings, and then used', async ({ page }) => {
  await page.goto('/settings');
  const address = page.getByRole('textbox', { name: 'Server address' });
  await address.fill(`${PRODUCT}/elsewhere`);
  await button(page, 'Test connection').click();
  await expect(text(page, 'The server did not answer as a handover server should.')).toBeVisible();
  await address.fill(DEV_ROOT);
  await button(page, 'Test connection').click();
  await expect(text(page, 'The server is ready for handovers')).toBeVisible();
  await button(page, 'Save address').click();
  await expect(text(page, 'Server address saved')).toBeVisible();

  await Promise.all([page.waitForRequest(`${DEV_ROOT}/handover/000000`), enterCode(page, 'oooooo')]);
  await expect(text(page, 'Code not found or expired')).toBeVisible();
  await expectAccessible(page);
});

import { expect, test } from '@playwright/test';
import { DEV_ROOT } from './addresses';
import { addPhoto, photoButtons, plainPhoto } from './steps/attachments';
import { enterCode, handOver, receiveByCode } from './steps/handover';
import { importList, listOf, openList } from './steps/lists';
import { pairMeter, shoot } from './steps/meter';
import { button, createOrder, dialog, loadSampleOrder, pickFile, text } from './steps/orders';
import { field, openDoor, typeValue } from './steps/position';
import { startBrowser } from './steps/profile';

test.use({ baseURL: DEV_ROOT });

const photoWidths = (page) =>
  photoButtons(page)
    .locator('img')
    .evaluateAll((images) => images.map((image) => image.naturalWidth));

test('a browser killed after a reading or during a photo keeps all that it showed', async ({ playwright }, info) => {
  let { page, kill } = await startBrowser(playwright, info, { baseURL: DEV_ROOT });
  await page.goto('/');
  await pairMeter(page);
  await loadSampleOrder(page);
  await openDoor(page, 'T-0.01');
  const door = page.url();
  await addPhoto(page, await plainPhoto('red'));
  await shoot(page, 1012);
  await page.waitForFunction(() => document.querySelector('[aria-label^="Width: 1012"]'));
  await kill();

  ({ page, kill } = await startBrowser(playwright, info));
  await page.goto(door);
  await expect(field(page, 'Width')).toHaveAccessibleName('Width: 1012 mm, laser');
  await page.evaluate(() => {
    // Holds the photo's file open, half written.
    FileSystemWritableFileStream.prototype.close = () => new Promise(() => (window.halfWritten = true));
  });
  await pickFile(page, button(page, 'Choose photo'), { ...(await plainPhoto('blue')), mimeType: 'image/jpeg' });
  await page.waitForFunction(() => window.halfWritten);
  await kill();

  ({ page, kill } = await startBrowser(playwright, info));
  await page.goto(door);
  await expect.poll(() => photoWidths(page)).toEqual([800]);
  await addPhoto(page, await plainPhoto('blue'));
  await expect.poll(() => photoWidths(page)).toEqual([800, 800]);
  await kill();
});

test('a browser killed during an import has none of its doors', async ({ playwright }, info) => {
  let { page, kill } = await startBrowser(playwright, info);
  await createOrder(page);
  await openList(page, listOf(20_000));
  await page.evaluate(() => {
    const post = Worker.prototype.postMessage;
    window.batches = 0;
    Worker.prototype.postMessage = function (message, ...rest) {
      if (message.data?.source?.includes('insert into "entities"')) window.batches++;
      post.call(this, message, ...rest);
    };
  });
  await page.getByRole('button', { name: /^Import .* doors$/ }).click();
  await page.waitForFunction(() => window.batches > 8);
  await kill();

  ({ page, kill } = await startBrowser(playwright, info));
  await page.goto('/');
  await text(page, /^0 doors$/).click();
  await importList(page, listOf(3));
  await button(page, 'Back').click();
  await expect(text(page, /^3 doors$/)).toBeVisible();
  await kill();
});

test('a browser killed during a receive has no half order, and receives it whole afterwards', async ({
  page: office,
  playwright,
}, info) => {
  await loadSampleOrder(office);
  const code = await handOver(office);

  let { page, kill } = await startBrowser(playwright, info);
  await page.goto('/');
  await page.route('**/files/*', () => undefined, { times: 1 });
  await Promise.all([page.waitForResponse('**/files/*'), enterCode(page, code)]);
  await kill();

  ({ page, kill } = await startBrowser(playwright, info));
  await page.goto('/');
  await expect(text(page, 'No orders yet')).toBeVisible();
  await receiveByCode(page, code);
  await openDoor(page, 'T-1.18');
  await expect(page.getByRole('img', { name: 'Drawing of ' })).toBeVisible();
  await kill();
});

test('a full disk is said, shows nothing as saved, and saving goes on when there is room', async ({
  playwright,
}, info) => {
  const { page, context, kill } = await startBrowser(playwright, info);
  await createOrder(page);
  await importList(page, listOf(3));
  await openDoor(page, 'T-01');
  const devtools = await context.newCDPSession(page);
  const setQuota = (quotaSize) =>
    devtools.send('Storage.overrideQuotaForOrigin', { origin: new URL(page.url()).origin, quotaSize });

  await setQuota(1);
  await pickFile(page, button(page, 'Choose photo'), { ...(await plainPhoto('blue')), mimeType: 'image/jpeg' });
  await expect(text(page, 'the storage is full')).toBeVisible();
  await expect(photoButtons(page)).toHaveCount(0);
  await button(page, 'Close message').click();

  await button(page, 'Back').click();
  await openList(page, listOf(5000));
  await button(page, 'Review changes').click();
  await button(page, 'Merge lists').click();
  await expect(text(page, 'the storage is full')).toBeVisible();
  await expect(dialog(page)).toBeHidden();

  await setQuota(undefined);
  await page.goto('/');
  await text(page, /^3 doors$/).click();
  await openDoor(page, 'T-01');
  await typeValue(page, 'Width', 905);
  await expect(field(page, 'Width')).toContainText('905');
  await kill();
});

test('a screen that fails says why, and leaves the others usable', async ({ page }) => {
  await createOrder(page);
  await page.goto(`${page.url()}/door?doorId=gone`);
  await expect(text(page, 'This door is no longer in the order.')).toBeVisible();
  await button(page, 'Back').click();
  await text(page, 'Town hall').click();
  await expect(text(page, 'No doors yet')).toBeVisible();
});

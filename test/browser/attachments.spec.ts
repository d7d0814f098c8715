import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { DEV_ROOT } from './addresses';
import { addNote, addPhoto, photoButtons, plainPhoto, reportDoor } from './steps/attachments';
import { button, createOrder, dialog, doorRow, loadSampleOrder, openView, pickFile, text } from './steps/orders';
import { openDoor } from './steps/position';

test.use({ baseURL: DEV_ROOT });

/** The photos in the browser's file system. */
async function storedPhotos(page, { remove = false } = {}) {
  const photos = await page.evaluate(async (remove) => {
    const found = [];
    for await (const folder of (await (await navigator.storage.getDirectory()).getDirectoryHandle('files')).values())
      for await (const file of folder.values()) {
        if (!/^\w{64}\.jpg$/.test(file.name)) continue;
        found.push([...new Uint8Array(await (await file.getFile()).arrayBuffer())]);
        if (remove) await folder.removeEntry(file.name);
      }
    return found;
  }, remove);
  return photos.map((bytes) => Buffer.from(bytes));
}

/** Whether the picture is red at this share of its width and height. */
async function isRedAt(picture, [x, y]) {
  const { width, height } = await sharp(picture).metadata();
  const spot = { left: Math.floor(x * width), top: Math.floor(y * height), width: 1, height: 1 };
  const [red, green, blue] = await sharp(picture).extract(spot).raw().toBuffer();
  return red > 180 && green < 110 && blue < 110;
}

test('a stored photo is upright, 1600 px, and holds no location or author', async ({ page }) => {
  // As a camera held upright writes it: the picture lies on its side, its red top to the left.
  const top = { create: { width: 600, height: 1800, channels: 3, background: 'red' } };
  const content = await sharp({ create: { width: 2400, height: 1800, channels: 3, background: 'navy' } })
    .composite([{ input: top, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Artist: 'The technician' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100', GPSMapDatum: 'WGS-84' },
    })
    .jpeg()
    .toBuffer();
  expect(await sharp(content).metadata()).toMatchObject({ width: 2400, orientation: 6 });
  const secrets = (jpeg) => ['The technician', 'WGS-84', 'Exif'].filter((secret) => jpeg.includes(secret));
  expect(secrets(content)).toHaveLength(3);

  await createOrder(page);
  await openView(page, 'Report');
  await pickFile(page, button(page, 'Take photo'), { name: 'site.jpg', mimeType: 'image/jpeg', content });
  await expect(photoButtons(page)).toHaveCount(1);

  const [stored] = await storedPhotos(page);
  const { width, height, orientation, exif, xmp, iptc } = await sharp(stored).metadata();
  expect({ width, height, orientation, exif, xmp, iptc }).toEqual({ width: 1200, height: 1600 });
  expect(secrets(stored)).toEqual([]);
  expect([await isRedAt(stored, [0.9, 0.1]), await isRedAt(stored, [0.1, 0.9])]).toEqual([true, false]);

  for (const mimeType of ['image/jpeg', 'text/plain']) {
    await pickFile(page, button(page, 'Choose photo'), { name: 'site', mimeType, content: 'no picture' });
    await expect(page.getByRole('alert')).toContainText('cannot be read');
    await button(page, 'Close message').click();
  }
  await button(page, 'Delete photo').click();
  await button(dialog(page), 'Delete').click();
  await expect(photoButtons(page)).toHaveCount(0);
  await expect(async () => expect(await storedPhotos(page)).toEqual([])).toPass();
});

test('marks and a caption lie over a photo whose file stays as it was', { tag: '@phone' }, async ({ page }) => {
  await createOrder(page);
  await openView(page, 'Report');
  await addPhoto(page, await plainPhoto('navy'));
  const original = await storedPhotos(page);
  await photoButtons(page).click();

  const photo = page.getByRole('img', { name: /^(Photo|Lintel)/ });
  const box = await photo.boundingBox();
  const at = (x, y) => [box.x + x * box.width, box.y + y * box.height];
  async function drag(start, ...rest) {
    await page.mouse.move(...start);
    await page.mouse.down();
    for (const point of rest) await page.mouse.move(...point, { steps: 4 });
    await page.mouse.up();
  }
  const expectMarks = (...shown) =>
    expect
      .poll(async () => {
        const picture = await photo.screenshot();
        return Promise.all([0.2, 0.4, 0.8].map((y) => isRedAt(picture, [0.5, y])));
      })
      .toEqual(shown);

  await drag(at(0.1, 0.2), at(0.5, 0.8), at(0.9, 0.2));
  await expectMarks(true, false, false);
  await page.touchscreen.tap(...at(0.1, 0.4));
  await page.touchscreen.tap(...at(0.9, 0.4));
  await page.getByRole('radio', { name: 'Freehand' }).click();
  await drag(at(0.2, 0.6), at(0.2, 0.8), at(0.8, 0.8), at(0.8, 0.6));
  await expectMarks(true, true, true);
  await button(page, 'Undo last mark').click();
  await expectMarks(true, true, false);
  await page.getByRole('radio', { name: 'Original' }).click();
  await expectMarks(false, false, false);

  await page.getByRole('textbox', { name: 'Caption' }).fill('Lintel cracked');
  await button(page, 'Back').click();
  await button(page, 'Open photo: Lintel cracked').click();
  await page.reload();
  await expectMarks(true, true, false);

  expect(await storedPhotos(page, { remove: true })).toEqual(original);
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Photo missing');
  await expect(page.getByRole('textbox', { name: 'Caption' })).toHaveValue('Lintel cracked');
});

test('reports and notes stay with their door, through Next and a crash', async ({ page }) => {
  const reportText = page.getByRole('textbox', { name: 'Report text' });
  await loadSampleOrder(page);
  await openDoor(page, 'T-1.01');
  await reportDoor(page, 'Frame is out of plumb');
  await page.getByRole('button', { name: /^Next/ }).dispatchEvent('click');
  await expect(page.getByRole('heading', { name: 'T-1.02', exact: true })).toBeVisible();
  await expect(reportText).toBeHidden();

  await addNote(page, 'Key is at the gate');
  await button(page, 'Edit note').click();
  await dialog(page).getByRole('textbox').fill('Key is in the site office');
  await button(dialog(page), 'Save').click();
  await page.getByRole('checkbox', { name: 'In report' }).click();
  await addPhoto(page, await plainPhoto('grey'));
  await button(page, 'Back').click();

  await openDoor(page, 'T-1.03');
  await reportDoor(page, 'Lintel is missing');
  // Saves run in turn, so once this one shows, the keystroke is on disk. The field has not been left.
  await page.getByRole('checkbox', { name: 'Flag an issue' }).dispatchEvent('click');
  await expect(page.getByRole('checkbox', { name: 'Flag an issue' })).toBeChecked();
  await expect(reportText).toBeFocused();
  await page.reload();
  await expect(reportText).toHaveValue('Lintel is missing');

  await page.goto(page.url().replace(/\/door\?.*/, ''));
  await page.getByRole('searchbox').fill('T-1.03');
  await expect(doorRow(page, 'T-1.03')).toHaveAccessibleName(/report with issue/);
  await openView(page, 'Report');
  await expect(
    page.getByRole('group', { name: 'Doors in the report' }).getByRole('button', { name: 'T-1.' }),
  ).toHaveText([
    /T-1.03.*Lintel is missing/,
    /T-1.01.*Frame is out of plumb/,
    /T-1.02.*Key is in the site office.*1 photo · 1 note · 1 not in report/,
  ]);
  await text(page, 'Frame is out of plumb').click();
  await expect(reportText).toHaveValue('Frame is out of plumb');
});

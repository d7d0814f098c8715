import { grayscale, PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expectAccessible } from './steps/access';
import { importList, listOf } from './steps/lists';
import { button, createOrder, openView, select, text } from './steps/orders';
import { importPlan } from './steps/plans';
import { openDoor, typeValue } from './steps/position';
import { startBrowser } from './steps/profile';
import {
  dragFingers,
  dragMouse,
  drawing,
  expectPinAt,
  middleOf,
  openPlan,
  pin,
  pointOf,
  restingBox,
  viewer,
} from './steps/viewer';

const [WIDTH_PT, HEIGHT_PT] = [3370, 2384];
const numberOf = (door) => `T-${String(door).padStart(2, '0')}`;
const spotOf = (door) => ({ x: 0.25 * (1 + ((door - 1) % 3)), y: 0.25 * (1 + (Math.floor((door - 1) / 3) % 3)) });
const NINE = [1, 2, 3, 4, 5, 6, 7, 8, 9];

/** A0 sheets with each door's tag on a grid. Under a tag is a comb that is too fine for the overview, and under that a block. */
async function planOf(sheets, { name = 'plan.pdf', shiftPt = 0 } = {}) {
  const pdf = await PDFDocument.create();
  const color = grayscale(0);
  for (const doors of sheets) {
    const sheet = pdf.addPage([WIDTH_PT, HEIGHT_PT]);
    for (const door of doors) {
      const [x, y] = [spotOf(door).x * WIDTH_PT + shiftPt, (1 - spotOf(door).y) * HEIGHT_PT];
      sheet.drawText(numberOf(door), { x: x - 10, y: y - 3.5, size: 10 });
      for (let tooth = -10; tooth < 10; tooth++)
        sheet.drawRectangle({ x: x + tooth, y: y - 20, width: 0.5, height: 10, color });
      sheet.drawRectangle({ x: x - 30, y: y - 120, width: 60, height: 60, color });
    }
  }
  return { name, content: await pdf.save() };
}

async function scan() {
  const pdf = await PDFDocument.create();
  const paper = sharp({ create: { width: 600, height: 420, channels: 3, background: '#e8e4da' } });
  pdf.addPage([1191, 842]).drawImage(await pdf.embedPng(await paper.png().toBuffer()), { width: 1191, height: 842 });
  return { name: 'scan.pdf', content: await pdf.save() };
}

/** The red, green and blue of the screen around the point that lies `belowPt` under a door's tag. */
async function inkUnder(page, door, belowPt, width = 1) {
  const { x, y } = await pointOf(page, { x: spotOf(door).x, y: spotOf(door).y + belowPt / HEIGHT_PT });
  const clip = { x: Math.round(x), y: Math.round(y), width, height: 1 };
  return (await sharp(await page.screenshot({ clip })).stats()).channels.slice(0, 3);
}

const contrastOfComb = async (page) => inkUnder(page, 5, 15, 12).then(([{ min, max }]) => max - min);

test('Acceptance check 4: Manual placement', { tag: '@phone' }, async ({ playwright }, info) => {
  const spot = { x: 0.7, y: 0.3 };
  const { page, kill } = await startBrowser(playwright, info);
  await createOrder(page);
  await importList(page, listOf(18));
  await importPlan(page, await scan());
  await button(page, 'Place pins manually').click();
  await button(page, 'Place T-04').scrollIntoViewIfNeeded();
  await dragFingers(page, [await middleOf(button(page, 'Place T-04')), await pointOf(page, spot)]);
  await expectPinAt(page, 'T-04', spot);
  await expect(button(page, 'Place T-04')).toBeHidden();
  const address = page.url();
  await kill();

  const restarted = await startBrowser(playwright, info);
  await restarted.page.goto(address);
  await expectPinAt(restarted.page, 'T-04', spot);
  await restarted.context.close();
});

test('every way of zooming and panning keeps the pins on their tags, and an A0 sheet is sharp at 16×', async ({
  page,
}) => {
  await createOrder(page);
  await importList(page, listOf(9));
  await importPlan(page, await planOf([NINE]));
  await openPlan(page, 'plan.pdf');
  const fit = await restingBox(drawing(page));
  const { width: labelWidth } = await pin(page, 'T-05').boundingBox();
  const zoom = async () => (await restingBox(drawing(page))).width / fit.width;

  const spot = { x: 0.4, y: 0.6 };
  const at = await pointOf(page, spot);
  const beside = (dx) => ({ x: at.x + dx, y: at.y });
  for (const zoomIn of [
    () => page.mouse.move(at.x, at.y).then(() => page.mouse.wheel(0, -240)),
    () => page.mouse.dblclick(at.x, at.y),
    () => dragFingers(page, [beside(-40), beside(-160)], [beside(40), beside(160)]),
  ]) {
    await zoomIn();
    await expect.poll(zoom, String(zoomIn)).toBeGreaterThan(1.9);
    const { x, y } = await pointOf(page, spot);
    expect(Math.hypot(x - at.x, y - at.y)).toBeLessThan(20);
    await button(page, 'Whole page').click();
    await expect.poll(zoom).toBeCloseTo(1);
  }

  await button(page, 'Zoom in').click();
  for (const key of '+++') await viewer(page).press(key);
  await expect.poll(zoom).toBeCloseTo(16);
  const label = await middleOf(pin(page, 'T-05'));
  await dragMouse(page, label, { x: label.x - 200, y: label.y });
  await viewer(page).press('ArrowUp');
  await expect.poll(async () => (await middleOf(pin(page, 'T-05'))).y).toBeCloseTo(label.y + 120, 0);
  expect((await middleOf(pin(page, 'T-05'))).x).toBeLessThan(label.x - 150);
  await expectPinAt(page, 'T-05', spotOf(5), 0.001);
  expect((await pin(page, 'T-05').boundingBox()).width).toBeCloseTo(labelWidth, 1);
  await expect.poll(() => contrastOfComb(page)).toBeGreaterThan(200);
});

test('a pin shows and opens its door, and is found, moved, removed and placed again', async ({ page }) => {
  const plan = await planOf([NINE, [10, 11]]);
  await createOrder(page);
  await importList(page, listOf(13));
  await importPlan(page, plan);
  await openDoor(page, 'T-11');
  await typeValue(page, 'Width', 915);
  await expect(pin(page, 'T-11')).toHaveAccessibleName('T-11, Warning, incomplete');
  await button(page, 'Show on plan').click();
  await expect(button(page, 'Page: Page 2 of 2')).toBeVisible();
  expect((await middleOf(pin(page, 'T-11'))).x).toBeCloseTo((await middleOf(viewer(page))).x, -1);

  await select(page, 'Page', 'Page 1 of 2');
  await button(page, 'Edit pins').click();
  const [label, sheet] = [await middleOf(pin(page, 'T-01')), await restingBox(drawing(page))];
  await dragMouse(page, label, { x: label.x - 0.1 * sheet.width, y: label.y });
  await expectPinAt(page, 'T-01', { x: 0.15, y: 0.25 });
  await pin(page, 'T-02').click();
  await expectAccessible(page);
  await button(page, 'Remove pin').click();
  await button(page, 'Place T-02').click();
  await page.touchscreen.tap(...Object.values(await pointOf(page, { x: 0.9, y: 0.1 })));
  await expectPinAt(page, 'T-02', { x: 0.9, y: 0.1 });
  await button(page, 'Place T-12').press('Enter');
  await button(page, 'Place at the cross').press('Enter');
  await expectPinAt(page, 'T-12', { x: 0.5, y: 0.5 });
  await dragMouse(page, await middleOf(button(page, 'Place T-13')), await pointOf(page, { x: 0.6, y: 0.9 }));
  await expectPinAt(page, 'T-13', { x: 0.6, y: 0.9 });
  await button(page, 'Done').click();

  await button(page, 'Open original').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Share').click()]);
  expect(download.suggestedFilename()).toMatch(/^plan .*\.pdf$/);
  expect(readFileSync(await download.path()).equals(plan.content)).toBe(true);
  await button(page, 'Back').click();
  await pin(page, 'T-02').click();
  await expect(page.getByRole('heading', { name: 'T-02' })).toBeVisible();
});

test('the Plan screen shows the route, and asks where an unplaced door is', async ({ page }) => {
  await createOrder(page);
  await importList(page, listOf(10));
  await importPlan(page, await planOf([NINE]));
  await openView(page, 'Route');
  await button(page, 'Plan route').click();
  await pin(page, 'T-03').click();
  await expect(pin(page, 'T-03')).toHaveAccessibleName('T-03, Unmeasured, stop 1');

  await openDoor(page, 'T-10');
  await button(page, 'Show on plan').click();
  await expect(text(page, 'Tap the plan where T-10 is.')).toBeVisible();
  await page.mouse.click(...Object.values(await pointOf(page, { x: 0.1, y: 0.9 })));
  await expectPinAt(page, 'T-10', { x: 0.1, y: 0.9 });
  await button(page, 'Whole page').click();
  await expect(pin(page, 'T-03')).toHaveAccessibleName('T-03, Unmeasured, stop 1');
  await page.getByRole('checkbox', { name: 'Show route' }).click();
  await expect(pin(page, 'T-03')).toHaveAccessibleName('T-03, Unmeasured');
});

test('a dead engine gives a message and a way on', async ({ page }) => {
  await createOrder(page);
  await importList(page, listOf(9));
  await importPlan(page, await planOf([NINE]));
  await openPlan(page, 'plan.pdf');
  for (const key of '++++') await viewer(page).press(key);
  await expect.poll(() => contrastOfComb(page)).toBeGreaterThan(200);

  const dieAtNextCall = () => void (globalThis.postMessage = () => reportError(new Error('Out of memory')));
  for (const worker of page.workers()) if (worker.url().includes('/engine/')) await worker.evaluate(dieAtNextCall);
  await button(page, 'Zoom in').click();
  await expect(text(page, 'The PDF engine stopped')).toBeVisible();
  await expect(pin(page, 'T-05')).toBeVisible();

  const restarted = page.waitForEvent('worker');
  await button(page, 'Try again').click();
  await restarted;
  await expect(text(page, 'The PDF engine stopped')).toBeHidden();
});

test('Acceptance check 9: Plan compare', { tag: '@phone' }, async ({ page }) => {
  const colourOfBlock = async (door) => {
    const [red, , blue] = (await inkUnder(page, door, 90)).map(({ mean }) => mean > 128);
    return red ? (blue ? 'white' : 'red') : blue ? 'blue' : 'black';
  };
  await createOrder(page);
  await importList(page, listOf(9));
  await importPlan(page, await planOf([NINE], { name: 'a.pdf', shiftPt: 200 }), { version: 'A' });
  await importPlan(page, await planOf([NINE.slice(0, 8)], { name: 'b.pdf' }), { version: 'B' });
  await button(page, 'Compare versions of Ground floor').click();
  await expect(page.getByRole('group', { name: 'Changes' }).getByRole('button')).toHaveAccessibleName('T-09, Removed');

  await expect.poll(() => colourOfBlock(5)).toBe('black');
  await button(page, 'T-09, Removed').click();
  await expect(text(page, 'T-09 · Removed')).toBeInViewport();
  await expect.poll(() => colourOfBlock(9)).toBe('red');
  await page.getByRole('slider', { name: 'Opacity' }).press('ArrowRight');
  await button(page, 'More of the new version').click();
  await expect.poll(() => colourOfBlock(9)).toBe('white');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Side by side' }).click();
  const [left, right] = ['Old version', 'New version'].map((name) => page.getByRole('group', { name }));
  const { width } = await restingBox(drawing(right));
  await left.press('+');
  await expect.poll(async () => (await restingBox(drawing(right))).width).toBeCloseTo(2 * width, 0);
});

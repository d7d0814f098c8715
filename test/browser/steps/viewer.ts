import { expect } from '@playwright/test';

export const viewer = (page) => page.getByRole('group', { name: 'Plan', exact: true });
export const drawing = (scope) => scope.getByRole('img', { name: 'Drawing of ' }).first();
export const pin = (page, number) => viewer(page).getByRole('button', { name: `${number}, ` });

/** A box once it has stopped gliding. */
export async function restingBox(locator) {
  let box;
  const rests = async () => JSON.stringify(box) === JSON.stringify((box = await locator.boundingBox()));
  await expect.poll(rests, { intervals: [150] }).toBe(true);
  return box;
}

/** Where a pin points, from 0 to 1 on its sheet. */
async function pinSpot(page, number) {
  const sheet = await restingBox(drawing(page));
  const tip = await pin(page, number).evaluate((label) => label.closest('[style*=scale]').getBoundingClientRect());
  return { x: (tip.x - sheet.x) / sheet.width, y: (tip.y - sheet.y) / sheet.height };
}

export async function expectPinAt(page, number, { x, y }, tolerance = 0.005) {
  const away = (spot) => Math.hypot(spot.x - x, spot.y - y);
  await expect.poll(async () => away(await pinSpot(page, number))).toBeLessThan(tolerance);
}

/** Where a spot of the sheet is in the window. */
export async function pointOf(page, { x, y }) {
  const sheet = await restingBox(drawing(page));
  return { x: sheet.x + x * sheet.width, y: sheet.y + y * sheet.height };
}

export async function middleOf(locator) {
  const { x, y, width, height } = await restingBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

export async function dragMouse(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 12 });
  await page.mouse.up();
}

/** Moves a finger for each `[from, to]`, all at once. */
export async function dragFingers(page, ...strokes) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = (part) =>
    strokes.map(([from, to], id) => ({ id, x: from.x + (to.x - from.x) * part, y: from.y + (to.y - from.y) * part }));
  await touch('touchStart', at(0));
  for (let step = 1; step <= 12; step++) await touch('touchMove', at(step / 12));
  await touch('touchEnd', []);
}

export const planRow = (page, title) => page.getByRole('button', { name: title }).first();

/** From the Plans view to the Plan screen. */
export async function openPlan(page, title) {
  await planRow(page, title).click();
  await expect(drawing(page)).toBeVisible();
}

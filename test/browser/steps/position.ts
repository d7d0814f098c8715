import { expect } from '@playwright/test';
import { button, doorRow, openView } from './orders';

/** A measured field: "Width", "Height", "Wall", "Width top"… */
export const field = (page, name) => page.getByRole('radio', { name: `${name}: ` });

export const badge = (page) => page.getByRole('status', { name: 'Status', exact: true });

/** From the Order screen to the Position screen. */
export async function openDoor(page, number) {
  await openView(page, 'Door list');
  await page.getByRole('searchbox').fill(number);
  await doorRow(page, number).first().click();
  await expect(page.getByRole('heading', { name: number, exact: true })).toBeVisible();
}

/** Types a value on the keypad's keys. */
export async function typeValue(page, name, valueMm) {
  await field(page, name).click();
  await button(page, 'Manual').click();
  for (const digit of String(valueMm)) await button(page, digit).click();
  await button(page, 'Save').click();
}

/** From the Order screen and back to it: `measureDoor(page, 'T-01', { Width: 905, Height: 2010 })`. */
export async function measureDoor(page, number, values) {
  await openDoor(page, number);
  for (const [name, valueMm] of Object.entries(values)) {
    await typeValue(page, name, valueMm);
    await expect(field(page, name)).toContainText(String(valueMm));
  }
  await button(page, 'Back').click();
  await page.getByRole('searchbox').clear();
}

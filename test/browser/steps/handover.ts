import { expect } from '@playwright/test';
import { button, dialog, pickFile } from './orders';

const byCode = (page) => page.getByRole('group', { name: 'By code' });

/** From the Order screen. It stays on the Hand over screen. */
export async function startHandOver(page) {
  await button(page, 'Hand over').click();
  await byCode(page).getByRole('button', { name: 'Hand over' }).click();
}

/** From the Order screen and back to it. Gives the code. */
export async function handOver(page) {
  await startHandOver(page);
  const code = await page
    .getByRole('status', { name: 'Code' })
    .getByText(/^\w{6}$/)
    .innerText();
  await button(page, 'Back').click();
  return code;
}

/** From the Order screen and back to it. */
export async function saveOrderFileTo(page, path) {
  await button(page, 'Hand over').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save as file').click()]);
  await download.saveAs(path);
  await button(dialog(page), 'Yes, it is safe').click();
  await button(page, 'Back').click();
}

async function openReceive(page) {
  if (!(await button(page, 'Receive by code').isVisible())) await page.goto('/');
  await button(page, 'Receive by code').click();
}

/** From the Orders tab, or by way of it, to the summary of what came or the failure. */
export async function enterCode(page, code) {
  await openReceive(page);
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await button(page, 'Receive').click();
}

/** From the summary of what came to the Order screen. */
export async function openReceived(page) {
  await button(page, 'Open order').click();
  await expect(page.getByRole('tab', { name: 'Door list' })).toBeVisible();
}

/** From the Orders tab, or by way of it, to the Order screen. */
export async function receiveByCode(page, code) {
  await enterCode(page, code);
  await openReceived(page);
}

/** From the Orders tab, or by way of it, to the Order screen. */
export async function openOrderFile(page, path) {
  await openReceive(page);
  await pickFile(page, button(page, 'Open order file'), path);
  await openReceived(page);
}

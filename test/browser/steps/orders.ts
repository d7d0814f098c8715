import { expect } from '@playwright/test';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const dialog = (page) => page.getByRole('dialog');

/** Screens under the one in front stay in the page, hidden. */
export const text = (scope, words) => scope.getByText(words).filter({ visible: true });

export const openView = (page, name) => page.getByRole('tab', { name }).click();

export async function select(page, label, option) {
  await page.getByRole('button', { name: `${label}: ` }).click();
  await dialog(page).getByRole('radio', { name: option, exact: true }).click();
}

/** Presses what opens the file picker, and picks a path or `{ name, content }`. */
export async function pickFile(page, opener, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(
    typeof file === 'string'
      ? file
      : { name: file.name, mimeType: file.mimeType ?? '', buffer: Buffer.from(file.content) },
  );
}

export async function createOrder(page, name = 'Town hall') {
  await page.goto('/');
  await button(page, 'Create').click();
  await dialog(page).getByRole('textbox', { name: 'Name' }).fill(name);
  await button(dialog(page), 'Create').click();
  await expect(page.getByRole('heading', { name: 'No doors yet' })).toBeVisible();
}

/** On the dev root: doors T-0.01 to T-0.18 and T-1.01 to T-1.18 on two plans. */
export async function loadSampleOrder(page) {
  await page.goto('/');
  await button(page, 'Load sample order').click();
  await expect(page.getByRole('tab', { name: 'Door list' })).toBeVisible();
}

/** A door's row in the Door list view. */
export const doorRow = (page, number) =>
  page.getByRole('group', { name: 'Door list' }).getByRole('button', { name: `${number}, ` });

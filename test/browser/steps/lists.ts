import { expect } from '@playwright/test';
import { button, dialog, pickFile } from './orders';

/** From the Order screen to the preview. `file` is a path or `{ name, content }`. */
export async function openList(page, file) {
  await page
    .getByRole('button', { name: /^More for / })
    .first()
    .click();
  await pickFile(page, button(dialog(page), 'Import door list'), file);
}

/** From the preview back to the Order screen. A second list is merged. */
export async function confirmList(page) {
  const confirm = page.getByRole('button', { name: /^(Import \d+ doors?|Review changes)$/ });
  const isSecond = (await confirm.textContent()) === 'Review changes';
  await confirm.click();
  if (isSecond) await button(page, 'Merge lists').click();
  await expect(page.getByRole('tab', { name: 'Door list' })).toBeVisible();
}

export async function importList(page, file) {
  await openList(page, file);
  await confirmList(page);
}

/** Doors T-01 and up, each 900 × 2100 mm unless `cellsOf` gives its other cells. */
export function listOf(count, cellsOf = () => 'Timber;900;2100') {
  const rows = Array.from({ length: count }, (_, i) => `T-${String(i + 1).padStart(2, '0')};${cellsOf(i + 1)}`);
  return { name: 'doors.csv', content: ['Door number;Type;Width;Height', ...rows].join('\n') };
}

import { expect } from '@playwright/test';
import { button, dialog, openView, pickFile } from './orders';

/** From an order's screen, to the filled-in import dialog. `file` is a path or `{ name, content }`. */
export async function labelPlan(page, file, { floor = 'Ground floor', version = 'A' } = {}) {
  await openView(page, 'Plans');
  await pickFile(page, button(page, 'Import plan'), file);
  await dialog(page).getByRole('textbox', { name: 'Floor' }).fill(floor);
  await dialog(page).getByRole('textbox', { name: 'Version' }).fill(version);
}

/** A version's part of the Plans view. */
export const planVersion = (page, floor, version) =>
  page.getByRole('group', { name: floor, exact: true }).getByRole('group', { name: `Version ${version}`, exact: true });

/** Imports a PDF and ends in the Plans view. */
export async function importPlan(page, file, { floor = 'Ground floor', version = 'A' } = {}) {
  await labelPlan(page, file, { floor, version });
  await button(dialog(page), 'Import').click();
  await expect(planVersion(page, floor, version)).toContainText('placed');
  await expect(dialog(page)).toHaveCount(0);
}

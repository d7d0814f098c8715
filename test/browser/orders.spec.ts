import { expect, test } from '@playwright/test';
import { DEV_ROOT } from './addresses';
import { importList, listOf } from './steps/lists';
import { button, createOrder, dialog, doorRow, loadSampleOrder, select, text } from './steps/orders';

test('Acceptance check 1: Empty start', { tag: '@phone' }, async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'No orders yet' })).toBeVisible();
  await expect(button(page, 'Create')).toBeVisible();
  await expect(button(page, 'Receive by code')).toBeVisible();
});

test('an order is renamed, outlives a reload, and is deleted after a warning', async ({ page }) => {
  await createOrder(page);
  await button(page, 'More for Town hall').click();
  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(' ');
  await page.keyboard.press('Enter');
  await expect(text(page, 'Fill this in.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('<b>Fire</b> & $t(rescue) {{name}}');
  await button(page, 'Save').click();
  await expect(dialog(page)).toBeHidden();

  await page.reload();
  await button(page, 'Back').click();
  await button(page, 'More for <b>Fire</b> & $t(rescue) {{name}}').click();
  await button(page, 'Delete order').click();
  await expect(dialog(page)).toContainText('work that has not left this device');
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'No orders yet' })).toBeVisible();
});

test('a second tab says that the app is open, and starts once the first is closed', async ({ page, context }) => {
  await createOrder(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, 'already open in another tab')).toBeVisible();
  await page.close();
  await button(second, 'Try again').click();
  await expect(text(second, 'Town hall')).toBeVisible();
});

test('a long list keeps its place, and draws no more rows, while a door covers it', async ({ page }) => {
  await createOrder(page);
  await importList(page, listOf(500));
  await doorRow(page, 'T-01').hover();
  await page.mouse.wheel(0, 62 * 100);
  await doorRow(page, 'T-105').click();
  await button(page, 'Add note').waitFor();
  expect(await page.getByText(/^T-\d+$/).count()).toBeLessThan(80);
  await button(page, 'Back').click();
  await expect(doorRow(page, 'T-105')).toBeInViewport();
  await page.getByRole('searchbox').fill('T-1');
  await expect(doorRow(page, 'T-10')).toBeInViewport();
});

test.describe(() => {
  test.use({ baseURL: DEV_ROOT });

  test('the door list is searched and filtered', async ({ page }) => {
    await loadSampleOrder(page);
    await page.getByRole('searchbox').fill(' t-1.07');
    await expect(doorRow(page, 'T-1.07')).toBeVisible();
    await expect(doorRow(page, 'T-0.01')).toBeHidden();
    await select(page, 'Show', 'Error');
    await button(page, 'Show all doors').click();
    await expect(doorRow(page, 'T-0.01')).toBeVisible();
  });
});

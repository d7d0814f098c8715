import { expect, test } from '@playwright/test';
import { DEV_ROOT } from './addresses';
import { button, dialog, loadSampleOrder, openView } from './steps/orders';
import { measureDoor } from './steps/position';

test.use({ baseURL: DEV_ROOT });

test('a route is planned from a door, reordered, walked past finished doors, and planned again', async ({ page }) => {
  const stops = page.getByRole('group', { name: 'Stops' });
  const numbers = () =>
    stops.getByText(/^T-0\.\d\d$/).evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .slice(0, 4)
        .map((row) => row.textContent),
    );
  await loadSampleOrder(page);
  await measureDoor(page, 'T-0.01', { Width: 1010, Height: 2135 });
  await openView(page, 'Route');
  await button(page, 'Plan route').click();
  await stops.getByRole('button', { name: 'T-0.09, ' }).click();
  // T-0.18 faces T-0.09 across the end of the corridor.
  await expect.poll(numbers).toEqual(['T-0.01', 'T-0.09', 'T-0.18', 'T-0.08']);

  await button(page, 'Reorder').click();
  await button(page, 'Move T-0.01 down').click();
  await expect.poll(numbers).toEqual(['T-0.09', 'T-0.01', 'T-0.18', 'T-0.08']);
  const { x, y } = await page.getByRole('img', { name: 'Drag T-0.18' }).boundingBox();
  await page.getByRole('img', { name: 'Drag T-0.08' }).hover();
  await page.mouse.down();
  await page.waitForTimeout(200);
  await page.mouse.move(x + 24, y + 16, { steps: 12 });
  await expect.poll(numbers).toEqual(['T-0.09', 'T-0.01', 'T-0.08', 'T-0.18']);
  await page.mouse.up();
  await button(page, 'Done').click();

  await button(page, 'Next: T-0.09').click();
  await button(page, 'Next: T-0.08').click();
  await button(page, 'Previous').click();
  await expect(page.getByRole('heading', { name: 'T-0.01' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'T-0.01, OK' })).toBeInViewport();

  await button(page, 'Next: T-0.08').click();
  await button(page, 'More for T-0.08').click();
  await button(page, 'Plan the route from here').click();
  await expect(dialog(page)).toBeHidden();
  await button(page, 'Back').click();
  await expect.poll(async () => (await numbers()).slice(0, 2)).toEqual(['T-0.01', 'T-0.08']);
});

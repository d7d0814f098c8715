import { expect, test } from '@playwright/test';
import { confirmList, listOf, openList } from './steps/lists';
import { button, createOrder, doorRow, text } from './steps/orders';

test('Acceptance check 2: Door list import', { tag: '@phone' }, async ({ page }) => {
  await createOrder(page);
  await openList(
    page,
    listOf(20, (door) => `Timber;${door === 3 || door === 12 ? '' : 900};2100`),
  );
  await expect(page.getByRole('heading', { name: '2 rows rejected' })).toBeVisible();
  await expect(text(page, 'No width')).toHaveCount(2);
  await expect(text(page, /^Row (4|13)$/)).toHaveCount(2);
  await confirmList(page);

  await expect(doorRow(page, 'T-02')).toContainText('900 × 2100 mm');
  await expect(doorRow(page, 'T-03')).toBeHidden();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /^Town hall/ })).toContainText('18');
});

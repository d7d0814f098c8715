import { expect, test } from '@playwright/test';
import { expectAccessible } from './steps/access';
import { confirmList, listOf, openList, importList } from './steps/lists';
import { button, createOrder, doorRow, pickFile, select, text } from './steps/orders';

const FIXTURES = 'test/fixtures/lists';

test('Acceptance check 2: Door list import', { tag: '@phone' }, async ({ page }) => {
  await createOrder(page);
  const file = listOf(20, (door) => `Timber;${door === 3 || door === 12 ? '' : 900};2100`);
  await openList(page, file);
  await expect(page.getByRole('heading', { name: '2 rows rejected' })).toBeVisible();
  await expect(text(page, 'No width')).toHaveCount(2);
  await expect(text(page.getByRole('group', { name: 'Preview' }), /^Row (4|13)$/)).toHaveCount(2);
  await confirmList(page);

  await expect(doorRow(page, 'T-02')).toContainText('900 × 2100 mm');
  await expect(doorRow(page, 'T-03')).toBeHidden();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /^Town hall/ })).toContainText('18');
});

test('the preview asks for the encoding, a column, the unit and the size basis, and remembers them', async ({
  page,
}) => {
  const file = { name: 'doors.csv', content: Buffer.from('Kürzel;Türblatt B;Türblatt H\nÜ1;36;84', 'latin1') };
  await createOrder(page);
  await openList(page, file);
  await expect(text(page, 'not text in this encoding')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
  await select(page, 'Encoding', 'Windows, Western Europe (1252)');
  await expect(text(page, 'No door number column was found')).toBeVisible();
  await select(page, 'Door number', 'Kürzel');
  await expect(text(page, 'Width: which unit is it?')).toBeVisible();
  await select(page, 'Width, unit', 'inches');
  await expect(text(page, '914 × 2134 mm')).toBeVisible();
  await expect(button(page, 'Import 1 door')).toBeDisabled();
  await expectAccessible(page);
  await select(page, 'Size basis', 'Other');
  await page.getByRole('textbox', { name: 'Opening is wider by' }).fill('50');
  await confirmList(page);

  await openList(page, file);
  await expect(page.getByRole('textbox', { name: 'Opening is wider by' })).toHaveValue('50');
  await button(page, 'Review changes').click();
  await expect(text(page, 'No door changes')).toBeVisible();
});

test('a damaged file is refused, and a workbook is taken in its place', async ({ page }) => {
  await createOrder(page);
  await openList(page, { name: 'doors.xlsx', content: 'PK\x03\x04 and no more' });
  await expect(text(page, 'not a readable door list')).toBeVisible();
  await pickFile(page, button(page, 'Choose another file'), `${FIXTURES}/workbook/list.xlsx`);
  await expect(button(page, 'Sheet: Türen')).toBeVisible();
  await confirmList(page);
  await expect(doorRow(page, '1.10')).toContainText('885 × 2010 mm');
});

test('a second list shows what it would add, change and remove before it replaces the first', async ({ page }) => {
  await createOrder(page);
  await importList(page, listOf(3));
  await openList(page, { name: 'new.csv', content: 'Mark,Width,Height\nT-01,900,2100\nT-02,1000,2100\nT-04,800,2000' });
  await button(page, 'Review changes').click();
  await expect(page.getByRole('group', { name: 'Doors' })).toHaveText(/Added1Changed1Removed0Unchanged1/);
  await expect(text(page, 'Width: 900 mm → 1000 mm')).toBeVisible();
  await page.getByRole('radio', { name: 'Replace' }).click();
  await expect(page.getByRole('heading', { name: 'Removed (1)' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Replace list').click();

  await expect(doorRow(page, 'T-02')).toContainText('1000 × 2100 mm');
  await expect(doorRow(page, 'T-03')).toBeHidden();
  await expect(doorRow(page, 'T-04')).toBeVisible();
});

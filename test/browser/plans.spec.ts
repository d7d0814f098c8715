import { expect, test } from '@playwright/test';
import { atDoors, doorAt, onSheet, planPdf, tagNumbers } from '../support/plan-pdf';
import { expectAccessible } from './steps/access';
import { importList, listOf } from './steps/lists';
import { button, createOrder, dialog, doorRow, openView, pickFile, text } from './steps/orders';
import { importPlan, planVersion } from './steps/plans';
import { expectPinAt } from './steps/viewer';

const pdfOf = async (texts, name = 'plan.pdf') => ({ name, content: await planPdf([texts]) });
const row = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
const card = (page, number) => page.getByRole('group', { name: number, exact: true });

test('Acceptance check 3: Automatic matching', { tag: '@phone' }, async ({ page }) => {
  await createOrder(page);
  await importList(page, listOf(18));
  await importPlan(page, await pdfOf(atDoors(tagNumbers(15))));
  await expect(text(page, '15 of 18 placed')).toBeVisible();
  await row(page, 'plan.pdf').click();
  for (const index of [0, 7, 14]) await expectPinAt(page, tagNumbers(15)[index], onSheet(doorAt(index)));
});

test('the review list settles repeated numbers, near misses and unlisted tags', async ({ page }) => {
  await createOrder(page);
  const tags = atDoors(['T-01', 'T-02', 'T-03', 'T-04', 'T5', 'T-01', 'T-02', 'T-77', 'T-03']);
  await importPlan(page, await pdfOf([...tags, { text: '760/2010', x: doorAt(7).x, y: doorAt(7).y + 14 }]));
  await importList(page, listOf(5));
  await openView(page, 'Plans');
  await expect(row(page, 'Review pins')).toContainText('3 pins to confirm 1 door without a pin');
  await row(page, 'Review pins').click();

  await expect(card(page, 'T-01').getByRole('radio').first()).toBeChecked();
  await expect(card(page, 'T-01').locator('img')).toHaveCount(2);
  await expectAccessible(page);
  await card(page, 'T-01').getByRole('radio').last().click();
  await button(card(page, 'T-02'), 'Not here').click();
  await button(page, 'Confirm all').click();
  await expect(page.getByRole('heading', { name: 'Nothing to confirm' })).toBeVisible();

  await openView(page, 'No pin');
  await expect(card(page, 'T-05')).toContainText('The plan says T5');
  await button(card(page, 'T-05'), 'Pin here').click();
  await openView(page, 'Not listed');
  await button(card(page, 'T-77'), 'Add as door').click();
  await expect(dialog(page).getByRole('textbox', { name: 'Width' })).toHaveValue('760');
  await button(dialog(page), 'Save').click();
  await expect(dialog(page)).toBeHidden();

  await button(page, 'Back').click();
  await expect(text(page, '5 of 6 placed')).toBeVisible();
  await row(page, 'plan.pdf').click();
  await expectPinAt(page, 'T-01', onSheet(doorAt(5)));
});

test('a size that differs is shown on the door and in one list, where it is taken or kept', async ({ page }) => {
  await createOrder(page);
  await importList(page, listOf(4));
  const sizes = atDoors(['900/2100', '1010/2135', '76/201'], { dy: 14 });
  await importPlan(page, await pdfOf([...atDoors(tagNumbers(4)), ...sizes]));
  await expect(row(page, 'Size check')).toContainText('2 sizes differ from the list');
  await openView(page, 'Door list');
  await doorRow(page, 'T-03').click();
  await expect(text(page, 'The plan states 760 × 2010 mm')).toBeVisible();
  await button(page, 'Keep the list’s').click();
  await expect(text(page, 'The plan states')).toBeHidden();
  await button(page, 'Back').click();

  await openView(page, 'Plans');
  await row(page, 'Size check').click();
  await expect(card(page, 'T-03')).toContainText('List’s size kept');
  await expectAccessible(page);
  await button(card(page, 'T-02'), 'Take the plan’s size').click();
  await expect(card(page, 'T-02')).toBeHidden();
  await button(page, 'Back').click();
  await expect(row(page, 'Size check')).toContainText('No open differences');
  await openView(page, 'Door list');
  await expect(doorRow(page, 'T-02')).toContainText('1010 × 2135');
  await expect(doorRow(page, 'T-03')).toContainText('900 × 2100');
});

test('a damaged file is refused, a scan gives a hint, and versions are switched and deleted', async ({ page }) => {
  await createOrder(page);
  await importList(page, listOf(3));
  await openView(page, 'Plans');
  await pickFile(page, button(page, 'Import plan'), { name: 'plan.pdf', content: 'no PDF' });
  await expect(text(page, 'The file is damaged')).toBeVisible();
  await button(page, 'Close message').click();

  await importPlan(page, await pdfOf([], 'scan.pdf'));
  await expect(row(page, 'scan.pdf')).toContainText('0 placed');
  await expect(text(page, 'Place the pins manually')).toBeVisible();
  await importPlan(page, await pdfOf(atDoors(tagNumbers(2))), { version: 'B' });
  await expect(text(page, '2 of 3 placed')).toBeVisible();
  await expectAccessible(page);
  await row(page, 'Make current: version A').click();
  await expect(text(page, '0 of 3 placed')).toBeVisible();

  await button(page, 'More for plan.pdf').click();
  await button(page, 'Delete plan').click();
  await expect(dialog(page)).toContainText('2 pins go with it');
  await button(page, 'Delete').click();
  await expect(planVersion(page, 'Ground floor', 'B')).toBeHidden();
});

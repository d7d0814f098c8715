import { expect, test } from '@playwright/test';
import { DEV_ROOT } from './addresses';
import { expectAccessible } from './steps/access';
import { plainPhoto } from './steps/attachments';
import { button, dialog } from './steps/orders';
import { badge } from './steps/position';
import { doWholeJob, jobFiles } from './steps/whole-job';

test.use({ baseURL: DEV_ROOT });

test('a whole job goes from the list to the exports, with nothing for axe in light or dark', async ({
  page: office,
  browser,
}) => {
  test.slow();
  const tablet = await browser.newPage({ colorScheme: 'dark', viewport: { width: 360, height: 740 } });
  const errors = [];
  for (const page of [office, tablet]) page.on('pageerror', (error) => errors.push(error));
  const job = {
    office,
    tablet,
    ...(await jobFiles({ storeys: 2, doors: 24 })),
    photo: await plainPhoto('tan'),
    doorsToMeasure: 2,
  };

  const files = await doWholeJob(job, async (name, page, work) => {
    await work();
    if (!name.startsWith('export')) await expectAccessible(page, name);
  });

  expect(String(files.csv.bytes)).toMatch(/T-0\.01;.*;995;2138;150;.*-15;/);
  expect(String(files.csv.bytes)).toContain('The lintel is cracked.');
  expect(Object.values(files).map(({ name }) => name.split('.').at(-1))).toEqual(['csv', 'xlsx', 'pdf', 'pdf']);
  expect(errors).toEqual([]);
  await tablet.close();
});

test('the keyboard alone creates an order, adds a door and measures it', async ({ page }) => {
  async function tabTo(control) {
    await expect(control).toBeVisible();
    for (let tabs = 0; tabs < 40 && !(await control.evaluate((element) => element.matches(':focus'))); tabs++)
      await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
  }
  const press = (control, key = 'Enter') => tabTo(control).then(() => page.keyboard.press(key));
  const type = (name, words) => tabTo(page.getByRole('textbox', { name })).then(() => page.keyboard.type(words));

  await page.goto('/');
  await press(button(page, 'Create'));
  await expect(dialog(page)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Create')).toBeFocused();
  await page.keyboard.press('Space');
  await type('Name', 'Town hall\n');
  await press(button(page, 'Add door'));
  await type('Door number', 'T-01');
  await press(page.getByRole('radio', { name: 'DIN left' }), 'Space');
  await expectAccessible(page);
  await type('Width', '900');
  await type('Height', '2100\n');
  await press(button(page, 'Manual'));
  await type('Width in mm', '915\n');
  await expect(badge(page)).toContainText('Warning');
  await expect(page.getByRole('group', { name: 'Added on site' })).toContainText('DIN left');
});

import { expect, test } from '@playwright/test';
import { makeBuilding, SCALES } from '../../dev/sample/building';
import { DEV_ROOT } from './addresses';
import { importList } from './steps/lists';
import { pairMeter, shoot } from './steps/meter';
import { button, createOrder, dialog, doorRow, loadSampleOrder, select, text } from './steps/orders';
import { badge, field, openDoor, typeValue } from './steps/position';

const flag = (page) => page.getByRole('checkbox', { name: 'blue flag' });

async function orderWith(page, ...rows) {
  await createOrder(page);
  await importList(page, { name: 'doors.csv', content: ['Door No.,Width,Height,Floor build-up', ...rows].join('\n') });
}

test('Acceptance check 5: Deviation levels', { tag: '@phone' }, async ({ page }) => {
  await orderWith(page, 'T-01,900,2100,');
  await openDoor(page, 'T-01');
  for (const [valueMm, level] of [
    [905, 'OK'],
    [915, 'Warning'],
    [925, 'Error'],
  ]) {
    await typeValue(page, 'Width', valueMm);
    await expect(badge(page)).toHaveText(`${level}, incomplete`);
    await expect(text(page, `${valueMm - 900} mm too wide`).first()).toBeVisible();
  }
  await button(page, 'More for T-01').click();
  await button(page, 'History').click();
  await expect(dialog(page)).toContainText(/925 mm.*915 mm.*905 mm/);
});

test('Acceptance check 6: Reference measurement', { tag: '@phone' }, async ({ page }) => {
  await orderWith(page, 'T-01,900,2100,80');
  await openDoor(page, 'T-01');
  await flag(page).click();
  await typeValue(page, 'Height', 2180);
  await expect(field(page, 'Height')).toContainText('2180 − 80 = 2100');
  await page.reload();
  await expect(field(page, 'Height')).toHaveAccessibleName('Height: 2100 mm, manual');
});

test('a keyboard types, an unknown build-up is asked for once, and deviations are settled', async ({ page }) => {
  await orderWith(page, 'T-01,900,2100,', 'T-02,900,2100,', 'T-03,900,2100,');
  await openDoor(page, 'T-01');
  await flag(page).click();
  await page.keyboard.type('885\n', { delay: 30 });
  await expect(field(page, 'Height')).toBeChecked();
  await page.keyboard.type('2.190\n');
  await dialog(page).getByRole('textbox').fill('90');
  await button(dialog(page), 'Save').click();
  await expect(field(page, 'Height')).toContainText('2190 − 90 = 2100');

  await button(page, 'Close keypad').click();
  await button(page, 'Take measured size').click();
  await button(dialog(page), 'Take measured size').click();
  await expect(badge(page)).toHaveText('OK');
  await expect(page.getByRole('group', { name: 'Nominal data' })).toContainText('900 mm → 885 mm');

  await button(page, 'Next: T-02').click();
  await expect(flag(page)).toBeChecked();
  await typeValue(page, 'Width', 915);
  await expect(field(page, 'Height')).toBeChecked();
  await button(page, 'Transfer').click();
  await dialog(page).getByRole('button', { name: 'T-01 Height' }).click();
  await expect(field(page, 'Height')).toHaveAccessibleName('Height: 2100 mm, from T-01, Height');
  await button(page, 'Accept').click();
  await button(page, 'The frame takes it up').click();
  await expect(badge(page)).toHaveText('Warning, accepted');

  await button(page, 'Back').click();
  await page.getByRole('searchbox').clear();
  await select(page, 'Show', 'To do');
  await expect(doorRow(page, 'T-03')).toBeVisible();
  await expect(doorRow(page, 'T-02')).toBeHidden();

  await button(page, 'More for Town hall').click();
  await button(page, 'Mark as done').click();
  await expect(dialog(page)).toContainText('Unmeasured: 1 door');
  await button(dialog(page), 'Mark as done').click();
  await expect(text(page, /^Done$/)).toBeVisible();
});

test('new thresholds reach open orders, and units and language change what is shown', async ({ page }) => {
  await orderWith(page, 'T-01,900,2100,');
  await openDoor(page, 'T-01');
  await typeValue(page, 'Width', 905);
  await expect(badge(page)).toContainText('OK');
  const door = page.url();
  await page.goto('/settings');
  await page.getByRole('textbox', { name: 'Warning above' }).fill('3');
  await expect(page.getByRole('checkbox', { name: 'Apply the thresholds to 1 open order' })).toBeChecked();
  await button(page.getByRole('group', { name: 'Measuring' }), 'Save').click();
  await page.getByRole('radio', { name: 'cm' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await page.goto(door);
  await expect(badge(page)).toContainText('Warnung');
  await expect(field(page, 'Breite')).toHaveAccessibleName('Breite: 90,5 cm, manuell');
});

test.describe('with the stand-in meter', () => {
  test.use({ baseURL: DEV_ROOT });
  test.beforeEach(async ({ page }) => {
    await loadSampleOrder(page);
    await button(page, 'Back').click();
    await pairMeter(page);
    await page.getByRole('heading', { name: 'Health centre' }).click();
  });

  test('Acceptance check 7: Laser entry', { tag: '@phone' }, async ({ page }) => {
    await openDoor(page, 'T-0.01');
    await expect(field(page, 'Width')).toBeChecked();
    await shoot(page, 1012);
    await expect(field(page, 'Width')).toHaveAccessibleName('Width: 1012 mm, laser');
  });

  test('a doubtful or stray reading fills nothing', async ({ page }) => {
    await openDoor(page, 'T-0.01');
    await shoot(page, 10_001);
    await expect(text(page, 'must be from 1 to 10000 mm')).toBeVisible();
    await shoot(page, 905, { edge: 'front' });
    await button(dialog(page), 'Measure again').click();
    await expect(field(page, 'Width')).toHaveAccessibleName('Width: empty');

    for (const valueMm of [1010, 2135, 150, 777]) await shoot(page, valueMm, { edge: 'rear' });
    await expect(text(page, 'Reading not used')).toBeVisible();
    await expect(field(page, 'Wall')).toHaveAccessibleName('Wall: 150 mm, laser');
    await button(page, 'Undo').click();
    await expect(field(page, 'Wall')).toHaveAccessibleName('Wall: empty');
    await button(page, 'Next: T-0.02').click();
    await expect(field(page, 'Width')).toHaveAccessibleName('Width: empty');
  });

  test('ten doors with three widths, two heights and a wall take at most two touches each', async ({ page }) => {
    const touches = [0];
    await page.exposeFunction('touched', () => touches[touches.length - 1]++);
    await page.evaluate(() =>
      addEventListener(
        'pointerdown',
        ({ target }) => target.closest('[aria-label="Stand-in meter"]') || window.touched(),
        true,
      ),
    );
    const doors = makeBuilding(SCALES.clinic)[0]
      .rooms.slice(0, 10)
      .map((room) => room.door);

    await doorRow(page, 'T-0.01').click();
    await page.getByRole('checkbox', { name: 'Three widths, two heights' }).click();
    for (const { number, widthMm, heightMm, wallMm } of doors) {
      if (number !== 'T-0.01') {
        touches.push(0);
        await button(page, `Next: ${number}`).click();
      }
      await expect(field(page, 'Width top')).toBeChecked();
      for (const valueMm of [widthMm + 2, widthMm, widthMm - 3, heightMm, heightMm + 4, wallMm])
        await shoot(page, valueMm);
      await expect(field(page, 'Wall')).toContainText(String(wallMm));
      await expect(field(page, 'Width bottom')).toContainText(String(widthMm - 3));
    }
    expect(touches).toEqual([2, 1, 1, 1, 1, 1, 1, 1, 1, 1]);

    await button(page, 'Back').click();
    for (const { number } of doors) await expect(doorRow(page, number)).toHaveAccessibleName(`${number}, OK`);
  });
});

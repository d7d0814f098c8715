import AxeBuilder from '@axe-core/playwright';
import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';
import { createNodeTablet } from '../../dev/node/tablet';
import { addFile } from '../../src/data/order-files';
import { createOrder, editOrder } from '../../src/data/write-order';
import { put } from '../../src/domain/merge/edit';
import { unwatched } from '../../src/domain/task';
import { saveOrderFile } from '../../src/handover/order-file';
import { embeddedColours, embeddedImages } from '../support/pdfs';
import { DEV_ROOT } from './addresses';
import { addPhoto, plainPhoto } from './steps/attachments';
import { download, exportDoorList, exportPlan, exportSiteReport, openExport } from './steps/exports';
import { openOrderFile } from './steps/handover';
import { button, dialog, doorRow, loadSampleOrder, openView, text } from './steps/orders';

test.use({ baseURL: DEV_ROOT });

test('Acceptance check 10: Report export', { tag: '@phone' }, async ({ page }) => {
  const colours = ['#2040E0', '#E02020', '#20C040'];
  const [ofDoor, ...general] = colours;
  await loadSampleOrder(page);
  await doorRow(page, 'T-0.01').click();
  await addPhoto(page, await plainPhoto(ofDoor));
  await button(page, 'Back').click();
  await openView(page, 'Report');
  for (const colour of general) await addPhoto(page, await plainPhoto(colour));

  const without = await exportSiteReport(page, { general: false });
  expect(without.name).toMatch(/^Health centre - Site report - \d{4}-\d\d-\d\d\.pdf$/);
  expect(await embeddedColours(without.bytes, colours)).toEqual([ofDoor]);
  // The door's photo and its crop of the plan.
  expect(await embeddedImages(without.bytes)).toHaveLength(2);

  const withThem = await exportSiteReport(page, { general: true });
  expect(await embeddedColours(withThem.bytes, colours)).toEqual(colours);
});

test('the Export screen says what is open, and gives each file as it was asked for', async ({ page }) => {
  await loadSampleOrder(page);
  const list = await exportDoorList(page, 'xlsx');
  expect(list.name).toMatch(/^Health centre - Door list - .*\.xlsx$/);

  const floor = await exportPlan(page, { floors: ['Level 1'], language: 'Deutsch' });
  expect(floor.name).toMatch(/^Health centre - Türplan - Level 1 - /);
  expect((await PDFDocument.load(floor.bytes)).getPageCount()).toBe(1);

  await openExport(page, 'Plan PDF');
  await expect(text(page, 'Unmeasured: 36')).toBeVisible();
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
  await button(page, 'Preview').click();
  await expect(page.getByRole('heading', { name: 'Plan PDF' })).toBeVisible();
  const whole = await download(page, button(page, 'Share'));
  expect((await PDFDocument.load(whole.bytes)).getPageCount()).toBe(2);
});

test('past 1,000 photos the report is offered part by part', async ({ page }, info) => {
  const office = await createNodeTablet(info.outputPath('office'));
  const { order } = await createOrder(office.store, {
    name: 'Depot',
    siteLabel: '',
    thresholds: { warnMm: 10, errorMm: 20 },
  });
  const { name } = await addFile(office, order.id, (await plainPhoto('grey', { height: 20 })).content, 'jpg');
  const photo = { file: name, widthPx: 800, heightPx: 20 };
  await editOrder(office.store, order.id, () =>
    Array.from({ length: 1001 }, (_, createdAt) =>
      put('attachment', `${createdAt}`, { doorId: null, createdAt, inReport: true, photo }),
    ),
  );
  await openOrderFile(page, (await saveOrderFile(office, order.id, unwatched)).uri);

  await openExport(page, 'Site report');
  await button(page, 'Share').click();
  await button(dialog(page), 'Preview: Part 1').click();
  await expect(page.getByRole('heading', { name: 'Site report' })).toBeVisible();
  await button(page, 'Back').click();
  const second = await download(page, button(dialog(page), 'Share: Part 2'));
  expect(second.name).toMatch(/^Depot - Site report, part 2 of 2 - /);
});

import { readFile } from 'node:fs/promises';
import { button, openView } from './orders';

/** Presses what starts a download, and gives the file's `{ name, bytes }`. */
export async function download(page, starter) {
  const [file] = await Promise.all([page.waitForEvent('download', { timeout: 0 }), starter.click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

/** From the Order screen to one output: 'Door list', 'Plan PDF' or 'Site report'. */
export async function openExport(page, output) {
  await button(page, 'Export').click();
  await openView(page.getByRole('tablist', { name: 'What to export' }), output);
}

async function runExport(page, output, { choices, boxes = {}, floors = [] }) {
  await openExport(page, output);
  for (const name of [...choices, floors.length > 0 && 'Chosen floors'].filter(Boolean))
    await page.getByRole('radio', { name }).click();
  for (const [name, on] of [...Object.entries(boxes), ...floors.map((floor) => [floor, true])])
    await page.getByRole('checkbox', { name, exact: true }).setChecked(on);
  const file = await download(page, button(page, 'Share'));
  await button(page, 'Back').click();
  return file;
}

// Each of these starts and ends on the Order screen. `language` is 'English' or 'Deutsch'; `floors` are labels.

export const exportDoorList = (page, format = 'csv', { language } = {}) =>
  runExport(page, 'Door list', { choices: [format, language] });

export const exportPlan = (page, { route = false, floors, language } = {}) =>
  runExport(page, 'Plan PDF', { choices: [language], floors, boxes: { 'Include the route': route } });

export const exportSiteReport = (page, { general = true, floors, language } = {}) =>
  runExport(page, 'Site report', {
    choices: [language],
    floors,
    boxes: { 'Include general pictures and notes': general },
  });

import { expect } from '@playwright/test';
import { doorListOf, makeBuilding } from '../../../dev/sample/building';
import { drawPlan } from '../../../dev/sample/drawing';
import { addPhoto, reportDoor } from './attachments';
import { exportDoorList, exportPlan, exportSiteReport } from './exports';
import { enterCode, handOver, openReceived, receiveByCode } from './handover';
import { confirmList, openList } from './lists';
import { pairMeter, shoot } from './meter';
import { button, createOrder, openView, select, text } from './orders';
import { importPlan } from './plans';
import { field } from './position';
import { drawing } from './viewer';

/** Version A tags its last door twice. Version B makes the first door wider. */
export async function jobFiles(scale) {
  const [listed, first, revised] = [scale, scale, scale].map(makeBuilding);
  const { rooms } = first.at(-1);
  rooms.at(-2).door.number = rooms.at(-1).door.number;
  revised[0].rooms[0].door.widthMm += 125;
  return {
    doors: listed.flatMap((storey) => storey.rooms.map((room) => room.door)),
    list: { name: 'doors.csv', content: doorListOf(listed) },
    planA: { name: 'Plans A.pdf', content: await drawPlan(first) },
    planB: { name: 'Plans B.pdf', content: await drawPlan(revised) },
  };
}

/** From the Route view, along the route, and back to it. The first door is 15 mm too narrow. */
async function measureAlongRoute(page, doors, count) {
  for (let stop = 0; stop < count; stop++) {
    const next = page.getByRole('button', { name: /^Next: / });
    const number = (await next.textContent()).replace('Next: ', '');
    await next.click();
    await expect(field(page, 'Width')).toBeChecked();
    const { widthMm, heightMm, wallMm } = doors.find((door) => door.number === number);
    for (const valueMm of [widthMm - (stop === 0 ? 15 : 2), heightMm + 3, wallMm]) await shoot(page, valueMm);
    await expect(field(page, 'Wall')).toContainText(String(wallMm));
  }
}

/** One order from the office to the site and back, on the dev root. `step(name, page, work)` runs each part. */
export async function doWholeJob({ office, tablet, doors, list, planA, planB, photo, doorsToMeasure }, step) {
  const sees = (page, words) => expect(text(page, words).first()).toBeVisible();
  const back = (page) => button(page, 'Back').click();
  let code;

  await step('start for the first time and create the order', office, () => createOrder(office));
  await step('preview the list', office, async () => {
    await openList(office, list);
    await office.getByRole('button', { name: /^Import .* doors$/ }).waitFor();
  });
  await step('import the list', office, () => confirmList(office));
  await step('import the plans', office, () => importPlan(office, planA, { floor: 'House 1' }));
  await sees(office, `${doors.length - 1} of ${doors.length} placed`);
  await step('open the review', office, async () => {
    await text(office, '1 pin to confirm').click();
    await button(office, 'Confirm').waitFor();
  });
  await button(office, 'Confirm').click();
  await back(office);
  await step('plan the route', office, async () => {
    await openView(office, 'Route');
    await button(office, 'Plan route').click();
    await office.getByRole('group', { name: 'Stops' }).getByText(doors[0].number).click();
    await button(office, 'Plan again').waitFor();
  });
  await step('hand over', office, async () => (code = await handOver(office)));

  await tablet.goto('/');
  await pairMeter(tablet);
  await step('receive', tablet, () => receiveByCode(tablet, code));
  await openView(tablet, 'Route');
  await step(`measure ${doorsToMeasure} doors`, tablet, () => measureAlongRoute(tablet, doors, doorsToMeasure));
  await step('add a photo', tablet, () => addPhoto(tablet, photo));
  await reportDoor(tablet, 'The lintel is cracked.', { issue: true });
  await back(tablet);
  await step('hand back', tablet, async () => (code = await handOver(tablet)));

  await step('merge', office, async () => {
    await back(office);
    await enterCode(office, code);
    await sees(office, 'Merged with the order on this device');
  });
  await openReceived(office);
  await step('import a revision', office, () => importPlan(office, planB, { floor: 'House 1', version: 'B' }));
  await step('open the size check', office, async () => {
    await text(office, '1 size differs').click();
    await sees(office, 'Take the plan’s size');
  });
  await back(office);
  await step('compare the versions', office, async () => {
    await button(office, 'Compare versions of House 1').click();
    await sees(office, 'Resized');
    await drawing(office).first().waitFor();
  });
  await back(office);
  await openView(office, 'Door list');
  await select(office, 'Show', 'Check again');
  await sees(office, 'Resized on the new plan');

  const files = {};
  await step('export CSV', office, async () => (files.csv = await exportDoorList(office, 'csv')));
  await step('export XLSX', office, async () => (files.xlsx = await exportDoorList(office, 'xlsx')));
  await step('export the plan PDF', office, async () => (files.plan = await exportPlan(office, { route: true })));
  await step('export the site report', office, async () => (files.report = await exportSiteReport(office)));
  return files;
}

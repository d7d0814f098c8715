import { degrees } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';
import { planOrder } from '../../test/support/plan-order';
import { atDoors, doorAt, planPdf, roomStamps } from '../../test/support/plan-pdf';
import { measured } from '../../test/support/tablet';
import { listedDoorId } from '../domain/doors/number';
import { put } from '../domain/merge/edit';
import { placePin } from '../domain/plans/place-pin';
import { currentPlacements, currentPlans } from '../domain/plans/placements';
import { leaveOut } from '../domain/plans/versions/floors';
import { unwatched } from '../domain/task';
import { compareVersions } from './compare-versions';
import { deletePlan, makeVersionCurrent } from './versions';

const NUMBERS = Array.from({ length: 12 }, (_, index) => `D${200 + index}`);
const TITLE_BLOCK = Array.from({ length: 30 }, (_, row) => ({
  text: `Note ${row}`,
  x: 1100,
  y: 560 + 7 * row,
  size: 6,
}));
const B = { versionLabel: 'B' };

const shifted = (texts, dx, dy) => texts.map((text) => ({ ...text, x: text.x + dx, y: text.y + dy }));
const moving = (number, dx, dy) => (text) => (text.text === number ? shifted([text], dx, dy)[0] : text);

async function changesBetween(before, after) {
  const order = await planOrder(NUMBERS);
  await order.import(before);
  await order.import(after, B);
  const { readable, changes } = await compareVersions(order.tablet, await order.state(), 'ground', 'A', 'B');
  return readable ? changes.map(({ kind, number }) => `${number} ${kind}`) : 'no readable text';
}

test('a door has moved beyond 2% of the page’s width, in either direction, once the sheets are aligned', async () => {
  const doors = atDoors(NUMBERS)
    .map(moving('D201', 0, 22))
    .map(moving('D202', 0, 26))
    .map(moving('D203', 26, 0));
  const changes = await changesBetween(
    [[...atDoors(NUMBERS), ...TITLE_BLOCK]],
    [[...shifted(doors, 70, -40), ...TITLE_BLOCK]],
  );
  expect(changes).toEqual(['D202 moved', 'D203 moved']);
});

test('a sheet that was turned and scaled, or split in two, moves nothing', async () => {
  const texts = atDoors(NUMBERS);
  const turned = await planPdf([texts], (page) => {
    page.scale(0.7, 0.7);
    page.setRotation(degrees(90));
  });
  expect(await changesBetween([texts], turned)).toEqual([]);
  expect(await changesBetween([texts], [shifted(texts.slice(6), -50, 200), texts.slice(0, 6)])).toEqual([]);
});

test('a scan is never "all removed", not with a stamp on it nor as one sheet of two', async () => {
  const [west, east] = [atDoors(NUMBERS.slice(0, 6)), atDoors(NUMBERS.slice(6))];
  expect(await changesBetween([west], [[]])).toBe('no readable text');
  expect(await changesBetween([west], [atDoors(['Approved'])])).toBe('no readable text');
  expect(await changesBetween([west, east], [west.slice(1), []])).toEqual(['D200 removed']);
});

test('a new current version takes over pins and route, and marks the measured doors that changed', async () => {
  const order = await planOrder([...NUMBERS, 'Hatch']);
  const planId = await order.import([[...atDoors(NUMBERS), ...atDoors(['', '885/2010'], { dy: 14 })]]);
  const [moved, resized, confirmed] = NUMBERS.map(listedDoorId);
  await order.edit((state) => [
    ...[moved, resized, confirmed].map((id) => put('door', id, { 'width.1': measured(900) })),
    ...placePin(planId, confirmed, currentPlacements(state).get(confirmed).hit),
    ...placePin(planId, listedDoorId('Hatch'), { page: 1, x: 0.5, y: 0.5 }),
    put('floor', 'ground', { route: [resized, moved] }),
  ]);
  const revised = [
    ...atDoors(NUMBERS)
      .map(moving('D200', 0, 60))
      .map(moving('D205', 0, 60)),
    ...atDoors(['', '1010/2010'], { dy: 14 }),
  ];
  await order.import([shifted(revised, 50, 30)], { ...B, makeCurrent: false });
  expect((await order.pins()).Hatch).toMatchObject({ x: 600, y: 400, asks: false });

  const state = await makeVersionCurrent(order.tablet, order.id, { floorId: 'ground', ...B }, unwatched);
  expect(await order.pins()).toMatchObject({
    D200: { x: 200, y: 240, asks: false },
    D202: { x: 440, y: 180, asks: false },
    Hatch: { x: 650, y: 430, asks: 'carried' },
  });
  expect([...state.doors.values()].flatMap(({ number, recheck }) => (recheck ? `${number} ${recheck}` : []))).toEqual([
    'D200 moved',
    'D201 resized',
  ]);
  expect(state.floors.get('ground')).toMatchObject({ route: [resized, moved], routeCarried: true });
});

test('pins go to their own sheet when a version’s PDFs arrive one by one', async () => {
  const order = await planOrder([...NUMBERS, 'Hatch']);
  const [west, east] = [atDoors(NUMBERS.slice(0, 6)), [...atDoors(NUMBERS.slice(6)), ...roomStamps(['7', '8'])]];
  await order.import([west]);
  const eastId = await order.import([east]);
  await order.edit(() => placePin(eastId, listedDoorId('Hatch'), { page: 1, x: 0.5, y: 0.5 }));
  await order.import([shifted(west, 10, 0)], B);
  expect((await order.pins()).Hatch).toMatchObject({ x: 600, y: 400, asks: false });
  await order.import([shifted(east, 0, 90)], B);
  expect((await order.pins()).Hatch).toMatchObject({ x: 600, y: 490, asks: 'carried' });
});

test('a scan takes over only the user’s pins, and deleting it brings the old version back', async () => {
  const order = await planOrder(['D200', 'Hatch']);
  const planId = await order.import([atDoors(['D200'])]);
  await order.edit(() => placePin(planId, listedDoorId('Hatch'), { page: 1, x: 0.5, y: 0.5 }));
  const scanId = await order.import([[]], B);
  expect(await order.pins()).toEqual({ Hatch: expect.objectContaining({ x: 600, y: 400, asks: 'carried' }) });

  await deletePlan(order.tablet, order.id, scanId);
  expect(await order.pins()).toMatchObject({ D200: doorAt(0), Hatch: { asks: false } });
  expect([(await order.state()).pins.size, (await order.tablet.files.list(order.id)).length]).toEqual([2, 1]);
});

test('a PDF that the new version does not replace stays in use', async () => {
  const order = await planOrder(NUMBERS);
  const inUse = async () => new Set(currentPlans(await order.state()).map(({ id }) => id));
  const compare = async (...labels) =>
    compareVersions(order.tablet, await order.state(), 'ground', labels[0], labels[1]);
  const use = (versionLabel) =>
    makeVersionCurrent(order.tablet, order.id, { floorId: 'ground', versionLabel }, unwatched);
  // Both sheets show the two doors at their seam.
  const [west, east] = [atDoors(NUMBERS).slice(0, 7), atDoors(NUMBERS).slice(5)];
  const [westA, eastA] = [await order.import([west]), await order.import([east])];
  const westB = await order.import([west.map(moving('D200', 0, 60))], B);
  expect(await inUse()).toEqual(new Set([westB, eastA]));
  expect(Object.keys(await order.pins())).toEqual(NUMBERS);
  expect((await compare('A', 'B')).changes).toMatchObject([{ number: 'D200', kind: 'moved' }]);

  const eastC = await order.import([shifted(east, 10, 0)], { versionLabel: 'C' });
  await use('A');
  expect(await inUse()).toEqual(new Set([westA, eastA]));
  await use('C');
  expect(await inUse()).toEqual(new Set([westB, eastC]));

  const scan = await order.import([[]], { versionLabel: 'D' });
  expect((await compare('C', 'D')).readable).toBe(false);
  await order.edit((state) => leaveOut([state.plans.get(scan)], westB));
  expect(await inUse()).toEqual(new Set([scan, eastC]));
});

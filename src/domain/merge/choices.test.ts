import { expect, test } from 'vitest';
import { passAsFile } from '../../../test/support/handover';
import { measured, newOrder, newTablet, NOMINAL } from '../../../test/support/tablet';
import { editOrder } from '../../data/write-order';
import { addDoor, editNominal } from '../doors/edit-nominal';
import { listedDoorId } from '../doors/number';
import { withReference } from '../measuring/reference';
import { attachmentsOf, doorIdsInConflict } from '../order/doors';
import { choose, joinDoors } from './choices';
import { put } from './edit';

const T1 = listedDoorId('T-1');
const onT1 = (values) => [put('door', T1, values)];
const fromRawFloor = (readingMm, buildUpMm) => withReference(measured(readingMm), 'rawFloor', -buildUpMm);
const valuesMm = ({ conflicts }) => conflicts.map(({ options }) => options.map(({ value }) => value.valueMm ?? value));

/** The office and the site edit one order, and the office receives the site's. Gives the office's `edit`. */
async function merged(officeEdits, siteEdits) {
  const [office, site] = [await newTablet({ now: () => 1 }), await newTablet({ now: () => 2 })];
  const { order } = await newOrder(office, { 'T-1': { buildUpMm: 80 } });
  await passAsFile(office, site, order.id);
  await editOrder(office.store, order.id, () => officeEdits);
  await editOrder(site.store, order.id, () => siteEdits);
  await passAsFile(site, office, order.id);
  return (decide = () => []) => editOrder(office.store, order.id, decide);
}

test('two technicians who measure the same agree', async () => {
  const edit = await merged(
    onT1({ 'width.1': measured(905) }),
    onT1({ 'width.1': measured(905, { source: 'laser' }) }),
  );
  expect((await edit()).conflicts).toEqual([]);
  expect((await edit(() => onT1({ 'width.1': measured(910) }))).conflicts).toEqual([]);
});

test('only a choice ends a conflict: an edit replaces just the value that was shown', async () => {
  const edit = await merged(onT1({ 'width.1': measured(905) }), onT1({ 'width.1': measured(880) }));
  const disputed = await edit(() => onT1({ 'width.1': measured(885) }));
  expect(valuesMm(disputed)).toEqual([[885, 905]]);
  expect([...doorIdsInConflict(disputed)]).toEqual([T1]);
  const settled = await edit((state) => choose(state, state.conflicts[0], state.conflicts[0].options[1].value));
  expect([settled.conflicts, settled.doors.get(T1)['width.1']]).toEqual([[], measured(905)]);
});

test('a conflict is listed once where the merge also works the height out again', async () => {
  const edit = await merged(
    onT1({ 'width.1': measured(905), 'edited.buildUpMm': 120 }),
    onT1({ 'width.1': measured(880), 'height.1': fromRawFloor(2180, 80) }),
  );
  const state = await edit();
  expect([valuesMm(state), state.doors.get(T1)['height.1'].valueMm]).toEqual([[[880, 905]], 2060]);
});

test("two lists that differ only in a maker's own column are a conflict", async () => {
  const listed = (rating) => onT1({ original: { nominal: NOMINAL, row: { listId: 'list', cells: ['T-1', rating] } } });
  expect((await (await merged(listed('T30'), listed('T90')))()).conflicts).toMatchObject([{ field: 'original' }]);
});

test("a height from the raw floor follows the other side's new build-up", async () => {
  const edit = await merged(onT1({ 'edited.buildUpMm': 120 }), onT1({ 'height.1': fromRawFloor(2180, 80) }));
  expect((await edit()).doors.get(T1)['height.1']).toEqual(fromRawFloor(2180, 120));
});

test('a height follows the build-up that is chosen, and a chosen height the build-up', async () => {
  const work = (buildUpMm, readingMm) =>
    onT1({ 'edited.buildUpMm': buildUpMm, 'height.1': fromRawFloor(readingMm, buildUpMm) });
  const edit = await merged(work(120, 2200), work(100, 2150));
  const chooseOther = (field) => (state) => {
    const conflict = state.conflicts.find((open) => open.field === field);
    return choose(state, conflict, conflict.options[1].value);
  };
  expect(valuesMm(await edit(chooseOther('edited.buildUpMm')))).toEqual([[2030, 2080]]);
  await edit((state) => editNominal(state.doors.get(T1), { buildUpMm: 50 }));
  expect((await edit(chooseOther('height.1'))).doors.get(T1)['height.1']).toEqual(fromRawFloor(2200, 50));
});

test('a door added on site joins the listed door of its number, with all its work', async () => {
  const T9 = listedDoorId('T-9');
  const original = { nominal: NOMINAL, row: { listId: 'list', cells: [] } };
  const placed = { page: 1, x: 0.5, y: 0.5 };
  const edit = await merged(
    [
      put('door', T9, {
        number: 'T-9',
        original,
        'width.2': measured(870),
        'wall.1': measured(115),
        reportText: 'Damp',
      }),
    ],
    [
      ...addDoor('found', 't-9', { ...NOMINAL, widthMm: 885, buildUpMm: 80 }),
      put('door', 'found', { 'width.1': measured(880), 'height.1': fromRawFloor(2180, 80), reportText: 'Crack' }),
      put('attachment', 'note', { doorId: 'found', createdAt: 1, inReport: true, text: 'Behind the stairs' }),
      put('plan', 'plan', {
        floorLabel: 'EG',
        versionLabel: 'A',
        title: '',
        file: `${'0'.repeat(64)}.pdf`,
        pages: [{ widthPt: 1, heightPt: 1 }],
        importedAt: 1,
      }),
      put('pin', 'plan/found', { placed }),
      put('floor', 'eg', { route: ['found', T1] }),
    ],
  );
  expect(doorIdsInConflict(await edit())).toEqual(new Set([T9, 'found']));
  const state = await edit((now) => joinDoors(now, 'found', T9));
  expect([...state.doors.keys()]).toEqual([T1, T9]);
  expect(state.doors.get(T9)).toEqual({
    id: T9,
    number: 'T-9',
    original,
    'edited.buildUpMm': 80,
    'width.1': measured(880),
    'height.1': fromRawFloor(2180, 80),
    'wall.1': measured(115),
    reportText: 'Crack\n\nDamp',
  });
  expect(attachmentsOf(state, T9)).toMatchObject([{ text: 'Behind the stairs' }]);
  expect([...state.pins.values()]).toEqual([{ id: `plan/${T9}`, placed }]);
  expect(state.floors.get('eg').route).toEqual([T9, T1]);
});

test('two tablets that join two doors, each its own way, lose neither', async () => {
  const [office, site] = [await newTablet(), await newTablet()];
  const { id } = (await newOrder(office)).order;
  const found = (doorId, widthMm) => [
    ...addDoor(doorId, 'X1', NOMINAL),
    put('door', doorId, { 'width.1': measured(widthMm) }),
  ];
  await editOrder(office.store, id, () => [...found('a', 901), ...found('b', 903)]);
  await passAsFile(office, site, id);
  await editOrder(office.store, id, (state) => joinDoors(state, 'a', 'b'));
  await editOrder(site.store, id, (state) => joinDoors(state, 'b', 'a'));
  await passAsFile(site, office, id);
  const state = await editOrder(office.store, id, () => []);
  expect(['a', 'b'].map((doorId) => state.doors.get(doorId)['width.1'].valueMm)).toEqual([901, 903]);
  expect(doorIdsInConflict(state)).toEqual(new Set(['a', 'b']));
});

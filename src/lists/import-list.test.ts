import { expect, test } from 'vitest';
import { passAsFile } from '../../test/support/handover';
import { listOrder } from '../../test/support/lists';
import { measured, newTablet, NOMINAL } from '../../test/support/tablet';
import { editOrder } from '../data/write-order';
import { disputeKey } from '../domain/door-list/apply-import';
import { planImport, proposeSizeBasis, summarise } from '../domain/door-list/plan-import';
import { changedFields, nominalOf } from '../domain/doors/door';
import { addDoor, editNominal } from '../domain/doors/edit-nominal';
import { put } from '../domain/merge/edit';
import { activeDoors, doorByNumber, droppedDoors } from '../domain/order/doors';
import { unwatched } from '../domain/task';
import { exportDoorList } from '../exports/door-list/export-door-list';
import { wordingFor } from '../i18n/wording';

const list = (...rows) => ['Tür;Typ;Breite;Höhe;Bodenaufbau', ...rows].join('\n');
const FIRST = list('T1;Holz;885;2010;80', 'T2;Holz;885;2010;80', 'T3;Stahl;1010;2135;80');
const numbers = (doors) => doors.map(({ number }) => number);

async function imported() {
  const tablet = await newTablet();
  const order = await listOrder(tablet);
  await order.take(FIRST);
  const edit = (decide) => editOrder(tablet.store, order.orderId, decide);
  const review = async (content, mode) =>
    summarise(await order.state(), planImport(await order.state(), (await order.preview(content)).doors, mode));
  return { ...order, tablet, edit, review };
}

test('the same list again changes nothing', async () => {
  const { state, take } = await imported();
  const before = await state();
  expect(await take(FIRST, { mode: 'merge' })).toBe(before);
  expect(await take(FIRST, { mode: 'replace' })).toBe(before);
});

test('an import that is cancelled halfway saves nothing', async () => {
  const { state, take } = await imported();
  const before = await state();
  const controller = new AbortController();
  const task = { signal: controller.signal, report: ({ fraction }) => fraction > 0 && controller.abort() };
  const long = list(...Array.from({ length: 1100 }, (_, door) => `N${door};;885;2010`));
  await expect(take(long, { task })).rejects.toMatchObject({ code: 'cancelled' });
  expect(await state()).toBe(before);
  expect((await take(list('N0;;885;2010'))).doors.size).toBe(4);
});

test('merging adds and updates, removes nothing, and a blank cell erases nothing', async () => {
  const { take, review } = await imported();
  const second = list('t1;;900;2010;', 'T4;Glas;760;2010;0');
  expect((await review(second, 'merge')).tally).toEqual({ added: 1, changed: 1, removed: 0, same: 0 });
  const state = await take(second);
  expect(numbers(activeDoors(state))).toEqual(['T1', 'T2', 'T3', 'T4']);
  expect(nominalOf(doorByNumber(state, 'T1'))).toMatchObject({ type: 'Holz', widthMm: 900, buildUpMm: 80 });
});

test('a value changed on site is overwritten only where the user says so', async () => {
  const { take, edit, review } = await imported();
  await edit((state) => activeDoors(state).flatMap((door) => editNominal(door, { widthMm: 950 })));
  const second = list('T1;Holz;900;2010;80', 'T2;Holz;900;2010;80', 'T3;Stahl;1010;2260;80');
  const { disputed } = await review(second, 'merge');
  expect(disputed.map(({ door, field }) => `${door.number} ${field}`)).toEqual(['T1 widthMm', 'T2 widthMm']);

  const doors = activeDoors(await take(second, { overwritten: [disputeKey(disputed[1].door, 'widthMm')] }));
  expect(doors.map((door) => nominalOf(door).widthMm)).toEqual([950, 900, 950]);
  expect(doors.map(changedFields)).toEqual([['widthMm'], [], ['widthMm']]);
});

test('replacing keeps the site work of doors that stay, go and come back', async () => {
  const { take, edit, review } = await imported();
  await edit(() => [
    put('door', 'list:t1', { 'width.1': measured(880) }),
    put('door', 'list:t2', { 'width.1': measured(870) }),
    ...addDoor('found', 'X1', NOMINAL),
  ]);
  const second = list('T1;;900;2010;80');
  expect(await review(second, 'replace')).toMatchObject({ kept: [{ number: 'T2' }], removed: [{ number: 'T3' }] });

  const replaced = await take(second, { mode: 'replace' });
  expect(numbers(activeDoors(replaced))).toEqual(['T1', 'X1']);
  expect(numbers(droppedDoors(replaced))).toEqual(['T2']);
  expect(nominalOf(doorByNumber(replaced, 'T1')).type).toBe('');

  const restored = activeDoors(await take(FIRST));
  expect(restored.map((door) => door['width.1']?.valueMm)).toEqual([880, 870, undefined, undefined]);
});

test('a door added on site becomes the listed door of its number', async () => {
  const { take, edit } = await imported();
  await edit(() => addDoor('found', 'T4', { ...NOMINAL, room: 'Attic' }));
  const state = await take(list('T4;Glas;885;2100;80'));
  expect(state.doors.size).toBe(4);
  expect(nominalOf(state.doors.get('found'))).toMatchObject({ type: 'Glas', widthMm: 900, room: 'Attic' });
  expect(changedFields(state.doors.get('found'))).toEqual(['widthMm']);
});

test('a new build-up recomputes heights from the raw floor, and one that leaves no height saves nothing', async () => {
  const { take, edit, state } = await imported();
  const reference = { datum: 'rawFloor', readingMm: 2180, offsetMm: -80 };
  await edit(() => [put('door', 'list:t1', { 'height.1': measured(2100, { reference }) })]);
  const after = await take(list('T1;Holz;885;2010;120'));
  expect(doorByNumber(after, 'T1')['height.1']).toMatchObject({ valueMm: 2060, reference: { offsetMm: -120 } });

  await expect(take(list('T1;Holz;885;2010;3000'))).rejects.toMatchObject({ code: 'buildUpTooThick' });
  expect(await state()).toBe(after);
});

test('the header proposes the size basis, and for a leaf the user chooses once', async () => {
  const { state, preview, take } = await listOrder(await newTablet());
  const basisFor = async (header) =>
    proposeSizeBasis(await state(), (await preview(`Nr;${header}\n1;860/1985`)).layout.sizeKind);
  expect(await basisFor('Rohbaumaß')).toEqual({ kind: 'asListed' });
  expect(await basisFor('Baurichtmaß')).toEqual({ kind: 'modular' });
  expect(await basisFor('Türblattmaß')).toBeNull();
  await take('Nr;Türblattmaß\n1;860/1985', { sizeBasis: { kind: 'rebatedLeaf' } });
  expect(await basisFor('Türblattmaß')).toEqual({ kind: 'rebatedLeaf' });
  expect(await basisFor('Durchgangsmaß')).toBeNull();
});

test('columns, units and the encoding are remembered, but a unit is not forced on other figures', async () => {
  const tablet = await newTablet();
  const choices = {
    encoding: 'windows-1252',
    mapping: { number: 0, widthMm: 2, heightMm: 1 },
    units: { heightMm: 'in' },
  };
  await (await listOrder(tablet)).take('Merk;Hoogte;Breedte\nD1;84;36', { choices });

  const { preview } = await listOrder(tablet);
  expect(await preview('MERK;HOOGTE;BREEDTE\nD2;80;30')).toMatchObject({
    source: { encoding: 'windows-1252' },
    doors: [{ number: 'D2', nominal: { widthMm: 762, heightMm: 2032 } }],
  });
  expect((await preview('Merk;Hoogte;Breedte\nD3;2315;930')).problem).toMatchObject({ kind: 'unit' });
  expect((await preview('Merk;Breedte;Hoogte\nD4;30;80')).problem).toEqual({ kind: 'noNumberColumn' });
});

const sizes = (state) =>
  activeDoors(state)
    .map(nominalOf)
    .map(({ widthMm, heightMm }) => `${widthMm}x${heightMm}`);

test.each([
  ['its header', 'Tür;Türblatt Breite;Türblatt Höhe\nT1;735;1985'],
  ['its figures', 'Tür;Breite;Höhe\nT1;860;1985'],
])('sizes that stay are converted where a list is on another basis by %s', async (_, leaves) => {
  const { take, edit } = await imported();
  await edit((state) => [
    ...editNominal(doorByNumber(state, 'T1'), { widthMm: 1010 }),
    ...addDoor('found', 'X1', NOMINAL),
  ]);
  const sizeBasis = { kind: 'rebatedLeaf' };
  const state = await take(leaves, { sizeBasis });
  expect(sizes(state)).toEqual(['985x1985', '860x1990', '985x2115', '875x2080']);
  expect(activeDoors(state).map(changedFields)).toEqual([['widthMm'], [], [], []]);
  expect(await take(leaves, { sizeBasis })).toBe(state);
});

test('the same figures on another basis correct the basis and convert nothing', async () => {
  const state = await (await imported()).take('Tür;Baurichtmaß\nT1;885/2010');
  expect([state.order.sizeBasis.kind, ...sizes(state)]).toEqual(['modular', '885x2010', '885x2010', '1010x2135']);
});

test('a value that a list and another tablet change differently is a conflict, which no import settles', async () => {
  const { tablet, orderId, take, state } = await imported();
  const site = await newTablet();
  await passAsFile(tablet, site, orderId);
  const onSite = [{ widthMm: 900 }, { buildUpMm: 100 }, { widthMm: 1135, room: 'Attic' }];
  await editOrder(site.store, orderId, (now) =>
    activeDoors(now).flatMap((door, index) => editNominal(door, onSite[index])),
  );
  await take(list('T1;Holz;1010;2010;80', 'T2;Holz;885;2010;150', 'T3;Stahl;1135;2260;80'));
  await passAsFile(site, tablet, orderId);
  const open = ({ conflicts }) =>
    conflicts
      .map(({ entityId, field, options }) => [entityId, field, ...options.map(({ value }) => value).sort()])
      .sort();
  const expected = [
    ['list:t1', 'edited.widthMm', 900, undefined],
    ['list:t2', 'edited.buildUpMm', 100, undefined],
  ];
  expect(open(await state())).toEqual(expected);
  expect(open(await take(list('T1;Holz;1260;2010;80')))).toEqual(expected);
});

test('a gate that was found on site is exported among centimetres so that it can be imported again', async () => {
  const tablet = await newTablet();
  const { orderId, take, preview } = await listOrder(tablet);
  for (const content of ['Tür;B [cm];H [cm]\nT1;88,5;201', 'Tür;Größe [cm]\nT1;88,5/201']) {
    await take(content, { mode: 'replace' });
    const state = await editOrder(tablet.store, orderId, () => addDoor('gate', 'X1', { ...NOMINAL, widthMm: 5000 }));
    const { doors } = await preview(await exportDoorList(tablet, state, 'csv', wordingFor('en', 'mm'), unwatched));
    expect(doors.map(({ nominal }) => nominal.widthMm)).toEqual([885, 5000]);
  }
});

test('a door that another tablet adds on the old basis is converted once', async () => {
  const { tablet, orderId, take, state } = await imported();
  const site = await newTablet();
  await passAsFile(tablet, site, orderId);
  await take('Tür;Türblattmaß\nT1;860/1985', { sizeBasis: { kind: 'rebatedLeaf' } });
  for (const number of ['X1', 'X2']) {
    await editOrder(site.store, orderId, () => addDoor(number, number, NOMINAL));
    await passAsFile(site, tablet, orderId);
  }
  await editOrder(site.store, orderId, () => addDoor('X3', 'X3', NOMINAL));
  await passAsFile(tablet, site, orderId);
  await passAsFile(site, tablet, orderId);
  expect(sizes(await state()).slice(3)).toEqual(['875x2080', '875x2080', '875x2080']);
  expect((await state()).conflicts).toEqual([]);
});

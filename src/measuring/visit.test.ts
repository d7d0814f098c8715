import { expect, test } from 'vitest';
import { measured, newOrder, newTablet } from '../../test/support/tablet';
import { readOrder } from '../data/order-state';
import { SETTINGS, updatePreference } from '../data/preferences';
import { changedFields, nominalOf } from '../domain/doors/door';
import { editNominal } from '../domain/doors/edit-nominal';
import { listedDoorId } from '../domain/doors/number';
import { setFloorBuildUp } from '../domain/measuring/enter';
import { copyOf } from '../domain/measuring/transfer';
import { startVisit } from './visit';

async function site(doors = { A: {} }) {
  const { store } = await newTablet();
  const { order } = await newOrder({ store }, doors);
  return {
    visit: async (number = 'A') => startVisit(store, await readOrder(store, order.id), listedDoorId(number)),
    door: async (number = 'A') => (await readOrder(store, order.id)).doors.get(listedDoorId(number)),
    set: (values) => updatePreference(store, SETTINGS, (saved) => ({ ...saved, ...values })),
  };
}

test('shots in quick succession fill the fields in turn, and one too many goes nowhere', async () => {
  const at = await site();
  const visit = await at.visit();
  const outcomes = await Promise.all([905, 10_001, 2115, 125, 777].map((mm) => visit.enter(measured(mm))));
  expect(outcomes).toEqual(['ok', 'outOfRange', 'warning', 'ok', 'notArmed']);
  expect(await at.door()).toMatchObject({
    'width.1': { valueMm: 905 },
    'height.1': { valueMm: 2115 },
    'wall.1': { valueMm: 125 },
  });
});

test('an error keeps its field armed, also where another point governs, and undo steps back', async () => {
  const at = await site();
  const visit = await at.visit();
  await visit.changeMethod({ severalOpening: true });
  await visit.enter(measured(900));
  expect(await visit.enter(measured(2100))).toBe('error');
  expect(visit.snapshot().armed).toBe('width.2');
  await visit.enter(measured(901));
  await visit.undo();
  expect([visit.snapshot().armed, (await at.door())['width.2'].valueMm]).toEqual(['width.2', 2100]);
  await visit.undo();
  expect(await at.door()).not.toHaveProperty(['width.2']);
});

test('datum and points carry over on the floor, and not to another', async () => {
  const at = await site({ A: { floor: 'EG' }, B: { floor: 'eg ' }, C: { floor: 'OG' } });
  await (await at.visit()).changeMethod({ datum: 'metreMark', severalOpening: true });
  for (const number of ['B', 'C']) await (await at.visit(number)).enter(measured(900));
  expect((await at.door('B')).method).toMatchObject({ datum: 'metreMark', severalOpening: true });
  expect((await at.door('C')).method).toMatchObject({ datum: null, severalOpening: false });
});

test("a door's build-up recomputes its height; the default rewrites nothing", async () => {
  const at = await site();
  const visit = await at.visit();
  await visit.changeMethod({ datum: 'rawFloor' });
  visit.arm('height.1');
  expect(await visit.enter(measured(2180))).toBe('needsBuildUp');
  await at.set({ defaultBuildUpMm: 80 });
  await visit.enter(measured(2180));
  await at.set({ defaultBuildUpMm: 50 });
  expect((await at.door())['height.1']).toMatchObject({ valueMm: 2100, reference: { readingMm: 2180, offsetMm: -80 } });

  await visit.edit((door, state) => setFloorBuildUp(state, door, 0, 'all'));
  expect((await at.door())['height.1'].valueMm).toBe(2180);
  await visit.edit((door) => editNominal(door, { buildUpMm: null }, 50));
  expect((await at.door())['height.1'].valueMm).toBe(2130);
  await expect(visit.edit((door) => editNominal(door, { buildUpMm: 2180 }))).rejects.toMatchObject({
    code: 'buildUpTooThick',
  });
});

test('raising the flag after the shot applies it, but never to a transferred height', async () => {
  const at = await site({ A: { buildUpMm: 80 }, B: { buildUpMm: 80 } });
  const first = await at.visit();
  first.arm('height.1');
  await first.enter(measured(2180));
  await first.changeMethod({ datum: 'rawFloor' });
  const door = await at.door();
  expect(door['height.1'].valueMm).toBe(2100);

  const second = await at.visit('B');
  second.arm('height.1');
  await second.enter(copyOf({ door, point: 'height.1', measurement: door['height.1'] }, 1));
  await second.changeMethod({ datum: 'metreMark' });
  expect((await at.door('B'))['height.1']).toMatchObject({ valueMm: 2100, origin: { doorNumber: 'A' } });
});

test('from the metre mark, the upward reading gives the height and the downward one the build-up', async () => {
  const at = await site();
  const visit = await at.visit();
  await visit.changeMethod({ datum: 'metreMark' });
  visit.arm('height.1');
  expect(await visit.enter(measured(9500))).toBe('resultOutOfRange');
  await visit.enter(measured(1100));
  visit.arm('downward');
  expect(await visit.enter(measured(990))).toBe('aboveFloor');
  await visit.enter(measured(1085));
  const door = await at.door();
  expect([door['height.1'].valueMm, nominalOf(door).buildUpMm]).toEqual([2100, 85]);
});

test('a nominal value that is changed back is no change', async () => {
  const at = await site({ A: { wallMm: 125 } });
  const visit = await at.visit();
  await visit.edit((door) => editNominal(door, { widthMm: 885, wallMm: null }));
  expect(changedFields(await at.door())).toEqual(['widthMm', 'wallMm']);
  await visit.edit((door) => editNominal(door, { widthMm: 900 }));
  expect(changedFields(await at.door())).toEqual(['wallMm']);
});

test('choosing a datum keeps the height armed until it has a good value', async () => {
  const at = await site({ A: { buildUpMm: 80 } });
  const visit = await at.visit();
  visit.arm('height.1');
  await visit.changeMethod({ datum: 'rawFloor' });
  expect(visit.snapshot().armed).toBe('height.1');
  await visit.enter(measured(2180));
  await visit.changeMethod({ datum: 'metreMark' });
  await visit.enter(measured(1102));
  expect([(await at.door())['height.1'].valueMm, visit.snapshot().armed]).toEqual([2102, 'wall.1']);
});

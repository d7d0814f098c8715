import { expect, test } from 'vitest';
import { openMemorySql } from '../../dev/node/sql';
import { measured, newOrder, newTablet, NOMINAL } from '../../test/support/tablet';
import { addDoor } from '../domain/doors/edit-nominal';
import { listedDoorId } from '../domain/doors/number';
import { errorCodeOf } from '../domain/errors';
import { put, remove } from '../domain/merge/edit';
import { markDone } from '../domain/order/progress';
import { orderListQuery } from './order-list';
import { readOrder } from './order-state';
import { editOrder } from './write-order';

const T1 = listedDoorId('T-1');
const measure = (values) => () => [put('door', T1, values)];

test('a restart reads exactly what was saved, whatever the text', async () => {
  const sql = await openMemorySql();
  const tablet = await newTablet({ sql });
  const doors = Object.fromEntries(
    Array.from({ length: 2500 }, (_, i) => [`T-${i}`, { room: `"Łódź" \\ \0 ⁵ 🚪 ${i}` }]),
  );
  const { order } = await newOrder(tablet, { ...doors, '007': {}, "Ü'; --": {} });
  const saved = await editOrder(tablet.store, order.id, measure({ 'width.1': measured(905), 'edited.wallMm': null }));
  expect(await readOrder((await newTablet({ sql })).store, order.id)).toEqual(saved);
});

test('a save made during a failing import is kept, and nothing of the import is', async () => {
  const sql = await openMemorySql();
  const tablet = await newTablet({ sql });
  const { order } = await newOrder(tablet, { 'T-1': {} });
  const doors = Array.from({ length: 600 }, (_, i) => addDoor(`id${i}`, `N${i}`, { ...NOMINAL, widthMm: 599 - i }));
  const failing = editOrder(tablet.store, order.id, () => doors.flat());
  const saving = editOrder(tablet.store, order.id, measure({ 'width.1': measured(905) }));
  await expect(failing).rejects.toThrow();
  await saving;
  const { doors: kept } = await readOrder((await newTablet({ sql })).store, order.id);
  expect([...kept.values()]).toMatchObject([{ number: 'T-1', 'width.1': { valueMm: 905 } }]);
});

test('a full disk is named as the cause, and saving works again once there is room', async () => {
  const sql = await openMemorySql();
  const tablet = await newTablet({ sql });
  const before = await newOrder(tablet, { 'T-1': {} });
  const save = () => editOrder(tablet.store, before.order.id, measure({ reportText: 'x'.repeat(200_000) }));
  await sql.script('PRAGMA max_page_count = 1');
  expect(await save().catch(errorCodeOf)).toBe('diskFull');
  expect(await readOrder(tablet.store, before.order.id)).toBe(before);
  await sql.script('PRAGMA max_page_count = 100000');
  expect((await save()).doors.get(T1).reportText).toHaveLength(200_000);
});

test('writing what is already there adds no change, and a deleted door starts afresh', async () => {
  const tablet = await newTablet();
  const { order } = await newOrder(tablet, { 'T-1': {} });
  const edit = (decide) => editOrder(tablet.store, order.id, decide);
  const once = await edit(measure({ obstacle: 'notBuilt' }));
  expect(await edit(measure({ obstacle: 'notBuilt', recheck: undefined }))).toBe(once);
  expect((await edit(() => [remove('door', T1)])).doors.size).toBe(0);
  expect((await edit(() => addDoor(T1, 'T-1', NOMINAL))).doors.get(T1)).toEqual({
    id: T1,
    number: 'T-1',
    original: { nominal: NOMINAL },
  });
});

test('an order goes from draft to done, and a later edit reopens it', async () => {
  const tablet = await newTablet();
  const { order } = await newOrder(tablet);
  const after = async (decide) => {
    await editOrder(tablet.store, order.id, decide);
    const [{ status, percent }] = await tablet.store.queries.query(orderListQuery(tablet.store));
    return `${status} ${percent}`;
  };
  expect(await after(() => [])).toBe('draft 0');
  expect(await after(() => [...addDoor(T1, 'T-1', NOMINAL), ...addDoor('other', 'T-2', NOMINAL)])).toBe('ready 0');
  expect(await after(measure({ 'width.1': measured(900) }))).toBe('inProgress 0');
  expect(await after(measure({ 'height.2': measured(2100) }))).toBe('inProgress 50');
  expect(await after(markDone)).toBe('done 50');
  expect(await after(measure({ reported: true }))).toBe('inProgress 50');
});

test('a newer database is refused and left as it is', async () => {
  const sql = await openMemorySql();
  await sql.script('CREATE TABLE future (x); PRAGMA user_version = 999');
  await expect(newTablet({ sql })).rejects.toMatchObject({ code: 'databaseNewer' });
  expect(await sql.rows('SELECT name FROM sqlite_schema', [])).toEqual([['future']]);
});

import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';
import { openMemorySql } from '../../dev/node/sql';
import { planOrder } from '../../test/support/plan-order';
import { atDoors, doorAt, planPdf, tagNumbers } from '../../test/support/plan-pdf';
import { newTablet, NOMINAL } from '../../test/support/tablet';
import { readOrder } from '../data/order-state';
import { addDoor } from '../domain/doors/edit-nominal';
import { listedDoorId } from '../domain/doors/number';
import { put } from '../domain/merge/edit';
import { placePin, removePin, settlePin } from '../domain/plans/place-pin';
import { pinCountOn } from '../domain/plans/placements';
import { MAX_PLAN_BYTES } from '../domain/plans/plan';
import { reviewList } from '../domain/plans/questions';
import { unwatched } from '../domain/task';
import { checkPlanFile, finishImports } from './import-plan';
import { matchPlans } from './match-plans';

const THREE_SHEETS = tagNumbers(3).map((number) => atDoors([number]));

test('a refused or cancelled import leaves nothing behind', async () => {
  const sql = await openMemorySql();
  const order = await planOrder(tagNumbers(3), { sql });
  const locked = await PDFDocument.load(await planPdf(THREE_SHEETS));
  locked.encrypt({ userPassword: 'secret' });
  const controller = new AbortController();
  const cancelling = { signal: controller.signal, report: () => controller.abort() };

  await expect(checkPlanFile(order.tablet, { size: MAX_PLAN_BYTES + 1 })).rejects.toThrow('planTooLarge');
  await expect(order.import(Buffer.from('%PDF-1.7 and no more'))).rejects.toThrow('planDamaged');
  await expect(order.import(await locked.save())).rejects.toThrow('planLocked');
  await expect(order.import(THREE_SHEETS, {}, cancelling)).rejects.toThrow('cancelled');

  const { plans, pins } = await order.state();
  expect([...plans, ...pins]).toEqual([]);
  expect(await order.tablet.files.list(order.id)).toEqual([]);
  expect(await sql.rows('select * from plan_text', [])).toEqual([]);
});

test('the first sheet’s pins are saved before the rest is read, and a killed import is finished later', async () => {
  const sql = await openMemorySql();
  const order = await planOrder(tagNumbers(3), { sql });
  const { planText, files } = order.tablet;
  const readPage = (uri, page) => (page === 1 ? planText.readPage(uri, page) : new Promise(() => undefined));
  order.tablet.planText = { pageSizes: planText.pageSizes, readPage };
  void order.import(THREE_SHEETS);
  await expect.poll(async () => Object.keys(await order.pins()), { timeout: 30_000 }).toEqual(['T-01']);

  const restarted = { ...(await newTablet({ sql })), files };
  await finishImports(restarted, order.id);
  const { plans, pins } = await readOrder(restarted.store, order.id);
  expect([...plans.values()]).toMatchObject([{ hasText: true }]);
  expect(pins.size).toBe(3);
});

test('matching follows the list, from the stored text, and leaves the user’s pins alone', async () => {
  const order = await planOrder(['D100', 'D200']);
  const planId = await order.import([atDoors(['D100', 'D200', 'D300'])]);
  await order.tablet.files.remove(order.id);
  await order.edit(() => [
    ...placePin(planId, listedDoorId('D100'), { page: 1, x: 0.5, y: 0.5 }),
    ...removePin(planId, listedDoorId('D200')),
    ...addDoor('found', 'd300', NOMINAL),
  ]);
  await matchPlans(order.tablet, order.id, unwatched);
  expect(await order.pins()).toEqual({
    D100: expect.objectContaining({ x: 600, y: 400 }),
    d300: expect.objectContaining(doorAt(2)),
  });

  await order.edit(() => [put('door', 'found', { number: 'D400' })]);
  await matchPlans(order.tablet, order.id, unwatched);
  expect(Object.keys(await order.pins())).toEqual(['D100']);
});

test('an order that came without its text reads it again and stays unchanged', async () => {
  const sql = await openMemorySql();
  const order = await planOrder(tagNumbers(3), { sql });
  await order.import(THREE_SHEETS);
  const before = await order.state();
  await sql.script('delete from plan_text');
  await matchPlans(order.tablet, order.id, unwatched);
  expect(await order.state()).toBe(before);
  expect(await sql.rows('select page from plan_text order by page', [])).toEqual([[1], [2], [3]]);
});

test('a door on two current PDFs is asked about, and the answer leaves it on one', async () => {
  const order = await planOrder(tagNumbers(3));
  const west = await order.import([atDoors(['T-01', 'T-02'])]);
  const east = await order.import([atDoors(['T-02', 'T-03'])], { floorLabel: 'ground ', versionLabel: 'a' });
  const [{ door, options }, ...others] = reviewList(await order.state());
  expect([door.number, options.length, others]).toEqual(['T-02', 2, []]);

  const { hit } = options.find(({ plan }) => plan.id === east);
  const state = await order.edit((now) => settlePin(now, door.id, { ...hit, planId: east }));
  expect([reviewList(state), pinCountOn(state, west), pinCountOn(state, east)]).toEqual([[], 1, 2]);
});

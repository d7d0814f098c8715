import { expect, test } from 'vitest';
import { afterRestart, measure, onlineTablet, passAsFile } from '../../test/support/handover';
import { planOrder } from '../../test/support/plan-order';
import { atDoors } from '../../test/support/plan-pdf';
import { measured } from '../../test/support/tablet';
import { readOrder } from '../data/order-state';
import { editOrder } from '../data/write-order';
import { listedDoorId } from '../domain/doors/number';
import { placePin } from '../domain/plans/place-pin';
import { deletePlan } from '../plans/versions';

const NUMBERS = Array.from({ length: 12 }, (_, index) => `D${200 + index}`);
/** The drawing lies 50 points further right, and its first three doors have moved. */
const REVISED = atDoors(NUMBERS, { dx: 50 }).map((text, index) => (index < 3 ? { ...text, y: text.y + 70 } : text));
const WIDTH = { 'width.1': measured(900) };

async function handedOver() {
  const order = await planOrder([...NUMBERS, 'Hatch']);
  const [office, site] = [order.tablet, await onlineTablet(null)];
  const planId = await order.import([atDoors(NUMBERS)]);
  const pass = (from, to) => passAsFile(from, to, order.id);
  await pass(office, site);
  const pinHatch = (x) =>
    editOrder(site.store, order.id, () => placePin(planId, listedDoorId('Hatch'), { page: 1, x, y: 0.5 }));
  const marked = async ({ store }) =>
    [...(await readOrder(store, order.id)).doors.values()].flatMap(({ number, recheck }) => (recheck ? number : []));
  return { order, office, site, planId, pass, pinHatch, marked };
}

test.each(['office', 'site'])('work on a replaced plan is carried over once when the %s merges', async (merging) => {
  const { order, office, site, pass, pinHatch, marked } = await handedOver();
  await measure(site, order.id, 'D200', WIDTH);
  await pinHatch(0.25);
  await pass(site, office);
  await order.import([REVISED], { versionLabel: 'B' });
  await measure(office, order.id, 'D200', { recheck: undefined });
  for (const number of ['D201', 'D205']) await measure(site, order.id, number, WIDTH);
  await pinHatch(0.5);

  const [from, to] = merging === 'office' ? [site, office] : [office, site];
  await pass(from, to);
  expect(await marked(to)).toEqual(['D201']);
  const checked = await measure(to, order.id, 'D201', { recheck: undefined });
  await pass(from, to);
  expect(await readOrder(to.store, order.id)).toBe(checked);

  await pass(to, from);
  await measure(site, order.id, 'D202', WIDTH);
  await pass(site, office);
  expect([await marked(office), await marked(site), (await order.state()).conflicts]).toEqual([[], [], []]);
  expect((await order.pins()).Hatch).toMatchObject({ x: 650, y: 400, asks: 'carried' });
});

test.each([
  ['the new plan’s text', 'insert into "plan_text"'],
  ['the mark', '"recheck"'],
])('a merge that cannot save %s saves nothing, and the next try marks the moved door', async (_, failing) => {
  const { order, office, site, pass, marked } = await handedOver();
  await order.import([REVISED], { versionLabel: 'B' });
  for (const number of ['D201', 'D205']) await measure(site, order.id, number, WIDTH);
  const before = await afterRestart(site, order.id);
  site.before = (kind, _, args) =>
    kind === 'sql' && String(args).includes(failing) && Promise.reject(new Error('Full'));
  await expect(pass(office, site)).rejects.toThrow();
  expect(await afterRestart(site, order.id)).toEqual(before);

  site.before = () => undefined;
  await pass(office, site);
  expect(await marked(site)).toEqual(['D201']);
});

test('where both sides lack the new PDF, each door that was measured meanwhile is marked', async () => {
  const { order, office, site, pass, marked } = await handedOver();
  await measure(site, order.id, 'D206', WIDTH);
  await pass(site, office);
  const planId = await order.import([REVISED], { versionLabel: 'B' });
  await office.files.remove(order.id, (await order.state()).plans.get(planId).file);
  for (const number of ['D201', 'D205']) await measure(site, order.id, number, WIDTH);
  expect(await pass(office, site)).toMatchObject({ outcome: 'merged', filesLacking: 1 });
  expect(await marked(site)).toEqual(['D201', 'D205']);
});

test('a moved door is marked even if the office deleted the plan that it was measured on', async () => {
  const { order, office, site, planId, pass, marked } = await handedOver();
  await deletePlan(office, order.id, planId);
  await order.import([REVISED]);
  await measure(site, order.id, 'D201', WIDTH);
  await pass(site, office);
  expect(await marked(office)).toEqual(['D201']);
});

test('a floor’s only plan is in use again if a pin kept it from deletion', async () => {
  const { order, office, site, planId, pass, pinHatch } = await handedOver();
  await deletePlan(office, order.id, planId);
  await pinHatch(0.5);
  await pass(site, office);
  expect(Object.keys(await order.pins())).toEqual([...NUMBERS, 'Hatch']);
  await order.import([REVISED], { versionLabel: 'B', makeCurrent: false });
  expect((await order.pins()).Hatch).toMatchObject({ x: 600, asks: false });
});

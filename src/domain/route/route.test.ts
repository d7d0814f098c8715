import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newOrder, newTablet } from '../../../test/support/tablet';
import { editOrder } from '../../data/write-order';
import { listedDoorId } from '../doors/number';
import { put } from '../merge/edit';
import { pinId } from '../plans/pin';
import { planRoute } from './plan-route';
import { nearestNeighbour, walkingOrder } from './walking-order';
import { neighboursOf, walksOf } from './walks';

const lengthOf = (walk) =>
  walk.slice(1).reduce((sum, { x, y }, i) => sum + Math.hypot(x - walk[i].x, y - walk[i].y), 0);

test('a route starts at the start, visits each door once, and is never longer than nearest neighbour', () => {
  const places = fc.array(fc.record({ x: fc.nat(40), y: fc.nat(40) }), { minLength: 1, maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(places, (given) => {
      const order = walkingOrder(given);
      expect(order[0]).toBe(0);
      expect(order.toSorted((a, b) => a - b)).toEqual([...given.keys()]);
      expect(lengthOf(order.map((index) => given[index]))).toBeLessThanOrEqual(
        lengthOf(nearestNeighbour(given)) + 1e-6,
      );
    }),
    { seed: 1 },
  );
});

test("distances respect the sheet's shape, and unplaced doors go last on their floor", async () => {
  const { store } = await newTablet();
  const doors = {
    A: { floor: 'EG' },
    B: { floor: 'EG' },
    C: { floor: 'EG' },
    D: { floor: 'EG' },
    E: { floor: 'Roof' },
  };
  const { order } = await newOrder({ store }, doors);
  const sheet = {
    versionLabel: 'A',
    title: '',
    file: `${'0'.repeat(64)}.pdf`,
    pages: [{ widthPt: 3000, heightPt: 300 }],
    importedAt: 0,
  };
  const placed = await editOrder(store, order.id, () => [
    ...['ground', 'upper'].flatMap((id) => [
      put('plan', id, { ...sheet, floorLabel: id }),
      put('floor', id, { currentVersion: 'A' }),
    ]),
    ...Object.entries({ B: [0, 0], C: [0.2, 0], D: [0, 0.5] }).map(([number, [x, y]]) =>
      put('pin', pinId('ground', listedDoorId(number)), { placed: { page: 1, x, y } }),
    ),
  ]);
  const edits = await planRoute(
    placed,
    walksOf(placed)[0],
    { startId: listedDoorId('B'), skipFinished: true },
    async (places) => walkingOrder(places),
  );
  const walks = walksOf(await editOrder(store, order.id, () => edits));
  expect(walks.map((walk) => walk.doors.map((door) => door.number))).toEqual([['B', 'D', 'C', 'A'], ['E']]);
});

test('without a plan, Next goes by number as people count', async () => {
  const state = await newOrder(await newTablet(), { 'T-10': {}, 't-2': {}, 'T-1': {} });
  expect(neighboursOf(state, listedDoorId('T-2'), { skipFinished: true })).toMatchObject({
    previous: { number: 'T-1' },
    next: { number: 'T-10' },
  });
});

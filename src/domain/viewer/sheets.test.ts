import { expect, test } from 'vitest';
import { newOrder, newTablet } from '../../../test/support/tablet';
import { editOrder } from '../../data/write-order';
import { listedDoorId } from '../doors/number';
import { put } from '../merge/edit';
import { pinId } from '../plans/pin';
import { placePin } from '../plans/place-pin';
import { floorId } from '../plans/plan';
import { pinsOn, sheetFor, unplacedDoors } from './sheets';

const [A, B, C, D, E, F] = [...'ABCDEF'].map(listedDoorId);
const at = (page) => ({ page, x: 0.5, y: 0.5 });

/** Two floors of three pages. On the lower, A, B and the dropped F are on page 2 and C on page 3. D and E have no pin. */
async function twoFloors() {
  const tablet = await newTablet();
  const { order } = await newOrder(tablet, {
    A: {},
    B: {},
    C: {},
    D: { floor: 'Lower' },
    E: { floor: 'Upper' },
    F: {},
  });
  const pages = Array(3).fill({ widthPt: 842, heightPt: 595 });
  const plan = { versionLabel: '1', title: '', file: `${'0'.repeat(64)}.pdf`, pages, importedAt: 0 };
  return editOrder(tablet.store, order.id, () => [
    ...['Lower', 'Upper'].flatMap((floorLabel) => [
      put('plan', floorLabel, { ...plan, floorLabel }),
      put('floor', floorId(floorLabel), { currentVersion: '1' }),
    ]),
    put('pin', pinId('Lower', A), { match: { hits: [at(2)], confidence: 0.5, ask: true } }),
    ...placePin('Lower', B, at(2)),
    ...placePin('Lower', C, at(3)),
    ...placePin('Lower', F, at(2)),
    put('door', F, { dropped: true }),
  ]);
}

test.each([
  ['no wish', {}, 'Lower', 2],
  ['a pinned door', { doorId: C }, 'Lower', 3],
  ['an unplaced door', { doorId: E }, 'Upper', 1],
  ['a floor', { floorId: floorId('Upper') }, 'Upper', 1],
  ['a page chosen after a door', { doorId: C, planId: 'Lower', page: 1 }, 'Lower', 1],
  ['a page that does not exist', { planId: 'Upper', page: 9 }, 'Upper', 1],
  ['a deleted plan', { planId: 'gone', page: 3 }, 'Lower', 2],
])('the viewer opens on the right sheet for %s', async (_, wish, id, page) => {
  expect(sheetFor(await twoFloors(), wish)).toMatchObject({ plan: { id }, page });
});

test('a sheet shows its own pins, numbered as on the whole route', async () => {
  const state = await twoFloors();
  expect(pinsOn(state, sheetFor(state, {}), [B, C, A])).toMatchObject([
    { door: { id: B }, stop: 1, unconfirmed: false },
    { door: { id: A }, stop: 3, unconfirmed: true },
  ]);
});

test("the plan's own floor comes first among the unplaced doors", async () => {
  const state = await twoFloors();
  expect(unplacedDoors(state, state.plans.get('Upper')).map(({ id }) => id)).toEqual([E, D]);
});

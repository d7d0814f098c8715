import sharp from 'sharp';
import { loadSampleOrder } from '../../dev/sample/load';
import { addFile } from '../../src/data/order-files';
import { editOrder } from '../../src/data/write-order';
import { addDoor, editNominal, removeDoor } from '../../src/domain/doors/edit-nominal';
import { ALL_POINTS } from '../../src/domain/measuring/measurement';
import { withReference } from '../../src/domain/measuring/reference';
import { keep, put } from '../../src/domain/merge/edit';
import { activeDoors } from '../../src/domain/order/doors';
import { unwatched } from '../../src/domain/task';
import { openOrderFile, saveOrderFile } from '../../src/handover/order-file';

/** One side's work, which differs from the other's in every field that a user can change. */
function workOf(state, side) {
  const either = (...values) => values[side];
  const [first, second, third, fourth] = activeDoors(state);
  const [[plan], [floor], [pin]] = [state.plans.values(), state.floors.values(), state.pins.values()];
  const taken = (valueMm) => ({ valueMm, source: either('laser', 'manual'), takenAt: 1_800_000_000_000 });
  const { nominal, row } = second.original;
  const buildUpMm = either(95, 125);
  return [
    put('order', state.order.id, {
      name: either('Clinic', 'Health centre, phase 2'),
      siteLabel: either('', 'South wing'),
      thresholds: { warnMm: either(5, 8), errorMm: 15 },
      sizeBasis: either({ kind: 'modular' }, { kind: 'other', widthMm: 20, heightMm: 10 }),
    }),
    ...editNominal(first, {
      type: either('Steel', 'Glass'),
      widthMm: either(900, 901),
      heightMm: either(2100, 2200),
      wallMm: either(null, 333),
      buildUpMm,
      floor: either('Cellar', 'Attic'),
      room: either('Store', ''),
      handing: either(null, first.original.nominal.handing === 'left' ? 'right' : 'left'),
    }),
    put('door', first.id, {
      ...Object.fromEntries(ALL_POINTS.map((point) => [point, taken(either(905, 880))])),
      'height.1': withReference(taken(either(2180, 2190)), 'rawFloor', -buildUpMm),
      downward: { readingMm: 1000 + buildUpMm, markMm: 1000 },
      accepted: { reason: either('Will be cut out', 'Frame made to fit'), deviationsMm: [5, 0, null] },
    }),
    put('door', second.id, {
      original: {
        nominal: { ...nominal, widthMm: either(761, 762) },
        row: { ...row, cells: row.cells.with(1, either('T30', 'T90')) },
      },
      obstacle: either('notAccessible', 'notBuilt'),
      recheck: either('moved', 'resized'),
      reported: either(true, false),
      reportIssue: either(true, false),
      reportText: either('The lintel is cracked over its whole length and must be looked at.', 'Damp'),
    }),
    ...either(removeDoor(state, fourth.id), [keep('door', third.id)]),
    ...addDoor(`found ${side}`, 'T-0.99', nominal),
    put('door', `found ${side}`, { 'width.1': taken(either(760, 765)) }),
    put('floor', floor.id, {
      currentVersion: either('B', 'C'),
      route: either([first.id, second.id, third.id], [first.id, third.id, second.id]),
    }),
    put('plan', `plan ${side}`, { ...plan, id: undefined, versionLabel: either('B', 'C') }),
    put('pin', pin.id, {
      placed: either(pin.match.hits[0], null),
      dismissedSize: { widthMm: either(885, 1010), heightMm: 2010 },
    }),
    put('attachment', 'photo', {
      text: either('Crack', 'Gap'),
      inReport: either(true, false),
      marks: [
        {
          tool: either('arrow', 'pen'),
          points: [
            [0.1, 0.1],
            [0.8, 0.6],
          ],
        },
      ],
    }),
  ];
}

/** Builds a small order on `office` with every kind of entity, change and conflict. Gives its id. */
export async function disputedOrder(office, site) {
  const orderId = await loadSampleOrder(office, { storeys: 1, doors: 4 }, unwatched);
  const pass = async (from, to) => openOrderFile(to, await saveOrderFile(from, orderId, unwatched), unwatched);
  const jpeg = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'tan' } })
    .jpeg()
    .toBuffer();
  const photo = { file: (await addFile(office, orderId, jpeg, 'jpg')).name, widthPx: 40, heightPx: 30 };
  await editOrder(office.store, orderId, () => [
    put('attachment', 'photo', { doorId: null, createdAt: 1, inReport: true, photo }),
  ]);
  await pass(office, site);
  await editOrder(office.store, orderId, () => [put('attachment', 'photo', { inReport: false })]);
  for (const [side, { store }] of [office, site].entries())
    await editOrder(store, orderId, (state) => workOf(state, side));
  await pass(site, office);
  return orderId;
}

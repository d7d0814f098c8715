import fc from 'fast-check';
import initSqlJs from 'sql.js';
import { expect, test } from 'vitest';
import { sqlOver } from '../../../dev/node/sql';
import { createNodeTablet } from '../../../dev/node/tablet';
import { measured, newOrder, NOMINAL } from '../../../test/support/tablet';
import { readAllChanges } from '../../data/changes';
import { readOrder } from '../../data/order-state';
import { editOrder, receiveChanges } from '../../data/write-order';
import { addDoor, removeDoor } from '../doors/edit-nominal';
import { listedDoorId } from '../doors/number';
import { unwatched } from '../task';
import { choose } from './choices';
import { keep, put } from './edit';
import { readPart, writePart } from './payload';

// Three tablets with real databases work and exchange at random. Each value is written only once,
// so an independent ledger can say which ones somebody knowingly gave up. All others must be there.

const tablet = fc.nat(2);
const stepOf = (act, weight) => ({
  weight,
  arbitrary: fc.record({ act: fc.constant(act), on: tablet, from: tablet, pick: fc.nat(5), clock: fc.nat(3) }),
});
const ACTS = { measure: 5, receive: 4, clear: 1, note: 1, add: 1, remove: 2, import: 2, choose: 2 };
const histories = fc.array(fc.oneof(...Object.entries(ACTS).map((act) => stepOf(...act))), {
  minLength: 10,
  maxLength: 30,
  size: 'max',
});

async function partsOf({ store }, orderId) {
  const parts = [];
  await readAllChanges(store, orderId, unwatched, (changes) => parts.push(readPart(writePart(changes))));
  return parts;
}

const widthsInConflict = (state, doorId) =>
  state.conflicts
    .filter(({ entityId, field }) => entityId === doorId && field === 'width.1')
    .flatMap(({ options }) => options.map(({ value }) => value?.valueMm));
const widthsOf = (state, door) => [door['width.1']?.valueMm, ...widthsInConflict(state, door.id)];
const notesOf = (state, door) =>
  [...state.attachments.values()].flatMap(({ id, doorId }) => (doorId === door.id ? id : []));
const workOn = (state, door) => [door.id, ...widthsOf(state, door), ...notesOf(state, door)];

/** What a step writes, what work that records, and what its user saw and gave up. */
function decide({ act, pick }, state, serial) {
  if (act === 'add') return { edits: addDoor(`door ${serial}`, `N-${pick % 2}`, NOMINAL), records: `door ${serial}` };
  if (act === 'import')
    return { edits: addDoor(listedDoorId('T-1'), 'T-1', { ...NOMINAL, widthMm: 900 + (pick % 2) }) };
  const door = [...state.doors.values()][pick] ?? [...state.doors.values()][0];
  if (!door) return { edits: [] };
  const shown = [door['width.1']?.valueMm];
  if (act === 'measure')
    return { edits: [put('door', door.id, { 'width.1': measured(serial) })], records: serial, givesUp: shown };
  if (act === 'clear') return { edits: [put('door', door.id, { 'width.1': undefined })], givesUp: shown };
  if (act === 'remove') return { edits: removeDoor(state, door.id), givesUp: workOn(state, door) };
  if (act === 'note') {
    const note = put('attachment', `note ${serial}`, { doorId: door.id, createdAt: 0, inReport: true, text: 'Damp' });
    return { edits: [note, keep('door', door.id)], records: note.entityId };
  }
  const conflict = state.conflicts[pick % state.conflicts.length];
  if (!conflict) return { edits: [] };
  const chosen = conflict.options[pick % conflict.options.length];
  const givesUp = conflict.options.filter((option) => option !== chosen).map(({ value }) => value?.valueMm);
  return { edits: choose(state, conflict, chosen.value), givesUp };
}

async function play(steps, databases) {
  let clock = 0;
  const [fresh, ...tablets] = await Promise.all(
    databases.map((database) => createNodeTablet('', { sql: sqlOver(database), now: () => clock })),
  );
  const orderId = (await newOrder(tablets[0], { 'T-1': {} })).order.id;
  const pass = async (from, to) => receiveChanges(to.store, orderId, await partsOf(from, orderId));
  for (const other of tablets) await pass(tablets[0], other);

  const owed = new Set();
  for (const [index, step] of steps.entries()) {
    clock = step.clock;
    const { store } = tablets[step.on];
    if (step.act === 'receive') await pass(tablets[step.from], tablets[step.on]);
    else {
      const { edits, records, givesUp = [] } = decide(step, await readOrder(store, orderId), index + 1);
      const state = await editOrder(store, orderId, () => edits);
      // However wrong the clock, what was just entered is what is shown.
      if (step.act === 'measure' && records)
        expect(state.doors.get(edits[0].entityId)['width.1'].valueMm).toBe(records);
      if (records) owed.add(records);
      for (const work of givesUp) owed.delete(work);
    }
  }
  return { orderId, tablets, owed, fresh };
}

const comparable = (state) => ({ ...state, conflicts: new Set(state.conflicts) });

test('merging is the same in any order, changes nothing when repeated, and loses nothing', async () => {
  const { Database } = await initSqlJs();
  let conflictCount = 0;
  const property = fc.asyncProperty(histories, async (steps) => {
    const databases = Array.from({ length: 4 }, () => new Database());
    const { orderId, tablets, owed, fresh } = await play(steps, databases);
    const [a, b, c] = await Promise.all(tablets.map((one) => partsOf(one, orderId)));
    const merge = async ({ store }, ...handovers) => {
      for (const parts of handovers) await receiveChanges(store, orderId, parts);
      return readOrder(store, orderId);
    };
    const merged = await merge(tablets[0], b, c);
    for (const other of [await merge(tablets[1], c, a), await merge(tablets[2], b, a), await merge(fresh, c, a, b)])
      expect(comparable(other)).toEqual(comparable(merged));

    expect(await merge(tablets[0], a, c, b, await partsOf(tablets[1], orderId))).toBe(merged);

    const kept = [...merged.doors.values()].flatMap((door) => workOn(merged, door));
    expect(kept).toEqual(expect.arrayContaining([...owed]));
    conflictCount += merged.conflicts.length;
    for (const database of databases) database.close();
  });
  await fc.assert(property, { seed: 6, numRuns: Number(process.env.MERGE_RUNS ?? 60) });
  expect(conflictCount).toBeGreaterThan(20);
});

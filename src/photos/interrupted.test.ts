import { expect, test, vi } from 'vitest';
import { newOrder, newTablet } from '../../test/support/tablet';
import { deleteOrder } from '../data/order-files';
import { editOrder } from '../data/write-order';
import { listedDoorId } from '../domain/doors/number';
import { AppError } from '../domain/errors';
import { put, remove } from '../domain/merge/edit';
import { attachmentsOf } from '../domain/order/doors';
import { unwatched } from '../domain/task';
import { addPendingPhotos, addPhotos, pickPhotos } from './add-photos';
import { filePendingDraft, keepDraft } from './draft';

const doorId = listedDoorId('T-02');

async function encode(uri) {
  if (uri === 'broken') throw new AppError('photoUnreadable');
  return { bytes: new TextEncoder().encode(uri), widthPx: 4, heightPx: 3 };
}

async function withOrder(camera = {}) {
  const tools = { ...(await newTablet()), camera: { encode, ...camera } };
  const { order, revision } = await newOrder(tools, { 'T-01': {}, 'T-02': {} });
  const edit = (...edits) => editOrder(tools.store, order.id, () => edits);
  return { tools, store: tools.store, orderId: order.id, revision, edit };
}

test('a photo taken while Android ended the app goes to its door at the next start', async () => {
  const pick = vi.fn(() => new Promise(() => undefined));
  const { tools, orderId, edit } = await withOrder({ pick, pending: async () => ['lintel'] });
  void pickPhotos(tools, { orderId, doorId }, 'camera');
  await vi.waitFor(() => expect(pick).toHaveBeenCalled());

  tools.store.queries.clear();
  expect(await addPendingPhotos(tools)).toBe(1);
  const [file] = await tools.files.list(orderId);
  expect(attachmentsOf(await edit(), doorId)).toMatchObject([{ inReport: true, photo: { file, widthPx: 4 } }]);
});

test('an unreadable picture does not hold up those chosen with it', async () => {
  const { tools, orderId, edit } = await withOrder();
  expect(await addPhotos(tools, { orderId, doorId: null }, ['a', 'broken', 'b'], unwatched)).toEqual({ unreadable: 1 });
  expect(attachmentsOf(await edit(), null)).toHaveLength(2);
});

test('a report that was being typed enters the order once, as one change', async () => {
  const { store, orderId, revision, edit } = await withOrder();
  for (const text of ['W', 'We', 'Wet']) await keepDraft(store, { orderId, kind: 'door', entityId: doorId, text });
  store.queries.clear();
  await filePendingDraft(store);
  const state = await edit();
  expect([state.doors.get(doorId).reportText, state.revision]).toEqual(['Wet', revision + 1]);

  await edit(put('door', doorId, { reportText: 'Dry' }));
  await filePendingDraft(store);
  expect((await edit()).doors.get(doorId).reportText).toBe('Dry');
});

test('a late caption brings back neither its photo nor its order', async () => {
  const { tools, store, orderId, edit } = await withOrder();
  await addPhotos(tools, { orderId, doorId }, ['a'], unwatched);
  const [{ id }] = attachmentsOf(await edit(), doorId);
  const caption = { orderId, kind: 'attachment', entityId: id, text: 'Lintel' };
  await keepDraft(store, caption);
  await edit(remove('attachment', id));
  await filePendingDraft(store);
  expect((await edit()).attachments.size).toBe(0);

  await keepDraft(store, caption);
  await deleteOrder(tools, orderId);
  await expect(filePendingDraft(store)).resolves.toBeUndefined();
});

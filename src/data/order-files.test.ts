import { expect, test } from 'vitest';
import { newOrder, newTablet } from '../../test/support/tablet';
import { put, remove } from '../domain/merge/edit';
import { addFile, deleteOrder, editAndDiscard } from './order-files';
import { readOrder } from './order-state';
import { changes, entities } from './schema';
import { sweepFiles } from './sweep';
import { editOrder } from './write-order';

async function orderWithOnePhotoTwice(options) {
  const tablet = await newTablet(options);
  const orderId = (await newOrder(tablet)).order.id;
  const { name } = await addFile(tablet, orderId, Uint8Array.of(1), 'jpg');
  const made = await tablet.files.write(orderId, name.replace('.jpg', '.small.jpg'), Uint8Array.of(2));
  const fields = { doorId: null, createdAt: 0, inReport: true, photo: { file: name, widthPx: 1, heightPx: 1 } };
  await editOrder(tablet.store, orderId, () => ['a', 'b'].map((id) => put('attachment', id, fields)));
  return { tablet, orderId, names: [name, made.name] };
}

test('a file goes with the last thing that needs it, and so does what was made from it', async () => {
  const { tablet, orderId, names } = await orderWithOnePhotoTwice();
  await editAndDiscard(tablet, orderId, () => [remove('attachment', 'a')]);
  expect(await tablet.files.list(orderId)).toEqual(names);
  await editAndDiscard(tablet, orderId, () => [remove('attachment', 'b')]);
  expect(await tablet.files.list(orderId)).toEqual([]);
});

test('deleting an order leaves no row and no file', async () => {
  const { tablet, orderId } = await orderWithOnePhotoTwice();
  await deleteOrder(tablet, orderId);
  await expect(readOrder(tablet.store, orderId)).rejects.toMatchObject({ code: 'orderMissing' });
  for (const table of [changes, entities])
    expect(await tablet.store.db.read((tx) => tx.select().from(table))).toEqual([]);
  expect(await tablet.files.folders()).toEqual([]);
});

test('the sweep removes a file that nothing names, but only once it is a day old', async () => {
  let now = Date.now();
  const { tablet, orderId, names } = await orderWithOnePhotoTwice({ now: () => now });
  await addFile(tablet, orderId, Uint8Array.of(3), 'jpg');
  await sweepFiles(tablet);
  expect(await tablet.files.list(orderId)).toHaveLength(3);
  now += 25 * 3600_000;
  await sweepFiles(tablet);
  expect(await tablet.files.list(orderId)).toEqual(names);
});

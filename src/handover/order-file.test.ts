import { readFile, writeFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { addPhoto, afterRestart, onlineTablet, passAsFile, smallOrder } from '../../test/support/handover';
import { measured } from '../../test/support/tablet';
import { editAndDiscard } from '../data/order-files';
import { errorCodeOf } from '../domain/errors';
import { put, remove } from '../domain/merge/edit';
import { unwatched } from '../domain/task';
import { openOrderFile, saveOrderFile } from './order-file';
import { packOrder } from './parcel';
import { receive } from './receive';

async function officeAndSite() {
  const [office, site] = [await onlineTablet(null), await onlineTablet(null)];
  return { office, site, orderId: await smallOrder(office) };
}

test('an order file holds the whole order, and restores a file that has gone missing', async () => {
  const { office, site, orderId } = await officeAndSite();
  const photo = await addPhoto(office, orderId, 'T-2', 'crack');
  await passAsFile(office, site, orderId);
  await site.files.remove(orderId, photo);
  expect(await passAsFile(office, site, orderId)).toMatchObject({ outcome: 'merged', news: { filesRestored: 1 } });
  expect(await afterRestart(site, orderId)).toEqual(await afterRestart(office, orderId));
});

test('a photo that is gone or rotten at the sender holds nothing else back', async () => {
  const { office, site, orderId } = await officeAndSite();
  await office.files.remove(orderId, await addPhoto(office, orderId, 'T-2', 'gone'));
  await office.files.write(orderId, await addPhoto(office, orderId, 'T-2', 'sound'), Buffer.from('mould'));
  expect(await passAsFile(office, site, orderId)).toMatchObject({ news: { measured: 1 }, filesLacking: 2 });
});

test('a deleted photo goes with its file, unless the other side worked on it', async () => {
  const { office, site, orderId } = await officeAndSite();
  await passAsFile(office, site, orderId);
  await editAndDiscard(office, orderId, () => [remove('attachment', 'frame'), remove('attachment', 'sill')]);
  await editAndDiscard(site, orderId, () => [put('attachment', 'sill', { text: 'Cracked' })]);
  await passAsFile(site, office, orderId);
  await passAsFile(office, site, orderId);
  for (const tablet of [office, site]) {
    expect([...(await afterRestart(tablet, orderId)).attachments.keys()]).toEqual(['lintel', 'sill']);
    expect(await tablet.files.list(orderId)).toHaveLength(2);
  }
});

test.each([
  ['is empty', () => ''],
  ['is something else', () => 'Door;Width\n'.repeat(20)],
  ['is cut short', (text) => text.slice(0, -100)],
  ['has another measurement', (text) => text.replace(':905,', ':906,')],
  ['has another photo', (text) => text.replace('lintel', 'lentil')],
])('a file that %s is refused', async (_, damage) => {
  const { office, site, orderId } = await officeAndSite();
  const file = await saveOrderFile(office, orderId, unwatched);
  const damaged = Buffer.from(damage(await readFile(file.uri, 'utf8')));
  await writeFile(file.uri, damaged);
  expect(await openOrderFile(site, { ...file, size: damaged.length }, unwatched).catch(errorCodeOf)).toBe(
    'orderDamaged',
  );
  expect(await afterRestart(site, orderId)).toBeNull();
});

const row = (field, value, replaces = []) => [`new ${field} ${replaces}`, 1, field, replaces, value];
test.each([
  ['a value out of range', 'orderDamaged', ['door', 'list:t-2', [row('width.1', measured(0))]]],
  [
    'a bad value behind a good one',
    'orderDamaged',
    ['door', 'list:t-2', [row('width.1', 'wide'), row('width.1', measured(900), ['new width.1 '])]],
  ],
  ['half a door', 'orderDamaged', ['door', 'half', [row('number', 'T-9')]]],
  ['a second order', 'orderDamaged', ['order', 'other', [row('name', 'Other')]]],
  [
    'a path for a photo',
    'orderDamaged',
    ['attachment', 'sill', [row('photo', { file: '../a.jpg', widthPx: 1, heightPx: 1 })]],
  ],
  ['an unknown field', 'orderNewer', ['door', 'list:t-2', [row('__proto__', {})]]],
  ['an unknown kind', 'orderNewer', ['window', 'w', [row('number', 'F-1')]]],
])('a payload with %s is refused as %s', async (_, code, entity) => {
  const { office, site, orderId } = await officeAndSite();
  const { payload } = await packOrder(office, orderId, unwatched);
  payload.parts.push(JSON.stringify([entity]));
  expect(await receive(site, { payload, files: [] }, unwatched).catch(errorCodeOf)).toBe(code);
  expect(await afterRestart(site, orderId)).toBeNull();
});

test("neither an order's id nor a file's name can lead out of the order's folder", async () => {
  const { office, site, orderId } = await officeAndSite();
  const { payload } = await packOrder(office, orderId, unwatched);
  const bytes = Buffer.from('x');
  const hash = await office.sha256(bytes);
  for (const [folder, name] of [
    ['..', `${hash}.jpg`],
    [orderId, `${hash}/../../a.jpg`],
  ]) {
    const source = { payload: { ...payload, orderId: folder }, files: [{ name, size: 1 }], read: async () => bytes };
    expect(await receive(site, source, unwatched).catch(errorCodeOf)).toBe('orderDamaged');
  }
  expect(await site.files.folders()).toEqual([]);
});

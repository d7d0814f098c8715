import { nodeNetwork } from '../../dev/node/network';
import { openMemorySql } from '../../dev/node/sql';
import { addFile } from '../../src/data/order-files';
import { readOrder } from '../../src/data/order-state';
import { openStore } from '../../src/data/store';
import { editOrder } from '../../src/data/write-order';
import { listedDoorId } from '../../src/domain/doors/number';
import { keep, put } from '../../src/domain/merge/edit';
import { filesOf } from '../../src/domain/order/state';
import { unwatched } from '../../src/domain/task';
import { openOrderFile, saveOrderFile } from '../../src/handover/order-file';
import { measured, newOrder, newTablet } from './tablet';

/** Passes each call of a port's methods through `around(name, call, args)`. */
function intercept(port, around) {
  const entries = Object.entries(port);
  return Object.fromEntries(
    entries.map(([name, method]) => [name, (...args) => around(name, () => method(...args), args)]),
  );
}

/**
 * A tablet that uses the server at `serverUrl`. `requests` lists what it has asked, and `before`
 * hears of each request, statement and file operation first, and can fail it.
 */
export async function onlineTablet(serverUrl) {
  const tablet = { requests: [], before: () => undefined };
  const watched = (port, kind) =>
    intercept(port, async (name, call, args) => {
      if (kind === 'request') tablet.requests.push(name);
      await tablet.before(kind, name, args);
      return call();
    });
  const sql = await openMemorySql();
  const plain = await newTablet({ sql: watched(sql, 'sql') });
  const ports = { files: watched(plain.files, 'file'), network: watched(nodeNetwork, 'request') };
  return Object.assign(tablet, plain, ports, { sql, config: { serverUrl } });
}

export const measure = ({ store }, orderId, number, values) =>
  editOrder(store, orderId, () => [put('door', listedDoorId(number), values)]);

/** The photo's id is its content. */
export async function addPhoto(tablet, orderId, number, content) {
  const { name } = await addFile(tablet, orderId, new TextEncoder().encode(content), 'jpg');
  const doorId = listedDoorId(number);
  const photo = { file: name, widthPx: 4, heightPx: 3 };
  await editOrder(tablet.store, orderId, () => [
    put('attachment', content, { doorId, createdAt: 1, inReport: true, photo }),
    keep('door', doorId),
  ]);
  return name;
}

/** Three doors, one of them measured, and three photos. Gives its id. */
export async function smallOrder(tablet) {
  const { order } = await newOrder(tablet, { 'T-1': { room: '"Łódź" \\ \0 🚪' }, 'T-2': {}, 'T-3': {} });
  await measure(tablet, order.id, 'T-1', { 'width.1': measured(905) });
  for (const content of ['frame', 'lintel', 'sill']) await addPhoto(tablet, order.id, 'T-1', content);
  return order.id;
}

/** The order as a restart would find it, with its files' hashes; null if it is not there. */
export async function afterRestart({ sql, store, files, sha256 }, orderId) {
  const restarted = await openStore(sql, { newId: store.newId, now: store.now });
  const state = await readOrder(restarted, orderId).catch(() => null);
  if (!state) return null;
  const hashOf = async (name) => sha256(await files.read(await files.find(orderId, name)));
  return { ...state, hashes: await Promise.all([...filesOf(state)].sort().map(hashOf)) };
}

export async function passAsFile(from, to, orderId) {
  return openOrderFile(to, await saveOrderFile(from, orderId, unwatched), unwatched);
}

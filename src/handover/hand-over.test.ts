import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { addPhoto, afterRestart, measure, onlineTablet, smallOrder } from '../../test/support/handover';
import { measured } from '../../test/support/tablet';
import { orderListQuery } from '../data/order-list';
import { lastCodeQuery } from '../data/sent';
import { batches } from '../domain/batches';
import { errorCodeOf } from '../domain/errors';
import { unwatched } from '../domain/task';
import { handOver } from './hand-over';
import { receiveByCode } from './receive';

// The office and the site each reach an instance of their own. Both start while the app's modules load.
const starting = vi.hoisted(async () => {
  const { startServer } = await import('../../test/support/server');
  const first = await startServer();
  return [first, await first.addInstance()];
});
let server, second;
beforeAll(async () => {
  [server, second] = await starting;
});
afterAll(() => server.stop());
beforeEach(() => server.sql('delete from rate_limit').then(() => undefined));

async function officeAndSite() {
  const [office, site] = await Promise.all([onlineTablet(server.url), onlineTablet(second.url)]);
  const orderId = await smallOrder(office);
  const send = async (task = unwatched) => (await handOver(office, orderId, task)).code;
  const fetchOrder = (code) => receiveByCode(site, code, unwatched);
  const expectAlike = async () =>
    expect(await afterRestart(site, orderId)).toEqual(await afterRestart(office, orderId));
  return { office, site, orderId, send, fetchOrder, expectAlike };
}

const isUnsent = async ({ store }) => (await store.queries.query(orderListQuery(store)))[0].unsent;
const lastCode = async ({ store }, orderId) => (await store.queries.query(lastCodeQuery(store, orderId)))?.code;

/** Fails the calls that `fails(kind, name, args)` picks, until the result is called. */
function failWhere(tablet, fails) {
  tablet.before = (...call) => fails(...call) && Promise.reject(new Error('Out of order'));
  return () => Object.assign(tablet, { before: () => undefined, requests: [] });
}

const RETRY_PAUSES_MS = [500, 1000, 2000];

/** Skips the pauses between tries, and lists them. Fake timers would also run out the real requests' patience. */
function skipPauses() {
  const [skipped, realSetTimeout] = [[], setTimeout];
  vi.stubGlobal('setTimeout', (run, delayMs, ...args) => {
    const isPause = RETRY_PAUSES_MS.includes(delayMs);
    if (isPause) skipped.push(delayMs);
    return realSetTimeout(run, isPause ? 0 : delayMs, ...args);
  });
  onTestFinished(() => void vi.unstubAllGlobals());
  return skipped;
}

test('an order arrives whole, and only new files travel from then on, in either direction', async () => {
  const { office, site, orderId, send, fetchOrder, expectAlike } = await officeAndSite();
  expect(await isUnsent(office)).toBe(true);
  const code = await send();
  expect(await fetchOrder(code)).toMatchObject({ outcome: 'new', news: { doors: 3, measured: 1, photos: 3 } });
  await expectAlike();
  expect([await isUnsent(office), await isUnsent(site)]).toEqual([false, false]);

  await measure(site, orderId, 'T-2', { 'width.1': measured(880) });
  await addPhoto(site, orderId, 'T-2', 'crack');
  expect(await isUnsent(site)).toBe(true);
  [site.requests, office.requests] = [[], []];
  const { code: back } = await handOver(site, orderId, unwatched);
  const receipt = await receiveByCode(office, back, unwatched);
  expect(receipt).toMatchObject({ outcome: 'merged', news: { doors: 0, measured: 1, photos: 1 } });
  expect([...site.requests, ...office.requests]).toEqual(['postJson', 'putFile', 'get', 'get']);
  expect((await fetchOrder(code)).outcome).toBe('nothingNew');
  await expectAlike();
  expect(await (await fetch(`${server.url}/handover/${back}`)).text()).not.toMatch(new RegExp(`${code}|tablet-`));
});

test.each([
  ['unchanged', ['get', 'putFile']],
  ['changed', ['postJson', 'putFile']],
])('an upload is retried three times, and the next try of the %s order sends only that file', async (how, asked) => {
  const { office, orderId, send, fetchOrder, expectAlike } = await officeAndSite();
  const stuck = await addPhoto(office, orderId, 'T-2', 'crack');
  const mend = failWhere(office, (kind, _, [url]) => kind === 'request' && url.endsWith(stuck));
  const pauses = skipPauses();
  expect(await send().catch(errorCodeOf)).toBe('noConnection');
  expect(pauses).toEqual(RETRY_PAUSES_MS);
  expect(office.requests.filter((name) => name === 'putFile')).toHaveLength(3 + 1 + 3);
  expect([await lastCode(office, orderId), await isUnsent(office)]).toEqual([undefined, true]);

  mend();
  if (how === 'changed') await measure(office, orderId, 'T-3', { 'width.1': measured(880) });
  await fetchOrder(await send());
  expect(office.requests).toEqual(asked);
  await expectAlike();
});

test('a tablet that cannot write any more still hands its work over', async () => {
  const { office, send, fetchOrder, expectAlike } = await officeAndSite();
  failWhere(office, (_, name, [statement]) => name === 'write' || statement === 'COMMIT');
  await fetchOrder(await send());
  await expectAlike();
});

test('cancelling in mid-upload gives no code', async () => {
  const { office, orderId, send } = await officeAndSite();
  const cancel = new AbortController();
  office.before = (_, name) => name === 'putFile' && cancel.abort();
  expect(await send({ ...unwatched, signal: cancel.signal }).catch(errorCodeOf)).toBe('cancelled');
  expect(await lastCode(office, orderId)).toBeUndefined();
});

describe.each(['office', 'site'])('when the %s fails', (side) => {
  /** Gives how many calls there were that could have failed. */
  async function failAndRecover(counts, isFailed) {
    const { orderId, send, fetchOrder, expectAlike, ...tablets } = await officeAndSite();
    const { office, site } = tablets;
    const earlier = await send();
    await fetchOrder(earlier);
    await measure(office, orderId, 'T-2', { 'width.1': measured(880) });
    for (const content of ['crack', 'gap']) await addPhoto(office, orderId, 'T-3', content);
    const [old, whole] = [await afterRestart(site, orderId), await afterRestart(office, orderId)];

    let count = 0;
    const mend = failWhere(tablets[side], (...call) => counts(...call) && isFailed(++count));
    const code = await send().catch(() => undefined);
    const receipt = code && (await fetchOrder(code).catch(() => undefined));
    mend();
    const noted = await lastCode(office, orderId);
    expect([earlier, code]).toContain(noted);
    expect(await isUnsent(office)).toBe(noted === earlier);
    expect(await afterRestart(office, orderId)).toEqual(whole);
    expect(await afterRestart(site, orderId)).toEqual((side === 'office' ? code : receipt) ? whole : old);

    await fetchOrder(code ?? (await send()));
    await expectAlike();
    return count;
  }

  test('from the nth request on, the order is unchanged or complete', async () => {
    skipPauses();
    const isRequest = (kind) => kind === 'request';
    const length = await failAndRecover(isRequest, () => false);
    expect(length).toBe(3);
    await Promise.all(Array.from({ length }, (_, n) => failAndRecover(isRequest, (count) => count > n)));
  });

  test('at the nth statement or file operation, the order is unchanged or complete', async () => {
    const isLocal = (kind, _, [statement]) => kind !== 'request' && statement !== 'ROLLBACK';
    const length = await failAndRecover(isLocal, () => false);
    expect(length).toBeGreaterThan(10);
    const calls = Array.from({ length }, (_, index) => index + 1);
    for (const batch of batches(calls, 10)) {
      await server.sql('delete from rate_limit');
      await Promise.all(batch.map((n) => failAndRecover(isLocal, (count) => count === n)));
    }
  });
});

test('each refusal has its own message, and leaves no order', async () => {
  const { office, site, orderId, send, fetchOrder } = await officeAndSite();
  const outcomeOf = async (body) => {
    const reply = await office.network.postJson(`${server.url}/handover`, JSON.stringify(body), {});
    return fetchOrder(JSON.parse(Buffer.from(reply.body)).code).catch(errorCodeOf);
  };
  const awaited = [{ name: 'a', size: 1, sha256: '0'.repeat(64) }];
  expect(await outcomeOf({ payload: { format: 2 } })).toBe('orderNewer');
  expect(await outcomeOf({ payload: { doors: [] } })).toBe('orderDamaged');
  expect(await outcomeOf({ payload: {}, files: awaited })).toBe('handoverIncomplete');

  await server.sql(`insert into handover values ('HVGE00', '0', true, 1e15)`);
  expect(await send().catch(errorCodeOf)).toBe('serverFull');
  await server.sql(`delete from handover where code = 'HVGE00'`);

  const misses = [];
  while (misses.length < 30) misses.push(await fetchOrder('000000').catch(errorCodeOf));
  expect([...new Set(misses)]).toEqual(['codeNotFound', 'tooManyTries']);

  site.config.serverUrl = `${server.url}/elsewhere`;
  expect(await fetchOrder('000000').catch(errorCodeOf)).toBe('serverRefused');
  site.config.serverUrl = null;
  expect(await fetchOrder('000000').catch(errorCodeOf)).toBe('noServerAddress');
  expect(await afterRestart(site, orderId)).toBeNull();
});

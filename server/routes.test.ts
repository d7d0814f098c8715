import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { LIMITS } from '../contract/limits';
import { clientOf, entry } from '../test/support/http';
import { startServer } from '../test/support/server';

let server, second;
beforeAll(async () => {
  server = await startServer({ env: { STORAGE_LIMIT_GB: '0.01' } });
  second = await server.addInstance();
});
afterAll(() => server.stop());

const MB = 1024 * 1024;
const statuses = (replies) => Promise.all(replies.map(async (reply) => (await reply).status));

describe.each([1, 2])('with %i instances taking turns', (count) => {
  let api;
  beforeEach(async () => {
    await server.sql('delete from rate_limit; delete from handover');
    api = clientOf(...[server, second].slice(0, count));
  });

  test('a handover is served once every declared file has arrived', async () => {
    const payload = { room: 'Łódź \0 \ud83d "\'; --', doors: 'x'.repeat(MB) };
    const files = [entry('a.html', '<script>'), entry('b.pdf', '')];
    const created = await api.post({ payload, files });
    const { code, expiresAt } = created.json;
    expect([created.status, created.json]).toEqual([
      201,
      { code: expect.stringMatching(/^[0-9A-HJKMNP-TV-Z]{6}$/), expiresAt },
    ]);
    expect((Date.parse(expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(7, 1);

    expect((await api.get(code, 'a.html')).status).toBe(404);
    expect((await api.put(code, 'a.html', '<script>')).status).toBe(204);
    expect(await api.get(code)).toMatchObject({ status: 409, json: { error: 'incomplete', missing: ['b.pdf'] } });
    await api.put(code, 'b.pdf', '');
    expect((await api.get(code.toLowerCase())).json).toEqual({ payload, expiresAt, files });
    expect(await api.get(code, 'a.html')).toMatchObject({
      text: '<script>',
      headers: {
        'content-type': 'application/octet-stream',
        'content-disposition': expect.stringMatching(/^attachment/),
        'x-content-type-options': 'nosniff',
        'cache-control': 'no-store',
        'access-control-allow-origin': '*',
      },
    });
    expect(await readFile(join(server.storageDir, 'handover', code, 'a.html'), 'utf8')).toBe('<script>');
  });

  test('a declared file takes its own bytes any number of times, and no others', async () => {
    const code = await api.create([entry('a.pdf', 'plan')]);
    const endless = new Blob(['plan', 'and more']).stream();
    const wrong = [
      ['a.pdf', 'plam'],
      ['a.pdf', 'pla'],
      ['a.pdf', 'plans'],
      ['a.pdf', endless],
      ['b.pdf', 'plan'],
    ];
    expect(await statuses(wrong.map((upload) => api.put(code, ...upload)))).toEqual([409, 409, 413, 413, 404]);
    expect(await statuses([1, 2, 3].map(() => api.put(code, 'a.pdf', 'plan')))).toEqual([204, 204, 204]);
    expect((await api.put(code, 'a.pdf', 'plam')).status).toBe(409);
    expect((await api.get(code, 'a.pdf')).text).toBe('plan');
    expect(await readdir(join(server.storageDir, 'incoming'))).toEqual([]);
  });

  test('without declared files any may follow, and the first bytes under a name stay', async () => {
    const code = await api.create();
    expect((await api.get(code)).json.files).toEqual([]);
    const rivals = ['one', 'two', 'three'];
    const results = await statuses(rivals.map((content) => api.put(code, 'plan.pdf', content)));
    expect(results.toSorted()).toEqual([204, 409, 409]);
    expect((await api.put(code, 'PLAN.pdf', 'four')).status).toBe(409);
    expect((await api.get(code)).json.files).toEqual([entry('plan.pdf', rivals[results.indexOf(204)])]);
    expect((await api.get(code, 'plan.pdf')).text).toBe(rivals[results.indexOf(204)]);
  });

  test('reuse takes over only the very same files, and they outlive their first handover', async () => {
    const earlier = await api.create();
    for (const name of ['same', 'other']) await api.put(earlier, name, 'old');
    const files = [entry('same', 'old'), entry('other', 'new')];
    const { code, missing } = (await api.post({ payload: {}, files, reuse: ['000000', earlier, earlier] })).json;
    expect(missing).toEqual(['other']);
    await rm(join(server.storageDir, 'handover', earlier), { recursive: true });
    expect((await api.get(code, 'same')).text).toBe('old');
  });

  test('bad requests are refused with a reason', async () => {
    const code = await api.create();
    const bodies = [
      '{',
      '[]',
      '{}',
      `{"payload":${'['.repeat(1e5)}${']'.repeat(1e5)}}`,
      { payload: 1, files: [entry('../a', '')] },
      { payload: 1, files: [entry('a', ''), entry('A', '')] },
      { payload: 1, files: [{ ...entry('a', ''), size: -1 }] },
    ];
    const names = ['..%2Fa', '.hidden', 'a%00', '%zz', 'a'.repeat(101)];
    const replies = [
      ...bodies.map(api.post),
      ...names.flatMap((name) => [api.put(code, name, 'x'), api.get(code, name)]),
    ];
    for (const reply of replies) expect(await reply).toMatchObject({ status: 400, json: { error: 'badRequest' } });
  });

  test('the caps hold for declared and undeclared files, also at the same moment', async () => {
    const declare = (length, size) =>
      api.post({
        payload: 1,
        files: Array.from({ length }, (_, i) => ({ name: `f${i}`, size, sha256: '0'.repeat(64) })),
      });
    const tooMuch = [
      declare(1, LIMITS.fileBytes + 1),
      declare(200, LIMITS.fileBytes),
      declare(LIMITS.files + 1, 1),
      declare(1, 11 * MB),
    ];
    expect(await statuses(tooMuch)).toEqual([413, 413, 413, 507]);
    const code = await api.create();
    const results = await statuses(['a', 'b', 'c', 'd'].map((name) => api.put(code, name, Buffer.alloc(4 * MB))));
    expect(results.toSorted()).toEqual([204, 204, 507, 507]);
    expect(await api.announce('PUT', `/handover/${code}/files/e`, LIMITS.fileBytes + 1).status).toBe(413);
    expect(await api.announce('POST', '/handover', LIMITS.payloadBytes + 1).status).toBe(413);
  });

  test('an expired code, a day-old unfinished one and an unknown one get the same answer', async () => {
    const [expired, unfinished, finished] = [
      await api.create(),
      await api.create([entry('a', 'x')]),
      await api.create([]),
    ];
    await api.put(expired, 'a', 'x');
    await server.sql(`update handover set created_at = now() - interval '25 hours'`);
    await server.sql('update handover set expires_at = now() where code = $1', [expired]);
    for (const code of [expired, unfinished, '000000', 'nonsense'])
      for (const reply of [api.get(code), api.get(code, 'a'), api.put(code, 'a', 'x')])
        expect(await reply).toMatchObject({ status: 404, text: '{"error":"notFound"}' });
    expect((await api.get(finished)).status).toBe(200);
  });

  test('after 20 wrong codes on any routes, even a right one is refused, whatever address is claimed', async () => {
    const code = await api.create();
    const guess = (_, i) =>
      api.send(i % 3 ? 'GET' : 'PUT', `/handover/000000${i % 3 === 1 ? '' : '/files/a'}`, undefined, {
        'X-Forwarded-For': `192.0.2.${i}`,
      });
    const results = await statuses(Array.from({ length: 30 }, guess));
    expect(results.toSorted()).toEqual([...Array(20).fill(404), ...Array(10).fill(429)]);
    expect(await api.get(code)).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d{3}$/) },
    });
    await server.sql('update rate_limit set expire = 1');
    expect((await api.get(code)).status).toBe(200);
  });

  test('one address can make 60 handovers in a row', async () => {
    const results = await statuses(Array.from({ length: 62 }, () => api.post({ payload: 1 })));
    expect(results.toSorted()).toEqual([...Array(60).fill(201), 429, 429]);
  });
});

import { mkdir, readdir, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { clientOf, entry } from '../test/support/http';
import { startServer } from '../test/support/server';

let server, api;
beforeAll(async () => {
  server = await startServer();
  api = clientOf(server);
});
afterAll(() => server.stop());

const stored = (...path) => join(server.storageDir, ...path);
const eventually = (read) => expect.poll(read, { timeout: 20_000 });

/** Begins to upload "a whole plan" through `instance`, and waits until the first half is on disk. */
async function halfUpload(instance) {
  const code = await api.create([entry('a.pdf', 'a whole plan')]);
  const upload = clientOf(instance).announce('PUT', `/handover/${code}/files/a.pdf`, 12);
  upload.body.write('a whol');
  const partial = async () => stored('incoming', ...(await readdir(stored('incoming'))));
  await eventually(async () => (await stat(await partial())).size).toBe(6);
  return { code, partial: await partial(), ...upload };
}

test('killed in mid-upload and in mid-sweep, it serves no half file and leaves no orphan', async () => {
  const uploading = await server.addInstance();
  const { code, partial, status } = await halfUpload(uploading);
  await uploading.kill();
  expect([await status, (await api.get(code)).status, (await api.get(code, 'a.pdf')).status]).toEqual([null, 409, 404]);
  await api.put(code, 'a.pdf', 'a whole plan');

  const expired = [await api.create(), await api.create()];
  for (const old of expired) await api.put(old, 'a.pdf', 'plan');
  await server.sql('update handover set expires_at = now() where code = any ($1)', [expired]);
  await mkdir(stored('handover', '0RPHAN'));
  await utimes(partial, 0, 0);

  // The lock holds the sweep between a handover's files and its row.
  const holder = new pg.Client(server.databaseUrl);
  await holder.connect();
  await holder.query('begin; select from handover for update');
  const sweeping = await server.addInstance();
  await eventually(() => readdir(stored('handover'))).toHaveLength(3);
  await sweeping.kill();
  await holder.end();
  for (const old of expired) expect((await api.get(old, 'a.pdf')).status).toBe(404);

  const restarted = await server.addInstance();
  expect((await clientOf(restarted).get(code, 'a.pdf')).text).toBe('a whole plan');
  await restarted.kill('SIGTERM');
  const left = await readdir(server.storageDir, { recursive: true });
  expect(left.toSorted()).toEqual(['handover', join('handover', code), join('handover', code, 'a.pdf'), 'incoming']);
  expect(await server.sql('select code from handover union select code from handover_file')).toEqual([{ code }]);
});

test('an upload that its sender breaks off leaves nothing', async () => {
  (await halfUpload(server)).body.destroy();
  await eventually(() => readdir(stored('incoming'))).toEqual([]);
});

test('told to stop, it finishes the upload under way', async () => {
  const instance = await server.addInstance();
  const { body, status } = await halfUpload(instance);
  const exitCode = instance.kill('SIGTERM');
  await eventually(() => fetch(`${instance.url}/health`).catch(() => 'refused')).toBe('refused');
  body.end('e plan');
  expect([await status, await exitCode]).toEqual([204, 0]);
});

test('it outlives its database connections and a failing disk, and logs no code', async () => {
  const ended = await server.sql(
    'select pid, pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = user and pid <> pg_backend_pid()',
  );
  const pids = ended.map(({ pid }) => pid);
  await eventually(() => server.sql('select from pg_stat_activity where pid = any ($1)', [pids])).toEqual([]);
  await eventually(async () => (await api.send('GET', '/health')).json.status).toBe('ok');

  const code = await api.create([entry('a.pdf', 'plan')]);
  await writeFile(stored('handover', code), 'in the way of its folder');
  expect(await api.put(code, 'a.pdf', 'plan')).toMatchObject({ status: 500, text: '{"error":"failed"}' });
  expect((await api.get(code)).status).toBe(409);
  await rm(stored('handover', code));
  await Promise.all([api.get(`${code}%zz`), api.get(`${code}/other`), api.send('DELETE', `/handover/${code}`)]);
  expect((await api.put(code, 'a.pdf', 'plan')).status).toBe(204);
  await eventually(() => server.log.at(-1)).toContain('"route":"/handover/:code/files/:file","status":204');
  expect(server.log.join()).toContain('EEXIST');
  expect(server.log.join()).not.toContain(code);
});

test('behind a trusted proxy, wrong codes count for each address or IPv6 network', async () => {
  const { send } = clientOf(await server.addInstance({ env: { TRUST_PROXY: '1' } }));
  const guess = async (from) => (await send('GET', '/handover/000000', undefined, { 'X-Forwarded-For': from })).status;
  for (let i = 0; i < 20; i++) await guess(`192.0.2.${i}, 2001:db8::${i}`);
  expect(await Promise.all(['2001:db8::ffff', '2001:db8:0:1::1', '192.0.2.1'].map(guess))).toEqual([429, 404, 404]);
});

test("it serves the browser app at its screens' addresses, and caches only hashed files", async () => {
  const bundle = `index-${'0'.repeat(32)}.js`;
  await mkdir(stored('.web'));
  for (const name of ['index.html', 'worker.js', bundle]) await writeFile(stored('.web', name), name.repeat(200));
  const { send } = clientOf(await server.addInstance({ env: { WEB_DIR: stored('.web') } }));
  for (const path of ['/', '/settings', '/orders/1/door?doorId=list:t-1.01'])
    expect(await send('GET', path)).toMatchObject({
      text: 'index.html'.repeat(200),
      headers: { 'cache-control': 'no-cache', 'content-security-policy': expect.stringContaining("script-src 'self'") },
    });
  expect((await send('GET', '/worker.js')).headers).toMatchObject({
    'cache-control': 'no-cache',
    'content-encoding': 'gzip',
  });
  expect((await send('GET', `/${bundle}`)).headers['cache-control']).toContain('immutable');
  for (const path of ['/missing.js', '/handover', '/handover/K7M2QX/files'])
    expect((await send('GET', path)).status).toBe(404);
});

test.each([
  [{ DATABASE_URL: '', PORT: 'eighty' }, /^DATABASE_URL must be an address such as .*; PORT must be a whole number.*$/],
  [{ STORAGE_DIR: 'package.json' }, /^STORAGE_DIR cannot be used: .*$/],
])('the configuration %j is refused in one line', async (env, line) => {
  await expect(server.addInstance({ env })).rejects.toThrow(line);
});

import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { access } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createApp } from './app';
import { readConfig } from './config';
import { openDatabase } from './database';
import { log, logFailure } from './log';
import { sweep } from './sweep';
import { openVolume } from './volume';

const SILENCE_ALLOWED_MS = 60_000;
const SWEEP_EVERY_MS = 10 * 60_000;
const SHUTDOWN_GRACE_MS = 8000;

const besideEntry = (name: string) => fileURLToPath(new URL(name, import.meta.url));

const blame = (setting: string) => (error: unknown) => {
  const { message, code } = error as NodeJS.ErrnoException;
  throw new Error(`${setting} cannot be used: ${message || String(code)}`);
};

/** Running requests may finish. Left alone, their connections would then stay open and take new ones. */
async function closeGently(server: Server): Promise<void> {
  const patience = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  const rounds = setInterval(() => server.closeIdleConnections(), 20);
  await once(server.close(), 'close');
  clearTimeout(patience);
  clearInterval(rounds);
}

async function serve(): Promise<void> {
  const config = readConfig(process.env);
  if (config.webDir) await access(join(config.webDir, 'index.html')).catch(blame('WEB_DIR'));
  else if (existsSync(besideEntry('web'))) config.webDir = besideEntry('web');
  const storage = {
    pool: await openDatabase(config.databaseUrl, besideEntry('migrations')).catch(blame('DATABASE_URL')),
    volume: await openVolume(config.storageDir).catch(blame('STORAGE_DIR')),
    limitBytes: config.storageLimitBytes,
  };

  // An upload may take any time, as long as it moves.
  const server = createServer({ requestTimeout: 0, headersTimeout: SILENCE_ALLOWED_MS }, createApp(storage, config));
  server.setTimeout(SILENCE_ALLOWED_MS).listen(config.port, config.host);
  await once(server, 'listening').catch(blame('HOST and PORT'));
  const stopped = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  log.info({ port: (server.address() as AddressInfo).port }, 'Listening');

  const sweepOnce = () => sweep(storage).catch((error: unknown) => logFailure('The sweep failed', error));
  let sweeping = sweepOnce();
  const sweeps = setInterval(() => void (sweeping = sweeping.then(sweepOnce)), SWEEP_EVERY_MS);

  await stopped;
  clearInterval(sweeps);
  await Promise.all([closeGently(server), sweeping]);
  await storage.pool.end();
  log.info('Stopped');
}

serve().catch((error: unknown) => {
  console.error((error as Error).message);
  process.exit(1);
});

import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { dropDatabase, ensureDatabase, runSql } from '../../dev/postgres';

interface Options {
  /** The server's source, or a bundle of it. */
  entry?: string;
  /** Without one, any that is free. */
  port?: number;
  env?: Record<string, string>;
}

/** A server process. If it ends before it listens, this fails with what it printed. */
async function startProcess({ entry = 'server/main.ts', port = 0, env }: Options) {
  const child = spawn(process.execPath, entry.endsWith('.ts') ? ['--import', 'tsx', entry] : [entry], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: String(port), ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closed = once(child, 'close');
  const log: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr])
      createInterface({ input }).on('line', (line) => {
        log.push(line);
        if (line.includes('"Listening"')) resolve(`http://127.0.0.1:${JSON.parse(line).port}`);
      });
    closed.then(() => reject(new Error(log.join('\n'))), reject);
  });
  /** Gives the exit code. */
  async function kill(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    return (await closed)[0];
  }
  return { url, pid: child.pid, log, kill };
}

/** A real server on a database and a storage folder of its own. `stop` ends every instance and removes both. */
export async function startServer(options: Options = {}) {
  const databaseUrl = await ensureDatabase(`door_survey_test_${randomBytes(6).toString('hex')}`);
  const storageDir = await mkdtemp(join(tmpdir(), 'door-survey-storage-'));
  const instances = [];

  /** One more process on the same database and folder. */
  async function addInstance(own: Options = {}) {
    const env = { DATABASE_URL: databaseUrl, STORAGE_DIR: storageDir, ...options.env, ...own.env };
    const instance = await startProcess({ entry: options.entry, ...own, env });
    instances.push(instance);
    return instance;
  }

  async function stop() {
    await Promise.all(instances.map((instance) => instance.kill()));
    await Promise.all([dropDatabase(databaseUrl), rm(storageDir, { recursive: true, force: true })]);
  }

  const first = await addInstance(options).catch((error) => stop().then(() => Promise.reject(error)));
  const sql = (statement: string, values?: unknown[]) => runSql(databaseUrl, statement, values);
  return { ...first, databaseUrl, storageDir, sql, addInstance, stop };
}

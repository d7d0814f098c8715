import PQueue from 'p-queue';
import pRetry from 'p-retry';
import { createdSchema, healthSchema, refusalSchema, type NewHandover } from '../../contract/messages';
import { readPreference, SETTINGS } from '../data/preferences';
import { AppError, errorCodeOf, type ErrorCode } from '../domain/errors';
import type { Task } from '../domain/task';
import type { LocalFile } from '../ports';
import type { Services } from '../services';
import type { Network, Watch } from './network';
import { contentsSchema } from './parcel';
import { accepted, acceptedJson, readJson, request } from './request';

export type ServerServices = Pick<Services, 'store' | 'network' | 'config'>;
export type HandoverServer = ReturnType<typeof serverAt>;

const WORTH_A_RETRY: ErrorCode[] = ['noConnection', 'serverRefused'];
const STORED = 204;

const handoverSchema = contentsSchema.extend({ expiresAt: createdSchema.shape.expiresAt });

/** The server's routes, for the length of one task. */
export function serverAt(address: string | null, network: Network, task: Pick<Task, 'signal'>) {
  if (!address) throw new AppError('noServerAddress');
  const url = (path: string) => address.replace(/\/$/, '') + path;
  const get = (path: string, watch: Parameters<typeof request>[1] = task) =>
    request((inner) => network.get(url(path), inner), watch);

  const line = new PQueue();
  const withRetries = <Result>(attempt: () => Promise<Result>) =>
    pRetry((attemptNumber) => line.add(attempt, { priority: attemptNumber }), {
      retries: 3,
      minTimeout: 500,
      shouldRetry: ({ error }) => WORTH_A_RETRY.includes(errorCodeOf(error)),
      // On a poor connection, transfers side by side starve each other.
      onFailedAttempt: () => void (line.concurrency = 1),
    });

  return {
    check: async () => acceptedJson(await get('/health'), healthSchema),

    create: async (handover: NewHandover) =>
      acceptedJson(
        await request((watch) => network.postJson(url('/handover'), JSON.stringify(handover), watch), task),
        createdSchema,
      ),

    /** What an unfinished handover still waits for. Undefined if there is no such handover. */
    missingFiles: async (code: string) => readJson((await get(`/handover/${code}`)).body, refusalSchema)?.missing,

    upload: (code: string, file: LocalFile, watch: Watch) =>
      withRetries(async () => {
        const reply = await request(
          (inner) => network.putFile(url(`/handover/${code}/files/${file.name}`), file, inner),
          watch,
        );
        accepted(reply);
        if (reply.status !== STORED) throw new AppError('serverRefused');
      }),

    contents: async (code: string) => acceptedJson(await get(`/handover/${code}`), handoverSchema),

    download: (code: string, name: string, watch: Watch) =>
      withRetries(async () => accepted(await get(`/handover/${code}/files/${name}`, watch))),
  };
}

/** The server in Settings, or else the one that the app was built with. */
export async function chosenServer({ store, network, config }: ServerServices, task: Task): Promise<HandoverServer> {
  const address = (await readPreference(store, SETTINGS)).serverUrl ?? config.serverUrl;
  return serverAt(address, network, task);
}

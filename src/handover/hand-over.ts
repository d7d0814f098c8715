import { noop } from '@tanstack/react-query';
import { fitsOneHandover, LIMITS } from '../../contract/limits';
import { markSent, type Share } from '../data/sent';
import { AppError } from '../domain/errors';
import { sha256Of } from '../domain/order/files';
import { partOf, type Task } from '../domain/task';
import type { Services } from '../services';
import { knownCodes, rememberCode, type KnownCode } from './known-codes';
import { packOrder, type Parcel } from './parcel';
import { chosenServer, type HandoverServer, type ServerServices } from './server';
import { transferAll } from './transfers';

type HandOverServices = ServerServices & Pick<Services, 'files' | 'sha256'>;

async function fingerprintOf({ sha256 }: HandOverServices, { payload, files }: Parcel): Promise<string> {
  let hash = '';
  for (const text of [...payload.parts, files.map(({ name }) => name).join()])
    hash = await sha256(new TextEncoder().encode(hash + text));
  return hash;
}

/** Takes up the unfinished handover of this very parcel, or begins one that reuses what earlier ones hold. */
async function begin(
  services: HandOverServices,
  server: HandoverServer,
  parcel: Parcel,
): Promise<[handover: KnownCode, missing: string[]]> {
  const { store } = services;
  const { payload } = parcel;
  const fingerprint = await fingerprintOf(services, parcel);
  const known = await knownCodes(store, payload.orderId);

  const interrupted = known.find(({ unfinished }) => unfinished === fingerprint);
  const awaited = interrupted && (await server.missingFiles(interrupted.code));
  if (awaited) return [interrupted, awaited];

  const files = parcel.files.map(({ name, size }) => ({ name, size, sha256: sha256Of(name) }));
  const reuse = known.flatMap(({ code, expiresAt }) => (expiresAt > store.now() ? code : []));
  const { code, expiresAt, missing } = await server.create({
    payload,
    files,
    reuse: reuse.slice(0, LIMITS.reusedCodes),
  });
  const handover = { orderId: payload.orderId, code, expiresAt: Date.parse(expiresAt), unfinished: fingerprint };
  await rememberCode(store, handover);
  return [handover, missing ?? files.map(({ name }) => name)];
}

/** Uploads the order. Its code is given, and noted on the order, only once everything has arrived. */
export async function handOver(services: HandOverServices, orderId: string, task: Task): Promise<Share> {
  const server = await chosenServer(services, task);
  const parcel = await packOrder(services, orderId, partOf(task, 0, 0.05));
  if (!fitsOneHandover(parcel.files)) throw new AppError('handoverTooLarge');

  const [{ code, expiresAt }, missing] = await begin(services, server, parcel);
  const awaited = new Set(missing);
  const files = parcel.files.filter(({ name }) => awaited.has(name));
  await transferAll(files, partOf(task, 0.05, 1), (file, watch) => server.upload(code, file, watch));

  await rememberCode(services.store, { orderId, code, expiresAt });
  // A tablet whose storage is full must still get its work out.
  await markSent(services.store, orderId, parcel.state.revision, { code, expiresAt }).catch(noop);
  return { code, expiresAt };
}

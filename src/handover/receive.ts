import { noop } from '@tanstack/react-query';
import { ZodError } from 'zod';
import { LIMITS } from '../../contract/limits';
import { unknownChanges } from '../data/changes';
import { discardFiles } from '../data/order-files';
import { AppError } from '../domain/errors';
import { groupBy } from '../domain/group-by';
import { entityKey, type Change } from '../domain/merge/change';
import { newsBetween, type News } from '../domain/merge/news';
import { checkChange, readPart, readPayload, unlessDamaged, type Payload } from '../domain/merge/payload';
import { project, type Projection } from '../domain/merge/project';
import { fileNameSchema, sha256Of } from '../domain/order/files';
import { filesOf, withProjections } from '../domain/order/state';
import { partOf, stopIfCancelled, type Task } from '../domain/task';
import { matchPlans, type PlanServices } from '../plans/match-plans';
import type { Bytes } from '../ports';
import { rememberCode } from './known-codes';
import type { Watch } from './network';
import type { Contents } from './parcel';
import { mergeAndReconcile, type Offer } from './reconcile';
import { chosenServer, type ServerServices } from './server';
import { transferAll } from './transfers';

/** The server, or an order file. */
export interface Source extends Contents {
  read: (name: string, watch: Watch) => Promise<Bytes>;
}

export interface Receipt {
  orderId: string;
  outcome: 'new' | 'merged' | 'nothingNew';
  news: News & { filesRestored: number };
  /** Plans and photos that the order names, and neither side had. */
  filesLacking: number;
}

export async function verified({ sha256 }: Pick<PlanServices, 'sha256'>, name: string, bytes: Bytes): Promise<Bytes> {
  if ((await sha256(bytes)) !== sha256Of(name)) throw new AppError('orderDamaged');
  return bytes;
}

async function readParts({ store }: PlanServices, { orderId, parts }: Payload, task: Task): Promise<Offer> {
  const checked: Change[][] = [];
  const projections: Projection[] = [];
  const theirChangeIds = new Set<string>();
  for (const part of parts) {
    stopIfCancelled(task);
    const offered = readPart(part);
    const changes = await unknownChanges(store, orderId, offered);
    // The sender's plans name files that may be read, so the known ones are checked as well.
    for (const change of [...changes, ...offered.filter(({ kind }) => kind === 'plan')]) checkChange(change, orderId);
    checked.push(changes);
    for (const { id } of offered) theirChangeIds.add(id);
    for (const history of groupBy(offered, entityKey).values())
      if (history[0].kind !== 'attachment') projections.push(unlessDamaged(() => project(history[0], history)));
    task.report({ fraction: checked.length / parts.length });
  }
  const theirs = unlessDamaged(() => withProjections(null, projections, theirChangeIds.size));
  if (!theirs) throw new AppError('orderDamaged');
  return { orderId, parts: checked, theirs, theirChangeIds };
}

/** Gives the names of the files that this tablet lacked. */
async function fetchFiles(
  { files, sha256 }: PlanServices,
  orderId: string,
  source: Source,
  task: Task,
): Promise<string[]> {
  const fetched: string[] = [];
  const listed = new Set(await files.list(orderId));
  await transferAll(source.files, task, async ({ name, size }, watch) => {
    if (!fileNameSchema.safeParse(name).success || size > LIMITS.fileBytes) throw new AppError('orderDamaged');
    if (listed.has(name) && (await files.find(orderId, name))?.size === size) return;
    await files.write(orderId, name, await verified({ sha256 }, name, await source.read(name, watch)));
    fetched.push(name);
  });
  return fetched;
}

/** Checks the changes, stores the files, then commits once. Files from a try that failed serve the next. */
export async function receive(services: PlanServices, source: Source, task: Task): Promise<Receipt> {
  const payload = readPayload(source.payload);
  const { orderId } = payload;
  const offer = await readParts(services, payload, partOf(task, 0, 0.05));
  const fetched = await fetchFiles(services, orderId, source, partOf(task, 0.05, 0.75));
  const present = new Set(await services.files.list(orderId));
  const { before, after, added } = await mergeAndReconcile(services, offer, partOf(task, 0.75, 0.9)).catch(
    (cause: unknown) => {
      // Each change was sound, but together they do not make a whole door or plan.
      throw cause instanceof ZodError ? new AppError('orderDamaged', { cause }) : cause;
    },
  );

  // The order has arrived. The sweep and the next matching make up for whatever fails from here on.
  const usedBefore = before ? filesOf(before) : new Set<string>();
  await discardFiles(services, after, [...usedBefore, ...fetched]).catch(noop);
  if (added.length + fetched.length > 0) await matchPlans(services, orderId, partOf(task, 0.9, 1)).catch(noop);

  const filesRestored = fetched.filter((name) => usedBefore.has(name)).length;
  return {
    orderId,
    outcome: !before ? 'new' : added.length + filesRestored > 0 ? 'merged' : 'nothingNew',
    news: { ...newsBetween(before, after), filesRestored },
    filesLacking: [...filesOf(after)].filter((name) => !present.has(name)).length,
  };
}

export async function receiveByCode(
  services: PlanServices & ServerServices,
  code: string,
  task: Task,
): Promise<Receipt> {
  const server = await chosenServer(services, task);
  const { payload, files, expiresAt } = await server.contents(code);
  const receipt = await receive(
    services,
    { payload, files, read: (name, watch) => server.download(code, name, watch) },
    task,
  );
  await rememberCode(services.store, { orderId: receipt.orderId, code, expiresAt: Date.parse(expiresAt) });
  return receipt;
}

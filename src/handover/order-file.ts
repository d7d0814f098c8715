import { utf8toString } from '@exodus/bytes/utf8.js';
import { LIMITS } from '../../contract/limits';
import { AppError } from '../domain/errors';
import { readPayload } from '../domain/merge/payload';
import { sha256Of } from '../domain/order/files';
import { partOf, stopIfCancelled, type Task } from '../domain/task';
import { exportFileName, writeToOutbox } from '../exports/outbox';
import type { PlanServices } from '../plans/match-plans';
import type { Bytes, LocalFile } from '../ports';
import type { Services } from '../services';
import { contentsSchema, packOrder, type Contents, type Parcel } from './parcel';
import { receive, verified, type Receipt, type Source } from './receive';
import { readJson } from './request';

// A signature; the payload's parts, the plans and the photos end to end; the contents as JSON; and a
// last line with that JSON's length and hash. Unlike a zip, it needs no checksum of gigabytes worked
// out in JavaScript.

export const ORDER_FILE = { extension: 'doorsurvey', mimeType: 'application/octet-stream' };

const SIGNATURE = 'DOOR SURVEY ORDER\n';
const LAST_LINE = /^\n(\d{10}) ([0-9a-f]{64})\n$/;
const LAST_LINE_BYTES = 77;

type FileServices = Pick<Services, 'store' | 'files' | 'sha256'>;

async function* chunksOf({ files, sha256 }: FileServices, parcel: Parcel, task: Task): AsyncIterable<Bytes> {
  const encoder = new TextEncoder();
  const contents = { payload: { ...parcel.payload, parts: [] as string[] }, files: [] as Contents['files'] };
  yield encoder.encode(SIGNATURE);
  for (const part of parcel.payload.parts) {
    const bytes = encoder.encode(part);
    const name = `${await sha256(bytes)}.json`;
    contents.payload.parts.push(name);
    contents.files.push({ name, size: bytes.length });
    yield bytes;
  }
  for (const [index, file] of parcel.files.entries()) {
    stopIfCancelled(task);
    if (index % 20 === 0) task.report({ fraction: index / parcel.files.length });
    const bytes = await files.read(file);
    // One photo that has rotted here must not make the whole backup unreadable.
    if ((await sha256(bytes)) !== sha256Of(file.name)) continue;
    contents.files.push({ name: file.name, size: bytes.length });
    yield bytes;
  }
  const json = encoder.encode(JSON.stringify(contents));
  const lastLine = `\n${String(json.length).padStart(10, '0')} ${await sha256(json)}\n`;
  yield json;
  yield encoder.encode(lastLine);
}

/** Writes the whole order into the outbox, with one plan or photo in memory at a time. */
export async function saveOrderFile(services: FileServices, orderId: string, task: Task): Promise<LocalFile> {
  const parcel = await packOrder(services, orderId, partOf(task, 0, 0.15));
  const name = exportFileName([parcel.state.order.name], services.store.now(), ORDER_FILE.extension);
  return writeToOutbox(services.files, name, chunksOf(services, parcel, partOf(task, 0.15, 1)));
}

async function readContents({ files, sha256 }: FileServices, file: LocalFile): Promise<Contents | undefined> {
  const end = Math.max(0, file.size - LAST_LINE_BYTES);
  const lastLine = new TextDecoder().decode(await files.read(file, { start: end, end: file.size }));
  const [, length, hash] = LAST_LINE.exec(lastLine) ?? [];
  if (!length || Number(length) > Math.min(end, LIMITS.payloadBytes)) return undefined;
  const json = await files.read(file, { start: end - Number(length), end });
  return (await sha256(json)) === hash ? readJson(json, contentsSchema) : undefined;
}

async function sourceIn(services: FileServices, file: LocalFile): Promise<Source> {
  const contents = await readContents(services, file);
  if (!contents) throw new AppError('orderDamaged');
  let offset = SIGNATURE.length;
  const ranges = new Map(contents.files.map(({ name, size }) => [name, { start: offset, end: (offset += size) }]));

  async function read(name: string): Promise<Bytes> {
    const range = ranges.get(name);
    if (!range || range.end > file.size || range.end - range.start > LIMITS.fileBytes)
      throw new AppError('orderDamaged');
    return services.files.read(file, range);
  }

  const payload = readPayload(contents.payload);
  const parts: string[] = [];
  for (const name of new Set(payload.parts)) parts.push(utf8toString(await verified(services, name, await read(name))));
  return { payload: { ...payload, parts }, files: contents.files.filter(({ name }) => !name.endsWith('.json')), read };
}

export async function openOrderFile(services: PlanServices, file: LocalFile, task: Task): Promise<Receipt> {
  return receive(services, await sourceIn(services, file), task);
}

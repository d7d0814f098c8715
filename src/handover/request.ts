import { utf8toString } from '@exodus/bytes/utf8.js';
import type { z } from 'zod';
import { refusalSchema, REFUSALS, type Reason } from '../../contract/messages';
import { AppError, type ErrorCode } from '../domain/errors';
import { stopIfCancelled } from '../domain/task';
import type { Bytes } from '../ports';
import type { Reply, Watch } from './network';

const PATIENCE_MS = 15_000;

/** These can come from a proxy too, in words of its own. */
const ERRORS_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  [REFUSALS.tooLarge]: 'handoverTooLarge',
  [REFUSALS.tooManyTries]: 'tooManyTries',
  [REFUSALS.storageFull]: 'serverFull',
};

/** These are believed only from a handover server: any site says 404 when the address is wrong. */
const ERRORS_BY_REASON = new Map<string | undefined, ErrorCode>([
  ['notFound' satisfies Reason, 'codeNotFound'],
  ['incomplete' satisfies Reason, 'handoverIncomplete'],
]);

/** Undefined unless the bytes are JSON of that shape. */
export function readJson<Value>(bytes: Bytes, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(utf8toString(bytes)));
  } catch {
    return undefined;
  }
}

/** Waits for a reply for as long as bytes move, and for 15 seconds once they stop. */
export async function request(
  send: (watch: Watch) => Promise<Reply>,
  { signal, onProgress }: Pick<Watch, 'signal'> & Partial<Watch>,
): Promise<Reply> {
  stopIfCancelled({ signal });
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, PATIENCE_MS);
  signal.addEventListener('abort', abort);
  try {
    return await send({
      signal: controller.signal,
      onProgress(bytes) {
        clearTimeout(timer);
        timer = setTimeout(abort, PATIENCE_MS);
        onProgress?.(bytes);
      },
    });
  } catch (cause) {
    throw new AppError(signal.aborted ? 'cancelled' : 'noConnection', { cause });
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
  }
}

/** The body of a reply that says yes. Any other becomes the error that names its cause. */
export function accepted({ status, body }: Reply): Bytes {
  if (status >= 200 && status < 300) return body;
  throw new AppError(
    ERRORS_BY_STATUS[status] ?? ERRORS_BY_REASON.get(readJson(body, refusalSchema)?.error) ?? 'serverRefused',
  );
}

/** A hotel's sign-in page says yes to everything, but not in this shape. */
export function acceptedJson<Value>(reply: Reply, schema: z.ZodType<Value>): Value {
  const value = readJson(accepted(reply), schema);
  if (value === undefined) throw new AppError('serverRefused');
  return value;
}

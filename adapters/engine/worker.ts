import { createBirpc } from 'birpc';
import { AppError, type ErrorCode } from '../../src/domain/errors';
import type { Bytes } from '../../src/ports';
import { answerCalls } from './calls';
import { canvasImages } from './canvas';
import { createEngine } from './engine';
import type { PageFunctions } from './web-workers';

async function read(uri: string, failure: ErrorCode): Promise<Bytes> {
  try {
    // Through the page, a blob would be copied once more for each worker.
    const content = await (uri.startsWith('blob:') ? fetch(uri) : page.open(uri));
    if (content) return new Uint8Array(await content.arrayBuffer());
  } catch (cause) {
    throw new AppError(cause instanceof RangeError ? 'engineStopped' : failure, { cause });
  }
  throw new AppError(failure);
}

/** Images and PDFs are handed over instead of being copied. Lists, which can be long, are not searched. */
function buffersIn(value: unknown): ArrayBuffer[] {
  if (value instanceof Uint8Array) return [(value as Bytes).buffer];
  return typeof value === 'object' && value && !Array.isArray(value) ? Object.values(value).flatMap(buffersIn) : [];
}

const readFile = (uri: string) => read(uri, 'fileMissing');
const readAsset = (name: string) => read(name, 'engineStopped');

const page = createBirpc<PageFunctions>(
  { call: answerCalls(createEngine({ readFile, readAsset, ...canvasImages(readFile) })) },
  {
    post: (message) => postMessage(message, { transfer: buffersIn(message) }),
    on: (receive) => addEventListener('message', ({ data }) => receive(data)),
    timeout: -1,
  },
);

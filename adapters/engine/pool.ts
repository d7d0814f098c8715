import type { RenderRequest } from '../../src/ports';
import { failureOf, isStop, type Call, type Outcome } from './calls';

/** One running copy of the engine. Its calls fail once it has died or been stopped. */
export interface EngineWorker {
  call: Call;
  stop: () => void;
}

/** WebAssembly memory never shrinks, so ending a worker is the only way to get it back. */
export const IDLE_MS = 30_000;

/** No honest page takes this long. A job can. */
export const PAGE_TIMEOUT_MS = 180_000;

interface Waiting {
  request: Parameters<Call>;
  answer: (outcome: Outcome) => void;
}

interface Slot {
  worker?: EngineWorker;
  running?: Waiting;
  loadedPage?: string;
  timer?: ReturnType<typeof setTimeout>;
}

function pageOf({ request: [name, args] }: Waiting): string | undefined {
  if (name === 'readPage') return args.join('#');
  if (name !== 'render') return undefined;
  const [{ uri, page }] = args as [RenderRequest];
  return `${uri}#${page}`;
}

/**
 * Spreads calls over workers that start when they are needed and take one call at a time.
 * The painter only renders, so that no job holds up the viewer. The extras do anything.
 */
export function createPool(startWorker: () => EngineWorker, extraCount: number): Call {
  const painter: Slot = {};
  const extras = Array.from({ length: extraCount }, (): Slot => ({}));
  const slots = [painter, ...extras];
  const queue = new Set<Waiting>();

  function slotFor(waiting: Waiting): Slot | undefined {
    const page = pageOf(waiting);
    const isRender = waiting.request[0] === 'render';
    const able = isRender ? slots : extras;
    const free = able.filter((slot) => !slot.running);
    const hasPage = (slot: Slot) => page !== undefined && slot.loadedPage === page;
    const isOnPage = ({ running }: Slot) => isRender && running !== undefined && pageOf(running) === page;
    // Loading a page costs more than waiting for the worker that is at it.
    return free.find(hasPage) ?? able.find(isOnPage) ?? free.find((slot) => slot === painter || slot.worker) ?? free[0];
  }

  function end(slot: Slot): void {
    slot.worker?.stop();
    slot.worker = slot.loadedPage = undefined;
  }

  function endAfter(slot: Slot, delayMs: number | null): void {
    clearTimeout(slot.timer);
    if (delayMs !== null) slot.timer = setTimeout(() => end(slot), delayMs);
  }

  async function run(slot: Slot, waiting: Waiting): Promise<void> {
    const page = pageOf(waiting);
    slot.running = waiting;
    slot.loadedPage = page ?? slot.loadedPage;
    endAfter(slot, page ? PAGE_TIMEOUT_MS : null);
    const ask = async () => (slot.worker ??= startWorker()).call(...waiting.request);
    const outcome = await ask().catch((error: unknown) => failureOf(error, 'engineStopped'));
    if (isStop(outcome)) end(slot);
    endAfter(slot, slot === painter ? null : IDLE_MS);
    slot.running = undefined;
    waiting.answer(outcome);
    dispatch();
  }

  function dispatch(): void {
    // Further pages wait, so that those already read become pins.
    const isRead = ({ request }: Waiting) => Number(request[0] === 'readPage');
    for (const waiting of [...queue].sort((a, b) => isRead(a) - isRead(b))) {
      const slot = slotFor(waiting);
      if (!slot || slot.running) continue;
      queue.delete(waiting);
      void run(slot, waiting);
    }
  }

  return (...request) =>
    new Promise((answer) => {
      queue.add({ request, answer });
      dispatch();
    });
}

import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { engineOver } from './calls';
import { createPool, IDLE_MS, PAGE_TIMEOUT_MS } from './pool';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A pool whose workers answer when the test tells them to. */
function poolOf(extraCount) {
  const workers = [];
  const start = () => {
    const worker = {
      calls: [],
      stopped: false,
      call: (name) =>
        new Promise((resolve, reject) => {
          worker.calls.push(name);
          worker.die = reject;
          worker.finish = (outcome = { value: name }) => {
            resolve(outcome);
            return vi.advanceTimersByTimeAsync(0);
          };
        }),
      stop() {
        worker.stopped = true;
        worker.die(new Error('stopped'));
      },
    };
    workers.push(worker);
    return worker;
  };
  return { engine: engineOver(createPool(start, extraCount)), workers, calls: () => workers.map(({ calls }) => calls) };
}

const onPage = (page) => ({ uri: 'plan.pdf', page });

test('workers start when needed, read in parallel, and leave one free for drawing', async () => {
  const { engine, workers, calls } = poolOf(2);
  expect(workers).toEqual([]);
  for (const page of [1, 2, 3]) engine.readPage('plan.pdf', page);
  engine.render(onPage(9));
  expect(calls()).toEqual([['readPage'], ['readPage'], ['render']]);
  await workers[2].finish();
  await workers[1].finish();
  expect(calls()).toEqual([['readPage'], ['readPage', 'readPage'], ['render']]);
});

test('a render goes to the worker that has its page, unless that one is at a job', async () => {
  const { engine, workers, calls } = poolOf(2);
  engine.readPage('plan.pdf', 1);
  engine.render(onPage(1));
  await workers[0].finish();
  await workers[0].finish();
  engine.walkingOrder([]);
  engine.render(onPage(1));
  expect(calls()).toEqual([['readPage', 'render', 'walkingOrder'], ['render']]);
});

test('idle extra workers are ended, and the painter keeps its page', async () => {
  const { engine, workers } = poolOf(2);
  engine.render(onPage(1));
  engine.walkingOrder([]);
  await workers[0].finish();
  await vi.advanceTimersByTimeAsync(2 * PAGE_TIMEOUT_MS);
  expect(workers.map(({ stopped }) => stopped)).toEqual([false, false]);
  await workers[1].finish();
  await vi.advanceTimersByTimeAsync(IDLE_MS);
  expect(workers.map(({ stopped }) => stopped)).toEqual([false, true]);
});

test.each([
  ['dies', (worker) => worker.die(new Error('gone'))],
  ['loses its WebAssembly', (worker) => worker.finish({ code: 'engineStopped', detail: 'unreachable' })],
  ['hangs on a page', () => vi.advanceTimersByTimeAsync(PAGE_TIMEOUT_MS)],
])('a worker that %s fails its call, and a new one takes the next', async (_, fail) => {
  const { engine, workers } = poolOf(1);
  const outcomes = Promise.allSettled([engine.readPage('plan.pdf', 1), engine.readPage('plan.pdf', 2)]);
  await fail(workers[0]);
  await vi.advanceTimersByTimeAsync(0);
  await workers[1].finish();
  expect(await outcomes).toMatchObject([{ reason: { code: 'engineStopped' } }, { value: 'readPage' }]);
  expect(workers[0].stopped).toBe(true);
});

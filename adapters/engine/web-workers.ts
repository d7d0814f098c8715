import { createBirpc } from 'birpc';
import type { Call } from './calls';
import { createPool, type EngineWorker } from './pool';

/** What a worker asks of its page. Only a page may read `file://`. */
export interface PageFunctions {
  /** Null if there is no such file. */
  open: (uri: string) => Promise<Blob | null>;
}

// Android's WebView refuses `fetch` for files. A blob reaches the worker without being copied.
function open(url: URL): Promise<Blob | null> {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'blob';
    request.onloadend = () => resolve(request.status < 400 ? (request.response as Blob | null) : null);
    request.send();
  });
}

function startWorker(script: string, folder: string): EngineWorker {
  const worker = new Worker(script);
  const rpc = createBirpc<{ call: Call }, PageFunctions>(
    { open: (uri) => open(new URL(uri, folder)) },
    {
      post: (message) => worker.postMessage(message),
      on: (receive) => worker.addEventListener('message', ({ data }) => receive(data)),
      timeout: -1,
    },
  );
  const stop = () => {
    worker.terminate();
    rpc.$close();
  };
  worker.addEventListener('error', stop);
  worker.addEventListener('messageerror', stop);
  return { call: rpc.call, stop };
}

/** The engine in web workers that run `script` and find their static files in `folder`. */
export function createWebWorkers(script: string, folder: string, mostExtras: number): Call {
  // Even on one core there are two, so that a short job need not wait for a long one.
  const extraCount = Math.max(2, Math.min(mostExtras, navigator.hardwareConcurrency));
  return createPool(() => startWorker(script, folder), extraCount);
}

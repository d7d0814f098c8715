import { createBirpc } from 'birpc';
import { failureOf, type Call, type Outcome } from './calls';
import { createParcels, type TakePiece } from './parcels';

/** The two ends of a channel that carries only text: the app, and the engine's page in a WebView. */
interface AppEnd {
  ready: () => void;
  takePiece: TakePiece;
}

interface PageEnd {
  call: (request: string) => Promise<string>;
  takePiece: TakePiece;
}

declare global {
  interface Window {
    ReactNativeWebView: { postMessage: (text: string) => void };
    fromApp: (text: string) => void;
  }
}

const AS_TEXT = { serialize: JSON.stringify, deserialize: JSON.parse, timeout: -1 };

const START_TIMEOUT_MS = 30_000;

/** The page's end. */
export function serveApp(engine: Call): void {
  const { takePiece, pack, unpack } = createParcels((...piece): Promise<unknown> => app.takePiece(...piece));
  const app = createBirpc<AppEnd, PageEnd>(
    { takePiece, call: async (request) => pack(await engine(...(unpack(request) as Parameters<Call>))) },
    {
      ...AS_TEXT,
      post: (text: string) => window.ReactNativeWebView.postMessage(text),
      on: (receive) => (window.fromApp = receive),
    },
  );
  void app.ready();
}

/** What a WebView tells of its page. */
export interface PageEvents {
  onMessage: (text: string) => void;
  onGone: () => void;
}

export interface OpenedPage {
  runScript: (script: string) => void;
  close: () => void;
}

function connect(openPage: (events: PageEvents) => OpenedPage, onEnd: () => void): Call {
  let onMessage: PageEvents['onMessage'];
  let ready: () => void;
  const started = new Promise<void>((resolve) => (ready = resolve));
  const { takePiece, pack, unpack } = createParcels((...piece): Promise<unknown> => page.takePiece(...piece));
  const page = createBirpc<PageEnd, AppEnd>(
    { takePiece, ready: () => ready() },
    {
      ...AS_TEXT,
      post: (text: string) => opened.runScript(`fromApp(${JSON.stringify(text)}); true`),
      on: (receive) => (onMessage = receive),
    },
  );

  function onGone(): void {
    if (page.$closed) return;
    page.$close();
    // Calls that wait for the start go on, to find the channel closed.
    ready();
    opened.close();
    onEnd();
  }

  const opened = openPage({ onMessage: (text) => onMessage(text), onGone });
  const patience = setTimeout(onGone, START_TIMEOUT_MS);
  void started.then(() => clearTimeout(patience));
  return async (...request) => {
    await started;
    return unpack(await page.call(await pack(request))) as Outcome;
  };
}

/** The app's end. It opens the page for the first call, and again for the first call after the page is gone. */
export function callPage(openPage: (events: PageEvents) => OpenedPage): Call {
  let call: Call | undefined;
  return (...request) => {
    call ??= connect(openPage, () => (call = undefined));
    return call(...request).catch((error: unknown) => failureOf(error, 'engineStopped'));
  };
}

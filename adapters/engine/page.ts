// The script of the page that a device's WebView loads from file://.
import { serveApp } from './bridge';
import { createWebWorkers } from './web-workers';

/** Put in by the build: a WebView starts no worker from a file, but does from a blob. */
declare const WORKER_SOURCE: string;

/** Each worker can hold a 100 MB plan, and a tablet ends a WebView that takes too much. */
const MOST_EXTRA_WORKERS = 2;

const script = URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' }));
serveApp(createWebWorkers(script, location.href, MOST_EXTRA_WORKERS));

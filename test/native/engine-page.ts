// What the engine's page does in a WebView, in a process of its own.
import { runInThisContext } from 'node:vm';
import { serveApp } from '../../adapters/engine/bridge';
import { answerCalls } from '../../adapters/engine/calls';
import { createNodeEngine } from '../../dev/node/engine';

Object.assign(globalThis, { window: globalThis, ReactNativeWebView: { postMessage: (text) => process.send(text) } });
process.on('message', (script) => runInThisContext(script));
serveApp(answerCalls(createNodeEngine().background));

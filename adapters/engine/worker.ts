import { createBirpc } from 'birpc';
import type { Bytes } from '../../src/ports';
import { answerCalls } from './calls';
import { canvasImages } from './canvas';
import { createEngine } from './engine';

const readFile = async (uri: string): Promise<Bytes> => new Uint8Array(await (await fetch(uri)).arrayBuffer());

createBirpc(
  { call: answerCalls(createEngine({ readFile, readAsset: readFile, ...canvasImages(readFile) })) },
  {
    post: (message) => postMessage(message),
    on: (receive) => addEventListener('message', ({ data }) => receive(data)),
  },
);

import { createBirpc } from 'birpc';
import type { Ports } from '../../src/ports';
import type { Call } from '../engine/calls';
import { enginePorts } from '../engine/ports';

export function createBrowserEngine(): Pick<Ports, 'planText' | 'planRenderer' | 'background'> {
  const worker = new Worker('/engine/worker.js');
  const rpc = createBirpc<{ call: Call }>(
    {},
    {
      post: (message) => worker.postMessage(message),
      on: (receive) => worker.addEventListener('message', ({ data }) => receive(data)),
      timeout: -1,
    },
  );
  return enginePorts(rpc.call);
}

import { createBirpc } from 'birpc';
import type { Ports } from '../../src/ports';
import { engineOver, type Call } from '../engine/calls';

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
  const engine = engineOver(rpc.call);
  return {
    planText: engine,
    background: engine,
    planRenderer: {
      render: engine.render,
      async picture(request) {
        const uri = URL.createObjectURL(new Blob([await engine.render(request)]));
        return { uri, release: () => URL.revokeObjectURL(uri) };
      },
    },
  };
}

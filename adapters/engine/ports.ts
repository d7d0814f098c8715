import { toBase64 } from '@exodus/bytes/base64.js';
import PQueue from 'p-queue';
import { stopIfCancelled } from '../../src/domain/task';
import type { Picture, PictureRequest, Ports } from '../../src/ports';
import { engineOver, type Call, type RemoteEngine } from './calls';

export type EnginePorts = Pick<Ports, 'planText' | 'planRenderer' | 'background'>;
export type Draw = (engine: RemoteEngine, request: PictureRequest) => Promise<Picture>;

/** Two versions of a plan are drawn together. The rest wait here, where they can still be dropped. */
const RENDERS_AT_ONCE = 2;

const drawAsDataUri: Draw = async (engine, request) => ({
  uri: `data:image/png;base64,${toBase64(await engine.render({ ...request, format: 'png' }))}`,
  release: () => undefined,
});

export function enginePorts(call: Call, draw = drawAsDataUri): EnginePorts {
  const engine = engineOver(call);
  const renders = new PQueue({ concurrency: RENDERS_AT_ONCE });
  const inTurn = <Result>(priority: number, signal: AbortSignal | undefined, work: () => Promise<Result>) =>
    renders.add(
      () => {
        if (signal) stopIfCancelled({ signal });
        return work();
      },
      { priority },
    );
  return {
    planText: engine,
    background: engine,
    planRenderer: {
      render: (request, signal) => inTurn(0, signal, () => engine.render(request)),
      picture: (request, signal) => inTurn(1, signal, () => draw(engine, request)),
    },
  };
}

import { enginePorts, type Draw, type EnginePorts } from '../engine/ports';
import { createWebWorkers } from '../engine/web-workers';

const MOST_EXTRA_WORKERS = 4;

// Packing and unpacking a PNG takes longer than drawing most views.
const drawAsBlob: Draw = async (engine, request) => {
  const uri = URL.createObjectURL(
    new Blob([await engine.render({ ...request, format: 'bmp' })], { type: 'image/bmp' }),
  );
  return { uri, release: () => URL.revokeObjectURL(uri) };
};

export function createBrowserEngine(): EnginePorts {
  const folder = `${location.origin}/engine/`;
  return enginePorts(createWebWorkers(`${folder}worker.js`, folder, MOST_EXTRA_WORKERS), drawAsBlob);
}

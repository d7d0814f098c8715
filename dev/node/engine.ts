import { readFile as readFromDisk } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import sharp from 'sharp';
import { answerCalls, engineOver } from '../../adapters/engine/calls';
import { createEngine } from '../../adapters/engine/engine';
import { ENGINE_ASSETS, type EngineHost } from '../../adapters/engine/host';
import { AppError } from '../../src/domain/errors';
import type { Ports } from '../../src/ports';

const packages = createRequire(resolve('package.json'));
const bytesOf = async (buffer: Promise<Buffer>) => new Uint8Array(await buffer);

/** In Node a file's `uri` is its path. */
const host: EngineHost = {
  readFile: (path) =>
    bytesOf(readFromDisk(path)).catch((cause: unknown) => Promise.reject(new AppError('fileMissing', { cause }))),
  readAsset: (name) => bytesOf(readFromDisk(packages.resolve(ENGINE_ASSETS[name]))),
  encode: ({ rgba, widthPx, heightPx }, format) =>
    bytesOf(
      sharp(rgba, { raw: { width: widthPx, height: heightPx, channels: 4 } })
        .toFormat(format)
        .toBuffer(),
    ),
  shrinkPhoto: (path, maxPx, quality) =>
    bytesOf(
      sharp(path)
        .resize(maxPx, maxPx, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer(),
    ),
};

/** The app's engine in this process, for `inspect` and the tests. */
export function createNodeEngine(): Pick<Ports, 'planText' | 'planRenderer' | 'background'> {
  const engine = engineOver(answerCalls(createEngine(host)));
  return {
    planText: engine,
    background: engine,
    planRenderer: {
      render: engine.render,
      picture: async (request) => ({
        uri: `data:image/${request.format};base64,${Buffer.from(await engine.render(request)).toString('base64')}`,
        release: () => undefined,
      }),
    },
  };
}

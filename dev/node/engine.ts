import { readFile as readFromDisk } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import sharp from 'sharp';
import { answerCalls } from '../../adapters/engine/calls';
import { createEngine } from '../../adapters/engine/engine';
import { ENGINE_ASSETS, type EngineHost } from '../../adapters/engine/host';
import { enginePorts, type EnginePorts } from '../../adapters/engine/ports';
import { AppError } from '../../src/domain/errors';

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
export function createNodeEngine(): EnginePorts {
  return enginePorts(answerCalls(createEngine(host)));
}

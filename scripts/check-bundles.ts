// Exports the Android and iOS Hermes bundles and the browser's, and fails if any of them, the
// engine or the server holds code that is only for development.
import { buildSync, type BuildOptions } from 'esbuild';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { exportApp } from './expo';
import { SERVER_BUNDLE } from './server-bundle';

const FOLDER = 'build/bundles';
const NOT_SHIPPED = /^\/?(dev|test|bench)\/|\.test\.tsx?$/;

// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
exportApp('--platform', 'all', '--source-maps', '--output-dir', FOLDER, ...bytecode);

const inputsOf = (options: BuildOptions) =>
  Object.keys(buildSync({ ...options, bundle: true, write: false, metafile: true, logLevel: 'error' }).metafile.inputs);
const sourcesOf = (map: string) =>
  (JSON.parse(readFileSync(join(FOLDER, map), 'utf8')) as { sources: string[] }).sources;

const maps = readdirSync(FOLDER, { recursive: true, encoding: 'utf8' }).filter((name) => name.endsWith('.map'));
for (const platform of ['android', 'ios', 'web'])
  if (!maps.some((map) => map.includes(platform) && sourcesOf(map).includes('/src/App.tsx')))
    throw new Error(`No source map tells what the ${platform} bundle holds.`);

const bundles = {
  ...Object.fromEntries(maps.map((map) => [map.replace(/\.map$/, ''), sourcesOf(map)])),
  engine: inputsOf({ entryPoints: ['adapters/engine/worker.ts'] }),
  server: inputsOf(SERVER_BUNDLE),
};

for (const [name, sources] of Object.entries(bundles)) {
  const strays = sources.filter((source) => NOT_SHIPPED.test(source));
  console.log(`${name}: ${sources.length} modules${strays.length > 0 ? `, among them ${strays.join(', ')}` : ''}`);
  if (strays.length > 0) process.exitCode = 1;
}

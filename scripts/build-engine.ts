// Bundles the engine's worker and puts it, with its static files, where both browser roots serve it.
import { buildSync } from 'esbuild';
import { copyFileSync, cpSync } from 'node:fs';
import { ENGINE_ASSETS } from '../adapters/engine/host';

const FOLDER = 'public/engine';

buildSync({
  entryPoints: ['adapters/engine/worker.ts'],
  outdir: FOLDER,
  bundle: true,
  minify: true,
  logLevel: 'error',
});
for (const [name, source] of Object.entries(ENGINE_ASSETS)) copyFileSync(require.resolve(source), `${FOLDER}/${name}`);
cpSync('public', 'dev/public', { recursive: true });

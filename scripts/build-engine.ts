// Bundles the engine and puts it, with its static files, where the browser roots serve it and the device root imports it.
import { buildSync } from 'esbuild';
import { copyFileSync, cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { ENGINE_ASSETS } from '../adapters/engine/host';

function bundle(entry: string, define: Record<string, string> = {}): string {
  const { outputFiles } = buildSync({
    entryPoints: [entry],
    define,
    bundle: true,
    minify: true,
    write: false,
    logLevel: 'error',
  });
  return outputFiles.map(({ text }) => text).join('');
}

function writeEngine(folder: string, name: string, content: string): void {
  mkdirSync(folder, { recursive: true });
  writeFileSync(`${folder}/${name}`, content);
  for (const [asset, source] of Object.entries(ENGINE_ASSETS))
    copyFileSync(require.resolve(source), `${folder}/${asset}`);
}

const worker = bundle('adapters/engine/worker.ts');
const page = bundle('adapters/engine/page.ts', { WORKER_SOURCE: JSON.stringify(worker) });

writeEngine('public/engine', 'worker.js', worker);
writeEngine('adapters/device/build', 'engine.html', `<!doctype html><meta charset="utf-8"><script>${page}</script>`);
cpSync('public', 'dev/public', { recursive: true });

// Builds the browser app and the server into dist/, which runs wherever it is copied.
import { build } from 'esbuild';
import { cp, rm } from 'node:fs/promises';
import { generateSW } from 'workbox-build';
import { exportApp } from './expo';
import { SERVER_BUNDLE } from './server-bundle';

async function buildAll(): Promise<void> {
  await rm('dist', { recursive: true, force: true });
  exportApp('--platform', 'web', '--output-dir', 'dist/web');
  await generateSW({
    swDest: 'dist/web/sw.js',
    globDirectory: 'dist/web',
    // Workbox's defaults leave out the wasm, the main bundle, and the fonts, whose paths hold "node_modules".
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 50 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(handover|health)\b/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  await build(SERVER_BUNDLE);
  await cp('server/migrations', 'dist/migrations', { recursive: true });
}

void buildAll();

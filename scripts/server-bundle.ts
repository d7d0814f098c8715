import type { BuildOptions } from 'esbuild';

/** One file that needs no node_modules beside it. */
export const SERVER_BUNDLE = {
  entryPoints: ['server/main.ts'],
  outfile: 'dist/server.mjs',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // express and pg are CommonJS, and call `require` for Node's own modules.
  banner: {
    js: "import { createRequire as requireAt } from 'node:module'; const require = requireAt(import.meta.url);",
  },
} satisfies BuildOptions;

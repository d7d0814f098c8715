// For libraries that need nothing from Babel but CommonJS, which esbuild gives many times faster.
const { transformSync } = require('esbuild');

exports.process = (source, sourcefile) =>
  transformSync(source, {
    sourcefile,
    loader: /\.(tsx?)$/.exec(sourcefile)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
  });

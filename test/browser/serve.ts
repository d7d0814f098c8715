// The built server twice on one database: once with the product's build, once with the dev root's.
import { startServer } from '../support/server';
import { DEV_ROOT, PRODUCT } from './addresses';

const portOf = (address) => Number(new URL(address).port);

async function serve() {
  const server = await startServer({ entry: 'dist/server.mjs', port: portOf(PRODUCT) });
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, server.stop);
  await server.addInstance({ port: portOf(DEV_ROOT), env: { WEB_DIR: 'dev/build' } });
}

void serve();

// Starts the dev root, for the browser and for a device's development build, and the handover server.
import concurrently from 'concurrently';
import { networkInterfaces } from 'node:os';
import { EXPO_ENV } from '../scripts/expo';
import { ensureDatabase } from './postgres';

const { PORT = '8080', APP_PORT = '8081' } = process.env;

/** A tablet reaches this computer by its address on the local network. */
const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((card) => card?.family === 'IPv4' && !card.internal)?.address;

async function launch(): Promise<void> {
  const DATABASE_URL = await ensureDatabase().catch((error: unknown) => {
    console.log(`Handover is off: ${(error as Error).message}`);
    return null;
  });
  const app = {
    name: 'app',
    command: `expo start --dev-client --port ${Number(APP_PORT)} dev`,
    env: { ...EXPO_ENV, DEV_SERVER_PORT: PORT, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
  };
  const server = { name: 'server', command: 'tsx watch server/main.ts', env: { DATABASE_URL, PORT } };

  console.log(`Open http://localhost:${APP_PORT} in a browser. Ctrl-C ends everything.`);
  if (lanAddress) console.log(`In a device's development build, enter http://${lanAddress}:${APP_PORT}`);
  await concurrently(DATABASE_URL ? [app, server] : [app], { killOthersOn: ['failure', 'success'] }).result;
}

launch().catch(() => (process.exitCode = 1));

import { MeterError, type Meter, type MeterDevice } from '../../src/meter/meter';
import { listen } from './listen';
import type { Length } from './protocol';
import { within, type Advertisement, type Radio, type Sign } from './radio';
import { METERS, PROTOCOLS } from './table';

const WANTED = {
  signs: [...new Set(METERS.flatMap(({ signs }) => signs))],
  services: [...new Set(PROTOCOLS.map(({ service }) => service))],
};

function shows({ name, services }: Advertisement, sign: Sign): boolean {
  if ('services' in sign) return services.includes(sign.services[0]);
  return 'name' in sign ? name === sign.name : name.startsWith(sign.namePrefix);
}

function supportedMeter(advertisement: Advertisement): MeterDevice | undefined {
  const entry = METERS.find(({ signs }) => signs.some((sign) => shows(advertisement, sign)));
  return entry && { id: advertisement.id, name: advertisement.name || `${entry.maker} ${entry.model}` };
}

type Taken = Length & { connection: AbortController };

/** A meter that was switched off may count anew, so across connections only the same length is a repeat. */
function repeats({ counter, distanceMm, connection }: Taken, last: Taken | undefined): boolean {
  if (counter === undefined || counter !== last?.counter) return false;
  return connection === last.connection || distanceMm === last.distanceMm;
}

/** Every meter in the table, over any radio. */
export function createMeterDriver(radio: Radio): Meter {
  const lastTaken = new Map<string, Taken>();

  async function requireBluetooth(): Promise<void> {
    const barrier = await radio.barrier();
    if (barrier) throw new MeterError(barrier);
  }

  return {
    models: METERS,
    barrier: radio.barrier,
    askPermission: radio.askPermission,
    openSettings: radio.openSettings,

    async search(onFound, signal) {
      await requireBluetooth();
      const seen = new Set<string>();
      const onSeen = (advertisement: Advertisement) => {
        const device = !seen.has(advertisement.id) && supportedMeter(advertisement);
        if (!device) return;
        seen.add(device.id);
        onFound(device);
      };
      const chosen = await radio.scan(WANTED, onSeen, signal);
      return chosen && { id: chosen.id, name: chosen.name };
    },

    async connect(deviceId, { onReading, onRefused, onDropped }, signal) {
      await requireBluetooth();
      const connection = within(signal);
      let isOpen = false;

      function drop(): void {
        if (connection.signal.aborted) return;
        connection.abort();
        if (isOpen) onDropped();
      }

      function onLength(length: Length): void {
        const last = lastTaken.get(deviceId);
        // After reconnecting, an IR40 takes up to 25 s to tell its edge again.
        const taken = { ...length, edge: length.edge ?? last?.edge, connection };
        if (repeats(taken, last)) return;
        lastTaken.set(deviceId, taken);
        onReading({ deviceId, distanceMm: taken.distanceMm, edge: taken.edge, ts: taken.ts });
      }

      try {
        const gatt = await radio.connect(deviceId, drop, connection.signal);
        const { reportsEdge } = await listen(gatt, { onLength, onRefused }, connection.signal);
        if (connection.signal.aborted) throw new MeterError('unreachable');
        isOpen = true;
        return { reportsEdge };
      } catch (error) {
        connection.abort();
        throw error;
      }
    },
  };
}

import { stopIfCancelled } from '../../src/domain/task';
import { MeterError } from '../../src/meter/meter';
import { onAbort, type Address, type Connection, type Radio } from '../meters/radio';

// Chromium gives a closed chooser and a blocked one the same error name.
const BLOCKED = /SecurityError|NotAllowedError|denied|disabled/i;

const isNotFound = (error: unknown) => error instanceof Error && error.name === 'NotFoundError';

function noneIfNotFound(error: unknown): never[] {
  if (isNotFound(error)) return [];
  throw error;
}

/** A disconnection makes characteristics invalid, so each connection fetches its own. */
async function discover(server: BluetoothRemoteGATTServer, signal: AbortSignal): Promise<Connection> {
  const found = new Map<Address, BluetoothRemoteGATTCharacteristic>();
  for (const service of await server.getPrimaryServices().catch(noneIfNotFound))
    for (const characteristic of await service.getCharacteristics().catch(noneIfNotFound))
      found.set({ service: service.uuid, characteristic: characteristic.uuid }, characteristic);

  return {
    addresses: [...found.keys()],
    async subscribe(address, listener) {
      const characteristic = found.get(address);
      const onValue = () => {
        const value = characteristic?.value;
        if (value) listener(new Uint8Array(value.buffer, value.byteOffset, value.byteLength));
      };
      characteristic?.addEventListener('characteristicvaluechanged', onValue);
      onAbort(signal, () => characteristic?.removeEventListener('characteristicvaluechanged', onValue));
      await characteristic?.startNotifications();
    },
    async write(address, bytes, withResponse) {
      await found.get(address)?.[withResponse ? 'writeValueWithResponse' : 'writeValueWithoutResponse'](bytes);
    },
  };
}

/** Chrome keeps `getDevices` behind a flag. */
type WebBluetooth = Pick<Bluetooth, 'getAvailability' | 'requestDevice'> & Partial<Pick<Bluetooth, 'getDevices'>>;

export function createBrowserRadio(bluetooth: WebBluetooth | undefined): Radio {
  const chosen = new Map<string, BluetoothDevice>();
  // A browser shows a denial only by refusing its chooser, and applies a new permission on reloading.
  let denied = false;

  return {
    async barrier() {
      if (!bluetooth) return 'noBluetoothInBrowser';
      if (denied) return 'denied';
      return (await bluetooth.getAvailability()) ? null : 'off';
    },
    askPermission: () => Promise.resolve(),
    openSettings: null,

    async scan({ signs, services }) {
      try {
        const device = await bluetooth?.requestDevice({ filters: signs, optionalServices: services });
        if (!device) return null;
        chosen.set(device.id, device);
        return { id: device.id, name: device.name ?? '', services: [] };
      } catch (cause) {
        denied = BLOCKED.test(String(cause));
        if (denied) throw new MeterError('denied', { cause });
        if (isNotFound(cause)) return null;
        throw cause;
      }
    },

    async connect(id, onDropped, signal) {
      const device = chosen.get(id) ?? (await bluetooth?.getDevices?.())?.find((known) => known.id === id);
      const server = device?.gatt;
      if (!server) throw new MeterError('chooseAgain');
      stopIfCancelled({ signal });
      device.addEventListener('gattserverdisconnected', onDropped);
      onAbort(signal, () => {
        device.removeEventListener('gattserverdisconnected', onDropped);
        server.disconnect();
      });
      return discover(await server.connect(), signal);
    },
  };
}

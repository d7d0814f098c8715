import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { BleManager, Device, ScanMode, State } from 'react-native-ble-plx';
import { stopIfCancelled } from '../../src/domain/task';
import { MeterError, type Barrier, type MeterProblem } from '../../src/meter/meter';
import { onAbort, type Address, type Connection, type Radio } from '../meters/radio';

/** An IR40's reading is 23 bytes, and Android's default leaves room for 20. */
const MTU = 185;

const BARRIERS: Partial<Record<`${State}`, Barrier>> = {
  Unauthorized: 'denied',
  PoweredOff: 'off',
  Unsupported: 'noBluetooth',
};

/** By `BleErrorCode`. */
const SCAN_PROBLEMS: Partial<Record<number, MeterProblem>> = { 101: 'denied', 102: 'off', 601: 'locationOff' };

interface Library {
  BleManager: new () => BleManager;
  ScanMode: typeof ScanMode;
}

interface Permission {
  isGranted: () => Promise<boolean>;
  ask: () => Promise<unknown>;
  openSettings: () => Promise<void>;
}

// Stopping fails when there is nothing left to stop.
const alreadyOver = () => undefined;

async function discover(device: Device, onDropped: () => void, signal: AbortSignal): Promise<Connection> {
  await device.discoverAllServicesAndCharacteristics();
  const addresses: Address[] = [];
  for (const service of await device.services())
    for (const { uuid } of await service.characteristics())
      addresses.push({ service: service.uuid, characteristic: uuid });

  return {
    addresses,
    subscribe({ service, characteristic }, listener) {
      const monitor = device.monitorCharacteristicForService(service, characteristic, (error, changed) => {
        // An error ends the monitor, and a meter that cannot be heard is as good as gone.
        if (error) onDropped();
        else if (changed?.value) listener(fromBase64(changed.value));
      });
      onAbort(signal, () => monitor.remove());
      return Promise.resolve();
    },
    async write({ service, characteristic }, bytes, withResponse) {
      await (withResponse
        ? device.writeCharacteristicWithResponseForService(service, characteristic, toBase64(bytes))
        : device.writeCharacteristicWithoutResponseForService(service, characteristic, toBase64(bytes)));
    },
  };
}

export function createDeviceRadio(library: Library, permission: Permission): Radio {
  // iOS asks for the permission as soon as there is a manager, so none is made before it is needed.
  let made: BleManager | undefined;
  const manager = () => (made ??= new library.BleManager());
  let closing: Promise<unknown> = Promise.resolve();

  return {
    barrier: async () => ((await permission.isGranted()) ? (BARRIERS[await manager().state()] ?? null) : 'denied'),
    async askPermission() {
      await permission.ask();
    },
    openSettings: permission.openSettings,

    scan: (_wanted, onSeen, signal) =>
      new Promise<null>((resolve, reject) => {
        // No filter: several meters do not advertise the service that they speak through.
        manager()
          .startDeviceScan(null, { scanMode: library.ScanMode.LowLatency }, (error, device) => {
            if (error) reject(new MeterError(SCAN_PROBLEMS[error.errorCode] ?? 'searchFailed', { cause: error }));
            if (!device) return;
            onSeen({ id: device.id, name: device.localName ?? device.name ?? '', services: device.serviceUUIDs ?? [] });
          })
          .catch(reject);
        onAbort(signal, () => resolve(null));
      }).finally(() => manager().stopDeviceScan().catch(alreadyOver)),

    async connect(id, onDropped, signal) {
      await closing;
      stopIfCancelled({ signal });
      onAbort(signal, () => {
        closing = manager().cancelDeviceConnection(id).catch(alreadyOver);
      });
      const device = await manager().connectToDevice(id, { requestMTU: MTU });
      const watch = device.onDisconnected(onDropped);
      onAbort(signal, () => watch.remove());
      return discover(device, onDropped, signal);
    },
  };
}

// Follows react-native-ble-plx's source: base64 values, monitors that end with an error, and discovery first.
import { moment } from './peripheral';

const bleError = (errorCode) => Object.assign(new Error(`BleError ${errorCode}`), { errorCode });

function connected(peripheral) {
  const { events } = peripheral;
  let discovered = false;
  const write = (kind) => async (_service, _characteristic, base64) => {
    await moment();
    if (!peripheral.connected) throw bleError(205);
    peripheral.write(Buffer.from(base64, 'base64'), kind);
  };
  return {
    async discoverAllServicesAndCharacteristics() {
      await moment();
      discovered = true;
    },
    async services() {
      if (!discovered || !peripheral.connected) throw bleError(303);
      const characteristics = async () => peripheral.characteristics.map((uuid) => ({ uuid }));
      return [{ uuid: peripheral.service, characteristics }];
    },
    onDisconnected(listener) {
      const onDrop = () => listener(null, {});
      events.on('drop', onDrop);
      return { remove: () => events.off('drop', onDrop) };
    },
    monitorCharacteristicForService(service, uuid, listener) {
      const onValue = (from, bytes) =>
        from === uuid && listener(null, { value: Buffer.from(bytes).toString('base64') });
      const onDrop = () => end(201);
      function end(code) {
        events.off('value', onValue).off('drop', onDrop);
        void moment().then(() => listener(bleError(code), null));
      }
      events.on('value', onValue).on('drop', onDrop);
      if (service === peripheral.service) peripheral.subscribe(uuid);
      return { remove: () => end(2) };
    },
    writeCharacteristicWithResponseForService: write('withResponse'),
    writeCharacteristicWithoutResponseForService: write('withoutResponse'),
  };
}

/** `air` is `{ peripherals, denied, off }`. */
export function fakeBlePlx(air) {
  const find = (id) => air.peripherals.find((peripheral) => peripheral.id === id);
  let scan;
  class BleManager {
    state = async () => (air.denied ? 'Unauthorized' : air.off ? 'PoweredOff' : 'PoweredOn');
    stopDeviceScan = async () => clearInterval(scan);

    async startDeviceScan(uuids, _options, listener) {
      scan = setInterval(() => {
        for (const { id, name, advertises } of air.peripherals)
          if (!uuids || advertises.some((uuid) => uuids.includes(uuid)))
            listener(null, { id, name, localName: name, serviceUUIDs: advertises.length > 0 ? advertises : null });
      }, 200);
    }

    async connectToDevice(id) {
      await find(id).connect();
      return connected(find(id));
    }

    async cancelDeviceConnection(id) {
      await moment();
      const wasConnected = find(id).connected;
      find(id).disconnect();
      if (!wasConnected) throw bleError(205);
    }
  }
  return { BleManager, ScanMode: { LowLatency: 2 } };
}

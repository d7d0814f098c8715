// Follows Chromium: a chooser, only the services that were asked for, and one operation at a time.
import { moment } from './peripheral';

const matches = ({ name, advertises }, filter) =>
  filter.services?.every((uuid) => advertises.includes(uuid)) ??
  (filter.namePrefix ? name?.startsWith(filter.namePrefix) : name === filter.name);

function deviceFor(peripheral, allowedServices) {
  const device = Object.assign(new EventTarget(), { id: peripheral.id, name: peripheral.name ?? undefined });
  let connection = { busy: false };
  peripheral.events.on('drop', () => {
    connection = { busy: false };
    device.dispatchEvent(new Event('gattserverdisconnected'));
  });

  async function operate(own, work) {
    if (own.busy) throw new DOMException('GATT operation already in progress.', 'NetworkError');
    own.busy = true;
    await moment();
    own.busy = false;
    if (own !== connection || !peripheral.connected) throw new DOMException('No longer valid.', 'InvalidStateError');
    return work();
  }

  function characteristicFor(uuid) {
    const own = connection;
    const characteristic = Object.assign(new EventTarget(), {
      uuid,
      startNotifications: () => operate(own, () => peripheral.subscribe(uuid)),
      writeValueWithResponse: (bytes) => operate(own, () => peripheral.write(bytes, 'withResponse')),
      writeValueWithoutResponse: (bytes) => operate(own, () => peripheral.write(bytes, 'withoutResponse')),
    });
    // A listener that is left on an earlier connection's characteristic hears each reading again.
    peripheral.events.on('value', (from, bytes) => {
      if (from !== uuid) return;
      characteristic.value = new DataView(Uint8Array.of(0, ...bytes).buffer, 1);
      characteristic.dispatchEvent(new Event('characteristicvaluechanged'));
    });
    return characteristic;
  }

  const service = {
    uuid: peripheral.service,
    getCharacteristics: () => operate(connection, () => peripheral.characteristics.map(characteristicFor)),
  };
  device.gatt = {
    connect: () => peripheral.connect().then(() => device.gatt),
    disconnect: peripheral.disconnect,
    getPrimaryServices: () =>
      operate(connection, () => {
        if (!allowedServices.includes(service.uuid)) throw new DOMException('No Services found.', 'NotFoundError');
        return [service];
      }),
  };
  return device;
}

/** `air` is `{ peripherals, denied, off }`. The user takes the first device that the chooser lists. */
export function fakeWebBluetooth(air) {
  return {
    getAvailability: async () => !air.off,
    async requestDevice({ filters, optionalServices = [] }) {
      if (air.denied)
        throw new DOMException('User denied the browser permission to scan for Bluetooth devices.', 'NotFoundError');
      const chosen = air.peripherals.find((peripheral) => filters.some((filter) => matches(peripheral, filter)));
      if (!chosen) throw new DOMException('User cancelled the requestDevice() chooser.', 'NotFoundError');
      return deviceFor(chosen, [...optionalServices, ...filters.flatMap(({ services = [] }) => services)]);
    },
  };
}

import { EventEmitter } from 'node:events';

export const bytesOf = (hex) => Uint8Array.from(Buffer.from(hex, 'hex'));

/** Each exchange over the air takes a moment. */
export const moment = () => new Promise((resolve) => setTimeout(resolve, 20));

const ENABLE = 'c0550201001a';
const ENABLED = '00100209b801000000000000000000000000ce';

/**
 * A Bluetooth device as the fakes of both libraries see it. With `enabledBy`, it is mute on each
 * connection until Bosch's command comes by that kind of write, and it misses the first one.
 */
export function peripheral({ id, name = null, advertises = [], service, characteristics, enabledBy }) {
  const events = new EventEmitter();
  const subscribed = new Set();
  let commands = 0;

  const device = {
    ...{ id, name, advertises, service, characteristics, events },
    inReach: true,
    connected: false,
    attempts: 0,
    /** Android gives up on a device that is out of reach; iOS waits for it for ever. */
    hangs: false,

    async connect() {
      device.attempts++;
      let cancelled = false;
      const cancel = () => (cancelled = true);
      events.on('cancel', cancel);
      do await moment();
      while (device.hangs && !device.inReach && !cancelled);
      events.off('cancel', cancel);
      if (cancelled || !device.inReach || device.connected) throw new Error('The connection failed.');
      device.connected = true;
    },
    disconnect() {
      events.emit('cancel');
      if (!device.connected) return;
      device.connected = false;
      subscribed.clear();
      commands = 0;
      events.emit('drop');
    },
    leave() {
      device.inReach = false;
      device.disconnect();
    },
    subscribe: (characteristic) => subscribed.add(characteristic),
    write(bytes, kind) {
      if (kind === enabledBy && Buffer.from(bytes).toString('hex') === ENABLE && ++commands > 1) device.send(ENABLED);
    },
    send(hex, characteristic = characteristics[0]) {
      if (subscribed.has(characteristic) && (!enabledBy || commands > 1))
        events.emit('value', characteristic, bytesOf(hex));
    },
  };
  return device;
}

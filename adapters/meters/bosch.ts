import { wholeFrames } from './frames';
import { fromMetres, viewOf, type Decoder, type Heard } from './protocol';

// An event is `c0, command, length, data, CRC`. A reply is `status, length, data, CRC`.
const EVENT = 0xc0;
const MEASUREMENT = [EVENT, 0x55, 0x10];
const HEARTBEAT = [EVENT, 0x11, 0x00];
const ENABLED = [0x00, 0x10];

export const ENABLE_READINGS = [EVENT, 0x55, 0x02, 0x01, 0x00, 0x1a];

const MODES = { length: 1, lastComputed: 19, failed: 63 };
const EDGES = ['front', 'other', 'rear', 'other'] as const;

const startsWith = (bytes: Uint8Array, start: number[]) => start.every((byte, index) => bytes[index] === byte);

function crc8(bytes: Uint8Array): number {
  let crc = 0xaa;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc & 0x80 ? 0xa6 : 0)) & 0xff;
  }
  return crc;
}

function readMeasurement(frame: DataView): Heard | null {
  const mode = frame.getUint8(3) >> 2;
  const edge = EDGES[frame.getUint8(3) & 0b11];
  const isAiming = frame.getUint8(4) & 1;
  if (isAiming) return null;
  if (mode === MODES.length) return fromMetres(frame.getFloat32(7, true), { edge, counter: frame.getUint16(5, true) });
  // The other modes tell of the laser or a setting. They carry 1.0 or 2.0 too, which look like door sizes.
  return mode === MODES.failed || (mode > MODES.length && mode <= MODES.lastComputed) ? 'refused' : null;
}

export const decodeBosch: Decoder = (hear) =>
  wholeFrames(
    {
      lengthOf: (bytes) => (bytes[0] === EVENT ? 4 + (bytes[2] ?? Infinity) : 3 + (bytes[1] ?? Infinity)),
      opens: (bytes) => startsWith(bytes, MEASUREMENT) || startsWith(bytes, HEARTBEAT),
    },
    (frame) => {
      if (crc8(frame.subarray(0, -1)) !== frame[frame.length - 1]) return;
      if (startsWith(frame, ENABLED)) hear('enabled');
      const heard = startsWith(frame, MEASUREMENT) && readMeasurement(viewOf(frame));
      if (heard) hear(heard);
    },
  );

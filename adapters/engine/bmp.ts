import type { Bytes } from '../../src/ports';
import type { Pixels } from './host';

const HEADER_BYTES = 66;
const BI_BITFIELDS = 3;

/** Opaque pixels as they are, behind the header that lets a browser show them. No canvas writes this format. */
export function bmpOf({ rgba, widthPx, heightPx }: Pixels): Bytes {
  const file = new Uint8Array(HEADER_BYTES + rgba.length);
  const fileHeader = [file.length, 0, HEADER_BYTES];
  const onePlaneOf32Bits = 1 | (32 << 16);
  // A negative height puts the top row first.
  const infoHeader = [40, widthPx, -heightPx, onePlaneOf32Bits, BI_BITFIELDS, rgba.length, 0, 0, 0, 0];
  const rgbMasks = [0xff, 0xff00, 0xff0000];
  file.set(new TextEncoder().encode('BM'));
  file.set(new Uint8Array(Int32Array.of(...fileHeader, ...infoHeader, ...rgbMasks).buffer), 2);
  file.set(rgba, HEADER_BYTES);
  return file;
}

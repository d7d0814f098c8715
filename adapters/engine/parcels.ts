import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { Bytes } from '../../src/ports';

/** Small enough for Hermes to decode between two frames. */
export const PIECE_BYTES = 192 * 1024;

const BYTES = '\0bytes';
const NOTHING = '\0undefined';

export type TakePiece = (id: number, size: number, offset: number, base64: string) => unknown;

/**
 * Carries values as JSON text. Bytes anywhere in a value go ahead of it in pieces, each after
 * the other side has taken the last, so that 100 MB neither makes one string nor floods a thread.
 */
export function createParcels(sendPiece: TakePiece) {
  const arrived = new Map<number, Bytes>();
  let nextId = 0;

  // A reviver for `JSON.parse` could not keep a key whose value is undefined.
  function revive(value: unknown): unknown {
    if (typeof value !== 'object' || value === null) return value;
    if (NOTHING in value) return undefined;
    if (BYTES in value && typeof value[BYTES] === 'number') {
      const bytes = arrived.get(value[BYTES]) ?? new Uint8Array();
      arrived.delete(value[BYTES]);
      return bytes;
    }
    if (Array.isArray(value)) return value.map(revive);
    const fields = value as Record<string, unknown>;
    for (const key in fields) fields[key] = revive(fields[key]);
    return fields;
  }

  const takePiece: TakePiece = (id, size, offset, base64) => {
    const bytes = arrived.get(id) ?? new Uint8Array(size);
    arrived.set(id, bytes);
    bytes.set(fromBase64(base64), offset);
  };

  async function pack(whole: unknown): Promise<string> {
    const ahead = new Map<number, Uint8Array>();
    const text = JSON.stringify(whole, (_key, value: unknown) => {
      // An edit clears a field by setting it to undefined, which JSON would leave out.
      if (value === undefined) return { [NOTHING]: true };
      if (!(value instanceof Uint8Array)) return value;
      ahead.set(nextId, value);
      return { [BYTES]: nextId++ };
    });
    for (const [id, bytes] of ahead)
      for (let offset = 0; offset < bytes.length; offset += PIECE_BYTES)
        await sendPiece(id, bytes.length, offset, toBase64(bytes.subarray(offset, offset + PIECE_BYTES)));
    return text;
  }

  return { takePiece, pack, unpack: (text: string): unknown => revive(JSON.parse(text)) };
}

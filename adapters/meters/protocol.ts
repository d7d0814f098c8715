import type { Reading } from '../../src/meter/meter';

export interface Length extends Omit<Reading, 'deviceId'> {
  /** Some meters number their measurements, so that a repeated one can be told from a new one. */
  counter?: number;
}

/** `refused`: a measurement, but no plain length. `enabled`: the meter has agreed to send its readings. */
export type Heard = Length | 'refused' | 'enabled';

/** Starts decoding for one connection. The result takes each notification as it comes. */
export type Decoder = (hear: (heard: Heard) => void) => (bytes: Uint8Array, characteristic: string) => void;

export interface Protocol {
  service: string;
  /** All are subscribed to. The first carries the readings, and tells the protocol from the others. */
  characteristics: [string, ...string[]];
  decoder: Decoder;
  /** Whether every reading comes with its edge. */
  reportsEdge: boolean;
  /** Written to the first characteristic until the decoder hears `enabled`. */
  enable?: { command: number[]; withResponse: boolean };
}

export const shortUuid = (short: string) => `0000${short}-0000-1000-8000-00805f9b34fb`;

export const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export function fromMetres(metres: number, more?: Pick<Length, 'edge' | 'counter'>): Heard {
  const distanceMm = Math.round(metres * 1000);
  return Number.isFinite(distanceMm) && distanceMm > 0 ? { distanceMm, ts: Date.now(), ...more } : 'refused';
}

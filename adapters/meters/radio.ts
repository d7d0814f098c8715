import type { Meter } from '../../src/meter/meter';

/** UUIDs are in full and in lower case. */
export interface Address {
  service: string;
  characteristic: string;
}

export interface Advertisement {
  id: string;
  name: string;
  services: string[];
}

/** One way in which a meter makes itself known. Names are case-sensitive. */
export type Sign = { name: string } | { namePrefix: string } | { services: [string] };

export interface Connection {
  addresses: Address[];
  /** For notifications or indications, whichever the characteristic has. */
  subscribe: (address: Address, listener: (bytes: Uint8Array) => void) => Promise<void>;
  write: (address: Address, bytes: Uint8Array<ArrayBuffer>, withResponse: boolean) => Promise<void>;
}

/** As much of Bluetooth LE as the driver needs. The driver makes one call at a time. */
export interface Radio extends Pick<Meter, 'barrier' | 'askPermission' | 'openSettings'> {
  /** As `Meter.search`. A chooser needs what is `wanted` beforehand; a scan tells of everything. */
  scan: (
    wanted: { signs: Sign[]; services: string[] },
    onSeen: (advertisement: Advertisement) => void,
    signal: AbortSignal,
  ) => Promise<Advertisement | null>;
  /** The signal ends the attempt or the connection, and with it every listener. */
  connect: (id: string, onDropped: () => void, signal: AbortSignal) => Promise<Connection>;
}

export function onAbort(signal: AbortSignal, end: () => void): void {
  if (signal.aborted) end();
  else signal.addEventListener('abort', end);
}

/** A controller that aborts with the signal at the latest. */
export function within(signal: AbortSignal): AbortController {
  const controller = new AbortController();
  const abort = () => controller.abort();
  onAbort(signal, abort);
  onAbort(controller.signal, () => signal.removeEventListener('abort', abort));
  return controller;
}

import type { Store } from '../data/store';
import type { Meter, Reading } from './meter';

export interface MeterLink {
  /** Each new length from the connected meter, in range or not, until the result is called. */
  onReading: (listener: (reading: Reading) => void) => () => void;
  isConnected: () => boolean;
  /** Tells of each change of state, for `useSyncExternalStore`. */
  subscribe: (listener: () => void) => () => void;
}

export function createMeterLink(meter: Meter, _store: Store): Promise<MeterLink> {
  return Promise.resolve({ onReading: meter.onReading, isConnected: () => false, subscribe: () => () => undefined });
}

import type { Meter } from '../../src/meter/meter';

export function createDeviceMeter(): Meter {
  return { onReading: () => () => undefined };
}

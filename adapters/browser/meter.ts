import type { Meter } from '../../src/meter/meter';

export function createBrowserMeter(): Meter {
  return { onReading: () => () => undefined };
}

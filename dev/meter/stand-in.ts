import type { ComponentType } from 'react';
import type { Meter } from '../../src/meter/meter';

export function createStandInMeter(_real: Meter): { meter: Meter; Panel: ComponentType } {
  return { meter: { onReading: () => () => undefined }, Panel: () => null };
}

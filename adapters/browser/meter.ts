import type { Meter } from '../../src/meter/meter';
import { createMeterDriver } from '../meters/driver';
import { createBrowserRadio } from './radio';

export function createBrowserMeter(): Meter {
  return createMeterDriver(createBrowserRadio(navigator.bluetooth));
}

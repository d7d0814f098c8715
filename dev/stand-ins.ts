import type { Ports } from '../src/ports';
import { createStandInMeter } from './meter/stand-in';
import { LoadSample } from './sample/LoadSample';

export function withStandIns(ports: Ports): Ports {
  const { meter, Panel } = createStandInMeter(ports.meter);
  return { ...ports, meter, companions: [...ports.companions, Panel], OrdersActions: LoadSample };
}

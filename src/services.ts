import { openStore, type Store } from './data/store';
import { createMeterLink, type MeterLink } from './meter/link';
import type { Ports } from './ports';

/** The ports, with what the app builds on them at its start. */
export interface Services extends Ports {
  store: Store;
  meterLink: MeterLink;
}

export async function startServices(ports: Ports): Promise<Services> {
  const store = await openStore(await ports.openSql(), { newId: ports.newId, now: Date.now });
  return { ...ports, store, meterLink: await createMeterLink(ports.meter, store) };
}

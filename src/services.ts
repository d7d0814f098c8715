import { openStore, type Store } from './data/store';
import { createMeterLink, type MeterLink } from './meter/link';
import type { Ports } from './ports';

/** The ports, with what the app builds on them at its start. */
export interface Services extends Ports {
  store: Store;
  meterLink: MeterLink;
}

async function start(ports: Ports): Promise<Services> {
  const store = await openStore(await ports.openSql(), { newId: ports.newId, now: Date.now });
  return { ...ports, store, meterLink: await createMeterLink(ports.meter, store) };
}

const started = new WeakMap<Ports, Promise<Services>>();

/** Once, unless it fails. Android can mount the app anew in a running process, and a second queue would break the first. */
export function startServices(ports: Ports): Promise<Services> {
  const services = started.get(ports) ?? start(ports);
  started.set(ports, services);
  services.catch(() => started.delete(ports));
  return services;
}

import { createOrder } from '../../src/data/write-order';
import { settingsSchema } from '../../src/domain/settings';
import type { Task } from '../../src/domain/task';
import { writeToOutbox } from '../../src/exports/outbox';
import { importPlan } from '../../src/plans/import-plan';
import type { PlanServices } from '../../src/plans/match-plans';
import { importListAsProposed } from '../import-as-proposed';
import { doorListOf, makeBuilding, type Scale } from './building';
import { drawPlan } from './drawing';

/** Brings a made-up building in the way a user would bring a real one. Gives the order's id. */
export async function loadSampleOrder(services: PlanServices, scale: Scale, task: Task): Promise<string> {
  const { store, files } = services;
  const storeys = makeBuilding(scale);
  const { thresholds } = settingsSchema.parse({});
  const { order } = await createOrder(store, { name: 'Health centre', siteLabel: 'North wing', thresholds });
  const list = await writeToOutbox(files, 'Doors.csv', new TextEncoder().encode(doorListOf(storeys)));
  await importListAsProposed(services, order.id, list);
  for (const storey of storeys) {
    const file = await writeToOutbox(files, `${storey.label}.pdf`, await drawPlan([storey]));
    await importPlan(services, order.id, file, { floorLabel: storey.label, versionLabel: 'A' }, task);
  }
  return order.id;
}

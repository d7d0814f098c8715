import { createOrder, editOrder } from '../../src/data/write-order';
import { listedDoorId } from '../../src/domain/doors/number';
import { put } from '../../src/domain/merge/edit';
import { settingsSchema } from '../../src/domain/settings';
import type { Task } from '../../src/domain/task';
import { writeToOutbox } from '../../src/exports/outbox';
import { importPlan } from '../../src/plans/import-plan';
import type { PlanServices } from '../../src/plans/match-plans';
import { makeBuilding, type Scale } from './building';
import { drawPlan } from './drawing';

/** Brings a made-up building in the way a user would bring a real one. Gives the order's id. */
export async function loadSampleOrder(services: PlanServices, scale: Scale, task: Task): Promise<string> {
  const { store, files } = services;
  const storeys = makeBuilding(scale);
  const { thresholds } = settingsSchema.parse({});
  const { order } = await createOrder(store, { name: 'Health centre', siteLabel: 'North wing', thresholds });
  await editOrder(store, order.id, () =>
    storeys
      .flatMap(({ rooms }) => rooms)
      .map(({ door: { number, leftMm, ...nominal } }, listIndex) =>
        put('door', listedDoorId(number), { number, listIndex, original: { nominal, row: { listId: '', cells: [] } } }),
      ),
  );
  for (const storey of storeys) {
    const file = await writeToOutbox(files, `${storey.label}.pdf`, await drawPlan([storey]));
    await importPlan(services, order.id, file, { floorLabel: storey.label, versionLabel: 'A' }, task);
  }
  return order.id;
}

import { dequal } from 'dequal';
import type { Door } from '../doors/door';
import { ALL_POINTS } from '../measuring/measurement';
import type { OrderState } from '../order/state';

function compare<Entity>(before: ReadonlyMap<string, Entity> | undefined, after: ReadonlyMap<string, Entity>) {
  const [added, changed]: [Entity[], Entity[]] = [[], []];
  for (const [id, entity] of after) {
    const old = before?.get(id);
    if (!old) added.push(entity);
    else if (!dequal(old, entity)) changed.push(entity);
  }
  return { added, changed, removedCount: (before?.size ?? 0) + added.length - after.size };
}

/** How much of each sort a receive brought. */
export function newsBetween(before: OrderState | null, after: OrderState) {
  const doors = compare(before?.doors, after.doors);
  const plans = compare(before?.plans, after.plans);
  const pins = compare(before?.pins, after.pins);
  const attachments = compare(before?.attachments, after.attachments);
  const doorsWithOther = (fields: readonly (keyof Door)[]) =>
    [...doors.added, ...doors.changed].filter((door) =>
      fields.some((field) => !dequal(door[field], before?.doors.get(door.id)?.[field])),
    );
  const measured = doorsWithOther(ALL_POINTS);
  const reported = doorsWithOther(['reported', 'reportIssue', 'reportText']);
  const counted = new Set([...measured, ...reported]);
  const photos = attachments.added.filter(({ photo }) => photo).length;
  const orderFields = ['name', 'siteLabel', 'thresholds', 'sizeBasis'] as const;
  return {
    doors: doors.added.length,
    measured: measured.length,
    reports: reported.length,
    doorsChanged: doors.changed.filter((door) => !counted.has(door)).length,
    doorsRemoved: doors.removedCount,
    plans: plans.added.length,
    plansRemoved: plans.removedCount,
    pins: pins.added.length + pins.changed.length,
    routes: [...after.floors.values()].filter(({ id, route }) => !dequal(route, before?.floors.get(id)?.route)).length,
    photos,
    notes: attachments.added.length - photos,
    attachmentsChanged: attachments.changed.length,
    attachmentsRemoved: attachments.removedCount,
    orderChanged: orderFields.filter((field) => before && !dequal(before.order[field], after.order[field])).length,
  };
}

export type News = ReturnType<typeof newsBetween>;

import { and, eq, sql } from 'drizzle-orm';
import { batches } from '../domain/batches';
import type { Door } from '../domain/doors/door';
import { groupBy } from '../domain/group-by';
import { ENTITY_SCHEMAS, entityKey, type Change, type EntityRef } from '../domain/merge/change';
import { project, type Projection } from '../domain/merge/project';
import { stageOf } from '../domain/order/progress';
import { stopIfCancelled, unwatched } from '../domain/task';
import type { Connection } from './database';
import { changes, entities } from './schema';

/** Few enough that the UI thread gets a turn every few milliseconds of a large import. */
const ENTITIES_PER_BATCH = 250;

/** Many rows as one parameter, which crosses to SQLite far faster than a parameter for each cell. */
export const each = (rows: unknown[]) => sql`json_each(${JSON.stringify(rows)})`;

/** These entities' changes by `entityKey`, in the order in which this tablet learned of them. */
export async function readHistories(
  tx: Connection,
  orderId: string,
  refs: EntityRef[],
): Promise<Map<string, Change[]>> {
  const ids = refs.map((ref) => ref.entityId);
  const rows = await tx
    .select({ json: changes.json })
    .from(changes)
    .where(and(eq(changes.orderId, orderId), sql`${changes.entityId} in (select value from ${each(ids)})`))
    .orderBy(sql`rowid`);
  return groupBy(
    rows.map(({ json }) => JSON.parse(json) as Change),
    entityKey,
  );
}

/** What recording these new changes would make of their entities. */
export async function previewChanges(tx: Connection, orderId: string, added: Change[]): Promise<Projection[]> {
  const histories = await readHistories(tx, orderId, added);
  return Array.from(groupBy(added, entityKey), ([key, group]) =>
    project(group[0], [...(histories.get(key) ?? []), ...group]),
  );
}

async function insertChanges(tx: Connection, orderId: string, added: Change[]): Promise<void> {
  await tx.run(sql`
    insert into ${changes} (order_id, id, kind, entity_id, json)
    select ${orderId}, value ->> 'id', value ->> 'kind', value ->> 'entityId', value from ${each(added)}`);
}

async function saveProjections(tx: Connection, orderId: string, projections: Projection[]): Promise<void> {
  const gone = projections.flatMap(({ kind, entityId, entity }) => (entity ? [] : [[kind, entityId]]));
  const living = projections.flatMap(({ kind, entityId, entity, conflicts }) => {
    if (!entity) return [];
    ENTITY_SCHEMAS[kind].parse(entity);
    const stage = kind === 'door' ? stageOf(entity as Door) : null;
    return [[kind, entityId, stage, entity, conflicts.length > 0 ? conflicts : null]];
  });
  if (gone.length > 0)
    await tx.run(sql`
      delete from ${entities}
      where order_id = ${orderId} and (kind, entity_id) in (select value ->> 0, value ->> 1 from ${each(gone)})`);
  if (living.length > 0)
    await tx.run(sql`
      insert into ${entities} (order_id, kind, entity_id, stage, json, conflicts)
      select ${orderId}, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 from ${each(living)} where true
      on conflict do update set stage = excluded.stage, json = excluded.json, conflicts = excluded.conflicts`);
}

export interface Recorded {
  added: Change[];
  projections: Projection[];
}

export function allOf(recorded: Recorded[]): Recorded {
  return { added: recorded.flatMap((part) => part.added), projections: recorded.flatMap((part) => part.projections) };
}

/**
 * The one write path, for changes made here and changes received alike: adds what `changesOf`
 * gives for each item to its entity's history, and brings that entity's projection up to date.
 */
export async function record<Item extends EntityRef>(
  tx: Connection,
  orderId: string,
  items: Item[],
  changesOf: (item: Item, history: Change[]) => Change[],
  task = unwatched,
): Promise<Recorded> {
  const recorded: Recorded[] = [];
  const all = batches([...groupBy(items, entityKey)], ENTITIES_PER_BATCH);
  for (const [index, batch] of all.entries()) {
    stopIfCancelled(task);
    task.report({ fraction: index / all.length });
    const histories = await readHistories(
      tx,
      orderId,
      batch.map(([, [first]]) => first),
    );
    const added: Change[] = [];
    const projections: Projection[] = [];
    for (const [key, group] of batch) {
      const history = histories.get(key) ?? [];
      const known = history.length;
      for (const item of group) history.push(...changesOf(item, history));
      if (history.length === known) continue;
      added.push(...history.slice(known));
      projections.push(project(group[0], history));
    }
    if (added.length === 0) continue;
    await insertChanges(tx, orderId, added);
    await saveProjections(tx, orderId, projections);
    recorded.push({ added, projections });
  }
  return allOf(recorded);
}

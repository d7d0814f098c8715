import { agree } from './agreement';
import { DELETION, type Change, type Conflict, type EntityRef } from './change';

/** What an entity's changes amount to. */
export interface Projection extends EntityRef {
  /** Its id and fields, or null once deleted. */
  entity: Record<string, unknown> | null;
  conflicts: Conflict[];
}

// Any rule would do that every tablet applies alike.
const newestFirst = (a: Change, b: Change): number => b.at - a.at || (a.id < b.id ? 1 : -1);

/**
 * The changes that no other replaces, those shown first. A deletion hides these without replacing
 * them, so an entity that work elsewhere kept alive comes back whole.
 */
export function currentChanges(history: Change[]): Change[] {
  const writes = history.filter((change) => change.field !== DELETION);
  const replaced = new Set(writes.flatMap((change) => change.replaces));
  return writes.filter((change) => !replaced.has(change.id)).sort(newestFirst);
}

export function isDeleted(history: Change[], current: Change[]): boolean {
  const seen = new Set(history.flatMap((change) => (change.field === DELETION ? change.replaces : [])));
  return current.every((change) => seen.has(change.id));
}

/** It depends only on the set of changes, so merging is the same in any order and can be repeated. */
export function project({ kind, entityId }: EntityRef, history: Change[]): Projection {
  const current = currentChanges(history);
  if (isDeleted(history, current)) return { kind, entityId, entity: null, conflicts: [] };

  const distinct = new Map<string, Change[]>();
  for (const change of current) {
    const rivals = distinct.get(change.field) ?? [];
    if (!rivals.some((rival) => agree(rival, change))) distinct.set(change.field, [...rivals, change]);
  }

  const entity: Record<string, unknown> = { id: entityId };
  const conflicts: Conflict[] = [];
  for (const [field, rivals] of distinct) {
    if (rivals[0]?.value !== undefined) entity[field] = rivals[0].value;
    if (rivals.length > 1)
      conflicts.push({ kind, entityId, field, options: rivals.map(({ value, at }) => ({ value, at })) });
  }
  return { kind, entityId, entity, conflicts };
}

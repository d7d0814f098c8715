import { dequal } from 'dequal';
import { DELETION, KEEP, type Change, type EntityRef, type FieldsOf, type Kind } from './change';
import { currentChanges, isDeleted } from './project';

/** What a rule wants written. The store turns edits into changes. */
export interface Edit extends EntityRef {
  /** Null deletes the entity. */
  values: Record<string, unknown> | null;
}

/** Creates the entity or changes the given fields; `undefined` clears one. It settles their conflicts. */
export function put<K extends Kind>(kind: K, entityId: string, values: Partial<FieldsOf<K>>): Edit {
  return { kind, entityId, values };
}

export function remove(kind: Kind, entityId: string): Edit {
  return { kind, entityId, values: null };
}

/** For work that depends on another entity, as a photo does on its door: it outlives a deletion elsewhere. */
export function keep(kind: Kind, entityId: string): Edit {
  return { kind, entityId, values: { [KEEP]: undefined } };
}

/** The changes that carry out an edit. A field that already holds the value gets none. */
export function changesFor(
  { kind, entityId, values }: Edit,
  history: Change[],
  stamp: () => Pick<Change, 'id' | 'at'>,
): Change[] {
  const current = currentChanges(history);
  const deleted = isDeleted(history, current);
  const change = (field: string, value: unknown, replaced: Change[]): Change => {
    const { id, at } = stamp();
    return { id, kind, entityId, field, value, replaces: replaced.map((old) => old.id), at };
  };
  if (!values) return deleted ? [] : [change(DELETION, undefined, current)];

  // An entity that is created again starts afresh.
  const cleared = deleted ? Object.fromEntries(current.map(({ field }) => [field, undefined])) : {};
  return Object.entries({ ...cleared, ...values }).flatMap(([field, value]) => {
    const replaced = current.filter((old) => old.field === field);
    const revives = deleted && replaced.length > 0;
    const holdsValue = field !== KEEP && replaced.length <= 1 && dequal(replaced[0]?.value, value);
    return holdsValue && !revives ? [] : change(field, value, replaced);
  });
}

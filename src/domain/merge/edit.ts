import { dequal } from 'dequal';
import { agree } from './agreement';
import { DELETION, KEEP, type Change, type Conflict, type EntityRef, type FieldsOf, type Kind } from './change';
import { currentChanges, isDeleted } from './project';

/** What a rule wants written. The store turns edits into changes. */
export interface Edit extends EntityRef {
  /** Null deletes the entity. */
  values: Record<string, unknown> | null;
  settles?: true;
  rewrites?: (held: Change) => unknown;
}

/** Creates the entity or changes the given fields; `undefined` clears one. */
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

/** The user's choice in a conflict: it replaces every one of the field's current values. */
export function settle({ kind, entityId, field }: Conflict, value: unknown): Edit {
  return { kind, entityId, values: { [field]: value }, settles: true };
}

/** Gives each of a field's current values another form. Rivals stay rivals, and keep their times. */
export function rewrite<K extends Kind, Field extends keyof FieldsOf<K>>(
  kind: K,
  entityId: string,
  field: Field,
  valueFor: (value: FieldsOf<K>[Field], changeId: string) => FieldsOf<K>[Field],
): Edit {
  return {
    kind,
    entityId,
    values: { [field]: undefined },
    rewrites: ({ id, value }) => valueFor(value as FieldsOf<K>[Field], id),
  };
}

/** The changes that carry out an edit. A field that already shows the value gets none. */
export function changesFor(
  { kind, entityId, values, settles, rewrites }: Edit,
  history: Change[],
  stamp: () => Pick<Change, 'id' | 'at'>,
): Change[] {
  const current = currentChanges(history);
  const deleted = isDeleted(history, current);
  const change = (field: string, value: unknown, replaced: Change[], notBefore = -Infinity): Change => {
    const { id, at } = stamp();
    return { id, kind, entityId, field, value, replaces: replaced.map((old) => old.id), at: Math.max(at, notBefore) };
  };
  if (!values) return deleted ? [] : [change(DELETION, undefined, current)];
  if (deleted && Object.values(values).every((value) => value === undefined)) return [];

  // An entity that is created again starts afresh.
  const cleared = deleted ? Object.fromEntries(current.map(({ field }) => [field, undefined])) : {};
  return Object.entries({ ...cleared, ...values }).flatMap(([field, value]) => {
    const held = current.filter((old) => old.field === field);
    if (rewrites)
      return held
        .filter((old) => !dequal(rewrites(old), old.value))
        .map((old) => ({ ...change(field, rewrites(old), [old]), at: old.at }));
    const [shown] = held;
    if (field === KEEP || settles || (deleted && shown)) return change(field, value, held);
    if (dequal(shown?.value, value)) return [];
    // An edit replaces only what the user saw. A rival value stays in conflict, behind the new one.
    const seen = held.filter((old) => shown && agree(old, shown));
    return change(field, value, seen, shown && seen.length < held.length ? shown.at + 1 : undefined);
  });
}

import { queryOptions } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { settingsSchema, type Settings } from '../domain/settings';
import type { Connection } from './database';
import { preferences } from './schema';
import type { Store } from './store';

/** Something that this tablet remembers. Its schema gives the value for `undefined` too. */
export interface Preference<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

export const SETTINGS: Preference<Settings> = { key: 'settings', schema: settingsSchema.prefault({}) };

async function read<Value>(tx: Connection, { key, schema }: Preference<Value>): Promise<Value> {
  const [row] = await tx.select().from(preferences).where(eq(preferences.key, key));
  return schema.parse(row && JSON.parse(row.json));
}

export function preferenceQuery<Value>({ db }: Store, preference: Preference<Value>) {
  return queryOptions({
    queryKey: ['preference', preference.key],
    gcTime: Infinity,
    queryFn: () => db.read((tx) => read(tx, preference)),
  });
}

export function readPreference<Value>(store: Store, preference: Preference<Value>): Promise<Value> {
  return store.queries.query(preferenceQuery(store, preference));
}

export function updatePreference<Value>(
  store: Store,
  preference: Preference<Value>,
  update: (value: Value) => Value,
): Promise<Value> {
  return store.db.write(
    async (tx) => {
      const value = preference.schema.parse(update(await read(tx, preference)));
      const row = { key: preference.key, json: JSON.stringify(value) };
      await tx.insert(preferences).values(row).onConflictDoUpdate({ target: preferences.key, set: row });
      return value;
    },
    (value) => store.queries.setQueryData<Value>(preferenceQuery(store, preference).queryKey, value),
  );
}

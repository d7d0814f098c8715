import { z } from 'zod';
import { updatePreference, type Preference } from '../data/preferences';
import type { Store } from '../data/store';
import { rememberedSchema } from '../domain/door-list/read-table';
import type { ListChoices, ListMemory } from './read-list';

const MOST_REMEMBERED = 50;

export const LIST_MEMORY: Preference<ListMemory> = {
  key: 'doorLists',
  schema: z
    .object({ encoding: z.string().default('utf-8'), remembered: z.array(rememberedSchema).default([]) })
    .prefault({}),
};

/** Keeps only what the user set. What the app proposed, it proposes afresh from the next list's own cells. */
export async function rememberChoices(store: Store, signature: string, choices: ListChoices): Promise<void> {
  const { encoding, mapping, units } = choices;
  if (!encoding && !mapping && !units) return;
  await updatePreference(store, LIST_MEMORY, (memory) => {
    const earlier = memory.remembered.find((entry) => entry.signature === signature);
    const others = memory.remembered.filter((entry) => entry !== earlier);
    const entry = { signature, mapping: mapping ?? earlier?.mapping, units: { ...earlier?.units, ...units } };
    return {
      encoding: encoding ?? memory.encoding,
      remembered: mapping || units ? [entry, ...others].slice(0, MOST_REMEMBERED) : memory.remembered,
    };
  });
}

import { QueryClient } from '@tanstack/react-query';
import type { Sql } from '../ports';
import { openDatabase, type Database } from './database';

/** The database, with the cache that screens read it through. */
export interface Store {
  db: Database;
  queries: QueryClient;
  newId: () => string;
  now: () => number;
}

export async function openStore(sql: Sql, sources: Pick<Store, 'newId' | 'now'>): Promise<Store> {
  const queries = new QueryClient({
    defaultOptions: {
      // The data is local: it needs no network, and changes only through writes that update the cache.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, structuralSharing: false },
      mutations: { networkMode: 'always' },
    },
  });
  return { db: await openDatabase(sql), queries, ...sources };
}

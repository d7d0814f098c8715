import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '../../src/ports';

export async function openSql(): Promise<Sql> {
  const database = await openDatabaseAsync('survey.db');
  return {
    script: (statements) => database.execAsync(statements),
    async rows(source, params) {
      const statement = await database.prepareAsync(source);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}

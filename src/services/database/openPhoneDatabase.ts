import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Connection } from './repository';

export async function openPhoneDatabase(name: string): Promise<Connection> {
  const database = await openDatabaseAsync(name);

  return {
    exec: sql => database.execAsync(sql),
    async query(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(
            params,
          );
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    async destroy() {
      await database.closeAsync();
      await deleteDatabaseAsync(name);
    },
  };
}

import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

import type { SqlExecutor } from '@/db/sql-executor';

const DATABASE_FILE_NAME = 'lobbylark.db';

export function openSqlite(): SqlExecutor {
  const connection = openDatabaseAsync(DATABASE_FILE_NAME);
  return async (sql, params) => {
    const statement = await (await connection).prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync(params as SQLiteBindValue[]);
      return await result.getAllAsync();
    } finally {
      // Finalizing a failed statement throws again, which would hide the first error.
      await statement.finalizeAsync().catch(() => undefined);
    }
  };
}

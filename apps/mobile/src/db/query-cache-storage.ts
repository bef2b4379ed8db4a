import type { AsyncStorage } from '@tanstack/query-persist-client-core';
import { desc, eq, notInArray } from 'drizzle-orm';

import type { Database } from './database';
import { queryCacheTable } from './schema/device';

export const MAX_CACHED_QUERY_COUNT = 300;

/** Stores server responses in SQLite, since Android's AsyncStorage fails on large values. */
export function createQueryCacheStorage(database: Database): AsyncStorage {
  const table = queryCacheTable;
  return {
    getItem: (key) =>
      database.read(async (orm) => {
        const [row] = await orm
          .select({ value: table.value })
          .from(table)
          .where(eq(table.key, key));
        return row?.value;
      }),
    setItem: (key, value) =>
      database.write(async ({ orm, now }) => {
        await orm.delete(table).where(eq(table.key, key));
        const newestKeys = orm
          .select({ key: table.key })
          .from(table)
          .orderBy(desc(table.storedAt))
          .limit(MAX_CACHED_QUERY_COUNT - 1);
        await orm.delete(table).where(notInArray(table.key, newestKeys));
        await orm.insert(table).values({ key, value, storedAt: now.getTime() });
      }),
    removeItem: (key) =>
      database.write(async ({ orm }) => {
        await orm.delete(table).where(eq(table.key, key));
      }),
  };
}

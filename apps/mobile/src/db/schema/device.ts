// Tables that support the user's records. They hold no record of their own.
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Marks a deleted record, so that a merge does not bring it back. */
export const tombstoneTable = sqliteTable(
  'tombstone',
  {
    tableName: text().notNull(),
    id: text().notNull(),
    modifiedAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tableName, table.id] })],
);

/** One row, with the highest `modifiedAt` that this phone has written or merged. */
export const modificationClockTable = sqliteTable('modification_clock', {
  id: integer().primaryKey(),
  lastModifiedAt: integer().notNull(),
});

export const queryCacheTable = sqliteTable('query_cache', {
  key: text().primaryKey(),
  storedAt: integer().notNull(),
  value: text().notNull(),
});

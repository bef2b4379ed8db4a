import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-zod';

import { defineRecordType, recordColumns, timestampSchema } from '../record-type';

/** The user's decision to watch an item. `id` is the item ID. */
export const watchedItemTable = sqliteTable('watched_item', {
  ...recordColumns,
  itemName: text().notNull(),
  addedAt: text().notNull(),
  targetPrice: integer(),
  targetDirection: text({ enum: ['above', 'below'] }),
});

export const watchedItemType = defineRecordType({
  table: watchedItemTable,
  schema: createSelectSchema(watchedItemTable, { addedAt: timestampSchema }),
  label: 'Watched items',
});

/** The state that price checks maintain for a watched item. `id` is the item ID. */
export const watchStateTable = sqliteTable('watch_state', {
  ...recordColumns,
  baselinePrice: integer(),
  baselinePriceType: text({ enum: ['list', 'resale'] }),
  lastAlertAt: text(),
});

export const watchStateType = defineRecordType({
  table: watchStateTable,
  schema: createSelectSchema(watchStateTable, { lastAlertAt: timestampSchema.nullable() }),
  label: 'Starting prices',
});

export const alertTable = sqliteTable('alert', {
  ...recordColumns,
  itemId: text().notNull(),
  itemName: text().notNull(),
  oldPrice: integer().notNull(),
  newPrice: integer().notNull(),
  createdAt: text().notNull(),
  read: integer({ mode: 'boolean' }).notNull(),
});

export const alertType = defineRecordType({
  table: alertTable,
  schema: createSelectSchema(alertTable, { createdAt: timestampSchema }),
  label: 'Price alerts',
});

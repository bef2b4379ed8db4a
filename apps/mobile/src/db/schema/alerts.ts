import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-zod';
import { z } from 'zod/v4';

import { defineRecordType, recordColumns, timestampSchema, type RecordInput } from '../record-type';

const PRICE_TYPES = ['list', 'resale'] as const;
export const TARGET_DIRECTIONS = ['above', 'below'] as const;

// The server refuses a whole price request that contains one malformed ID.
const itemIdSchema = z.string().regex(/^(bundle-)?[1-9]\d{0,17}$/);
const priceSchema = z.int().min(0);

/** The user's decision to watch an item. `id` is the item ID. */
export const watchedItemTable = sqliteTable('watched_item', {
  ...recordColumns,
  itemName: text().notNull(),
  addedAt: text().notNull(),
  targetPrice: integer(),
  targetDirection: text({ enum: TARGET_DIRECTIONS }),
});

export const watchedItemType = defineRecordType({
  table: watchedItemTable,
  schema: createSelectSchema(watchedItemTable, {
    id: itemIdSchema,
    addedAt: timestampSchema,
    targetPrice: priceSchema.nullable(),
  }),
  label: 'Watched items',
});

/** The state that price checks maintain for a watched item. `id` is the item ID. */
export const watchStateTable = sqliteTable('watch_state', {
  ...recordColumns,
  baselinePrice: integer(),
  baselinePriceType: text({ enum: PRICE_TYPES }),
  lastAlertAt: text(),
  /** True from a target alert until the price leaves the target range, so that it alerts once. */
  isTargetAnnounced: integer({ mode: 'boolean' }).notNull(),
});

export const watchStateType = defineRecordType({
  table: watchStateTable,
  schema: createSelectSchema(watchStateTable, {
    baselinePrice: priceSchema.nullable(),
    lastAlertAt: timestampSchema.nullable(),
  }),
  label: 'Starting prices',
});

export const alertTable = sqliteTable('alert', {
  ...recordColumns,
  itemId: text().notNull(),
  itemName: text().notNull(),
  /** "spike", or the direction of the target that the price reached. */
  kind: text({ enum: ['spike', ...TARGET_DIRECTIONS] }).notNull(),
  oldPrice: integer().notNull(),
  newPrice: integer().notNull(),
  priceType: text({ enum: PRICE_TYPES }).notNull(),
  /** The item's inflation warning when the alert was created. */
  inflationWarning: text({ mode: 'json' }).$type<{ medianPrice: number; saleCount: number }>(),
  createdAt: text().notNull(),
  read: integer({ mode: 'boolean' }).notNull(),
});

export const alertType = defineRecordType({
  table: alertTable,
  schema: createSelectSchema(alertTable, {
    itemId: itemIdSchema,
    oldPrice: priceSchema,
    newPrice: priceSchema,
    inflationWarning: z.object({ medianPrice: priceSchema, saleCount: z.int().min(0) }).nullable(),
    createdAt: timestampSchema,
  }),
  label: 'Price alerts',
});

export type WatchedItem = RecordInput<typeof watchedItemTable>;
export type WatchState = RecordInput<typeof watchStateTable>;
export type PriceAlert = RecordInput<typeof alertTable>;

import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-zod';

import { GENRES } from '@/lib/genres';

import { defineRecordType, recordColumns, timestampSchema } from '../record-type';

/** `id` is the universe ID. */
export const savedGameTable = sqliteTable('saved_game', {
  ...recordColumns,
  placeId: text().notNull(),
  name: text().notNull(),
  genre: text({ enum: GENRES }).notNull(),
  savedAt: text().notNull(),
});

export const savedGameType = defineRecordType({
  table: savedGameTable,
  schema: createSelectSchema(savedGameTable, { savedAt: timestampSchema }),
  label: 'Saved games',
});

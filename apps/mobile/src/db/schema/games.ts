import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-zod';
import { z } from 'zod/v4';

import { GENRES } from '@/lib/genres';

import { defineRecordType, recordColumns, timestampSchema } from '../record-type';

// Both IDs become part of URLs, so an imported file may hold only digits.
const robloxIdSchema = z.string().regex(/^[1-9]\d{0,17}$/);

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
  schema: createSelectSchema(savedGameTable, {
    id: robloxIdSchema,
    placeId: robloxIdSchema,
    savedAt: timestampSchema,
  }),
  label: 'Saved games',
});

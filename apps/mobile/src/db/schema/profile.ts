import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-zod';

import { GENRES } from '@/lib/genres';

import { defineRecordType, localDateSchema, recordColumns, timestampSchema } from '../record-type';

export const MAX_SESSION_MINUTES = 1440;

export const playSessionTable = sqliteTable(
  'play_session',
  {
    ...recordColumns,
    /** Null for a game that is not listed. */
    universeId: text(),
    gameName: text().notNull(),
    genre: text({ enum: GENRES }).notNull(),
    minutes: integer().notNull(),
    date: text().notNull(),
  },
  (table) => [index('play_session_date_idx').on(table.date)],
);

export const playSessionType = defineRecordType({
  table: playSessionTable,
  schema: createSelectSchema(playSessionTable, {
    minutes: (schema) => schema.min(1).max(MAX_SESSION_MINUTES),
    date: localDateSchema,
  }),
  label: 'Play sessions',
});

/** `id` is name-based, from the normalised name. */
export const friendTable = sqliteTable('friend', {
  ...recordColumns,
  name: text().notNull(),
  note: text(),
  addedAt: text().notNull(),
});

export const friendType = defineRecordType({
  table: friendTable,
  schema: createSelectSchema(friendTable, { addedAt: timestampSchema }),
  label: 'Friends',
});

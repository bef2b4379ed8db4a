import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-zod';

import { GENRES } from '@/lib/genres';

import { defineRecordType, localDateSchema, recordColumns, timestampSchema } from '../record-type';

export const MAX_SESSION_MINUTES = 1440;
/** Bounds each stored text, in UTF-16 code units. The forms have lower limits, in graphemes. */
export const MAX_STORED_TEXT_LENGTH = 2000;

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

/** Identifies a session's game: by ID, which survives a rename, or by name when it is not listed. */
export const playedGameKey = sql<string>`coalesce(${playSessionTable.universeId}, 'name:' || lower(${playSessionTable.gameName}))`;

export const playSessionType = defineRecordType({
  table: playSessionTable,
  schema: createSelectSchema(playSessionTable, {
    // The ID becomes part of URLs.
    universeId: (schema) => schema.regex(/^\d+$/),
    gameName: (schema) => schema.max(MAX_STORED_TEXT_LENGTH),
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
  schema: createSelectSchema(friendTable, {
    name: (schema) => schema.max(MAX_STORED_TEXT_LENGTH),
    note: (schema) => schema.max(MAX_STORED_TEXT_LENGTH),
    addedAt: timestampSchema,
  }),
  label: 'Friends',
});

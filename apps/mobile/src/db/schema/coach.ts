import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-zod';
import { z } from 'zod/v4';

import { GENRES } from '@/lib/genres';

import { defineRecordType, localDateSchema, recordColumns, timestampSchema } from '../record-type';

export const QUESTION_COUNT = 8;
export const MIN_ANSWER = 1;
export const MAX_ANSWER = 5;
export const DAYS_PER_REPORT = 7;

export const answersSchema = z
  .array(z.int().min(MIN_ANSWER).max(MAX_ANSWER))
  .length(QUESTION_COUNT);

/** At most one row. The scores are derived from its answers and from other records. */
export const dnaProfileTable = sqliteTable('dna_profile', {
  ...recordColumns,
  answers: text({ mode: 'json' }).$type<number[]>().notNull(),
  updatedAt: text().notNull(),
});

export const dnaProfileType = defineRecordType({
  table: dnaProfileTable,
  schema: createSelectSchema(dnaProfileTable, {
    answers: answersSchema,
    updatedAt: timestampSchema,
  }),
  label: 'Quiz answers',
});

const countSchema = z.int().nonnegative();

export const picksBodySchema = z.object({
  picks: z
    .array(
      z.object({
        universeId: z.string(),
        name: z.string(),
        genre: z.enum(GENRES),
        robloxGenre: z.string().nullable(),
        playing: countSchema,
        reason: z.string(),
        isModelGenerated: z.boolean(),
      }),
    )
    .min(1),
  remainingRegenerationCount: countSchema,
});

export const weeklyBodySchema = z.object({
  /** Monday first. */
  minutesByDay: z.array(countSchema).length(DAYS_PER_REPORT),
  previousWeekMinutes: countSchema,
  sessionCount: countSchema,
  gameCount: countSchema,
  topGames: z.array(
    z.object({
      universeId: z.string().nullable(),
      name: z.string(),
      genre: z.enum(GENRES),
      minutes: countSchema,
    }),
  ),
  missionCount: countSchema,
  checkInCount: countSchema,
  coins: countSchema,
  alertCount: countSchema,
  suggestion: z.string(),
});

export type PicksBody = z.infer<typeof picksBodySchema>;
export type WeeklyBody = z.infer<typeof weeklyBodySchema>;

const BODY_SCHEMAS_BY_KIND = { picks: picksBodySchema, weekly: weeklyBodySchema };

export const coachAdviceTable = sqliteTable(
  'coach_advice',
  {
    ...recordColumns,
    kind: text({ enum: ['picks', 'weekly'] }).notNull(),
    /** The local date of picks, or the Monday on which a report's week starts. */
    date: text().notNull(),
    body: text({ mode: 'json' }).$type<PicksBody | WeeklyBody>().notNull(),
    createdAt: text().notNull(),
    /** The server's count after these picks; 0 for a report. */
    regenCountToday: integer().notNull(),
  },
  (table) => [index('coach_advice_kind_date_idx').on(table.kind, table.date)],
);

export const coachAdviceType = defineRecordType({
  table: coachAdviceTable,
  schema: createSelectSchema(coachAdviceTable, {
    date: localDateSchema,
    body: z.union([picksBodySchema, weeklyBodySchema]),
    createdAt: timestampSchema,
  }).refine(({ kind, body }) => BODY_SCHEMAS_BY_KIND[kind].safeParse(body).success, {
    path: ['body'],
  }),
  label: 'Picks and reports',
  // Two phones can each build a week's report, and the later one may have seen fewer sessions.
  getMergePriority: ({ body }) => ('sessionCount' in body ? body.sessionCount : 0),
});

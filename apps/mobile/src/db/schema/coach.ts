import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-zod';
import { z } from 'zod';

import { defineRecordType, recordColumns, timestampSchema } from '../record-type';

export const dnaProfileTable = sqliteTable('dna_profile', {
  ...recordColumns,
  answers: text({ mode: 'json' }).$type<number[]>().notNull(),
  updatedAt: text().notNull(),
});

export const dnaProfileType = defineRecordType({
  table: dnaProfileTable,
  schema: createSelectSchema(dnaProfileTable, {
    answers: z.array(z.int().min(1).max(5)).length(8),
    updatedAt: timestampSchema,
  }),
  label: 'Quiz answers',
});

export const coachAdviceTable = sqliteTable('coach_advice', {
  ...recordColumns,
  kind: text({ enum: ['picks', 'weekly'] }).notNull(),
  body: text({ mode: 'json' }).notNull(),
  createdAt: text().notNull(),
});

export const coachAdviceType = defineRecordType({
  table: coachAdviceTable,
  schema: createSelectSchema(coachAdviceTable, { createdAt: timestampSchema }),
  label: 'Picks and reports',
});

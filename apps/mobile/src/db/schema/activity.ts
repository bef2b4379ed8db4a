import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-zod';

import { defineRecordType, localDateSchema, recordColumns } from '../record-type';

export const SHARE_ACTIVITY_KINDS = [
  'game_shared',
  'item_shared',
  'profile_shared',
  'report_shared',
] as const;

export const ACTIVITY_KINDS = [
  'game_opened',
  'item_opened',
  'metric_opened',
  'picks_opened',
  'picks_regenerated',
  'report_opened',
  'creator_opened',
  'code_shared',
  'referral_completed',
  'session_logged',
  ...SHARE_ACTIVITY_KINDS,
] as const;

export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

/** What the user did on a date. `id` is `date:kind:subjectId`, so a repeat adds no row. */
export const activityTable = sqliteTable(
  'activity',
  {
    ...recordColumns,
    date: text().notNull(),
    kind: text({ enum: ACTIVITY_KINDS }).notNull(),
    /** The ID of the game, item, metric, report or session; empty when there is none. */
    subjectId: text().notNull(),
  },
  (table) => [
    index('activity_date_idx').on(table.date),
    index('activity_kind_idx').on(table.kind, table.subjectId),
  ],
);

export const activityType = defineRecordType({
  table: activityTable,
  schema: createSelectSchema(activityTable, { date: localDateSchema }),
  label: 'Steps toward achievements',
});

import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-zod';
import { z } from 'zod/v4';

import { defineRecordType, recordColumns } from '../record-type';
import { MAX_ROBUX_AMOUNT } from './creator';

export const THRESHOLD_RANGE = { min: 1, max: MAX_ROBUX_AMOUNT };
export const COMMISSION_RANGE = { min: 0, max: 100 };

export const settingsSchema = z.object({
  alertNotifications: z.boolean().default(true),
  weeklyReportNotifications: z.boolean().default(true),
  achievementNotifications: z.boolean().default(true),
  missionReminderNotifications: z.boolean().default(true),
  adConsent: z.boolean().default(false),
  creatorMode: z.boolean().default(false),
  threshold: z.int().min(THRESHOLD_RANGE.min).max(THRESHOLD_RANGE.max).default(30_000),
  commissionPct: z.int().min(COMMISSION_RANGE.min).max(COMMISSION_RANGE.max).default(70),
});

export type Settings = z.infer<typeof settingsSchema>;

/** One row for each setting that the user edited. `id` is a key of `Settings`. */
export const settingTable = sqliteTable('setting', {
  ...recordColumns,
  value: text({ mode: 'json' }).$type<boolean | number>().notNull(),
});

export const settingType = defineRecordType({
  table: settingTable,
  schema: createSelectSchema(settingTable, {
    id: settingsSchema.keyof(),
    value: z.union([z.boolean(), z.number()]),
  }).refine(({ id, value }) => settingsSchema.safeParse({ [id]: value }).success, {
    path: ['value'],
  }),
  label: 'Settings',
});

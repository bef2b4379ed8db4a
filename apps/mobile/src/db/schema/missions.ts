import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-zod';

import { defineRecordType, localDateSchema, recordColumns, timestampSchema } from '../record-type';

export const MISSION_IDS = [
  'checkin',
  'offer',
  'invite',
  'scout',
  'coach',
  'share',
  'log',
] as const;

/** The primary key makes a date pay each mission once. */
export function createMissionStateId(date: string, missionId: string): string {
  return `${date}:${missionId}`;
}

export const missionStateTable = sqliteTable('mission_state', {
  ...recordColumns,
  date: text().notNull(),
  missionId: text({ enum: MISSION_IDS }).notNull(),
  done: integer({ mode: 'boolean' }).notNull(),
  coins: integer().notNull(),
});

export const missionStateType = defineRecordType({
  table: missionStateTable,
  schema: createSelectSchema(missionStateTable, {
    date: localDateSchema,
    coins: (coins) => coins.nonnegative(),
  }).refine(({ id, date, missionId }) => id === createMissionStateId(date, missionId), {
    path: ['id'],
  }),
  label: 'Missions',
  getMergePriority: (mission) => Number(mission.done),
});

/** `id` is `date:offerId`. The pending claims are the offline queue. */
export const offerClaimTable = sqliteTable('offer_claim', {
  ...recordColumns,
  date: text().notNull(),
  offerId: text().notNull(),
  status: text({ enum: ['pending', 'confirmed', 'refused'] }).notNull(),
});

export const offerClaimType = defineRecordType({
  table: offerClaimTable,
  schema: createSelectSchema(offerClaimTable, { date: localDateSchema }),
  label: 'Offers',
  getMergePriority: (claim) => Number(claim.status === 'confirmed'),
});

/** `id` is the achievement ID. */
export const achievementUnlockTable = sqliteTable('achievement_unlock', {
  ...recordColumns,
  unlockedAt: text().notNull(),
});

export const achievementUnlockType = defineRecordType({
  table: achievementUnlockTable,
  schema: createSelectSchema(achievementUnlockTable, { unlockedAt: timestampSchema }),
  label: 'Achievements',
  getMergePriority: (unlock) => -Date.parse(unlock.unlockedAt),
});

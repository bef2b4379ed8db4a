import type { Table } from 'drizzle-orm';

import type { Achievement } from '@/api/generated/types.gen';
import type { Orm, Transaction } from '@/db/database';
import { saveRecord } from '@/db/records';
import { achievementUnlockTable } from '@/db/schema/missions';
import { formatLocalDate } from '@/lib/dates';

import {
  getMetricTable,
  isMetricKey,
  METRIC_TABLES,
  readMetricValues,
  type MetricKey,
} from './progress-metrics';

export type SupportedAchievement = Achievement & { progressMetricKey: MetricKey };

/** Leaves out achievements whose metric only a newer version of the app computes. */
export function listSupportedAchievements(
  catalogue: readonly Achievement[],
): SupportedAchievement[] {
  return catalogue.filter((entry): entry is SupportedAchievement =>
    isMetricKey(entry.progressMetricKey),
  );
}

/** Returns `unlockedAt` by achievement ID. */
export async function readUnlockTimes(orm: Orm): Promise<Map<string, string>> {
  const unlocks = await orm.select().from(achievementUnlockTable);
  return new Map(unlocks.map(({ id, unlockedAt }) => [id, unlockedAt]));
}

/**
 * Stores and returns the achievements that have newly reached their goal.
 * Computes only the metrics that read `changedTables` and still have a locked achievement.
 */
export async function unlockAchievements(
  transaction: Transaction,
  catalogue: readonly Achievement[],
  changedTables: readonly Table[] = METRIC_TABLES,
): Promise<SupportedAchievement[]> {
  const { orm, now } = transaction;
  const unlockTimes = await readUnlockTimes(orm);
  const candidates = listSupportedAchievements(catalogue).filter(
    ({ id, progressMetricKey }) =>
      !unlockTimes.has(id) && changedTables.includes(getMetricTable(progressMetricKey)),
  );
  const keys = candidates.map(({ progressMetricKey }) => progressMetricKey);
  const values = await readMetricValues(orm, keys, formatLocalDate(now));
  const reachedAchievements = candidates.filter(
    ({ goal, progressMetricKey }) => (values.get(progressMetricKey) ?? 0) >= goal,
  );
  for (const { id } of reachedAchievements) {
    await saveRecord(transaction, achievementUnlockTable, { id, unlockedAt: now.toISOString() });
  }
  return reachedAchievements;
}

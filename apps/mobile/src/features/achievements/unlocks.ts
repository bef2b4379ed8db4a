import type { Achievement } from '@/api/generated/types.gen';
import type { Orm, Transaction } from '@/db/database';
import { saveRecord } from '@/db/records';
import { achievementUnlockTable } from '@/db/schema/missions';
import { formatLocalDate } from '@/lib/dates';

import { isMetricKey, readMetricValues, type MetricKey } from './progress-metrics';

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

/** Stores and returns the achievements that have newly reached their goal. */
export async function unlockAchievements(
  transaction: Transaction,
  catalogue: readonly Achievement[],
): Promise<SupportedAchievement[]> {
  const { orm, now } = transaction;
  const unlockTimes = await readUnlockTimes(orm);
  const values = await readMetricValues(orm, formatLocalDate(now));
  const reachedAchievements = listSupportedAchievements(catalogue).filter(
    ({ id, goal, progressMetricKey }) =>
      !unlockTimes.has(id) && (values.get(progressMetricKey) ?? 0) >= goal,
  );
  for (const { id } of reachedAchievements) {
    await saveRecord(transaction, achievementUnlockTable, { id, unlockedAt: now.toISOString() });
  }
  return reachedAchievements;
}

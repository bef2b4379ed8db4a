import { useLocalQuery } from '@/db/local-queries';
import { achievementUnlockTable } from '@/db/schema/missions';
import { useOperatorConfig } from '@/features/config/use-operator-config';
import { useToday } from '@/services/use-time';

import { calculateLevel, type Level } from './levels';
import { METRIC_KEYS, METRIC_TABLES, readMetricValues } from './progress-metrics';
import { listSupportedAchievements, readUnlockTimes, type SupportedAchievement } from './unlocks';

export interface AchievementSummary extends Level {
  unlockedCount: number;
  totalCount: number;
}

export type AchievementProgress = SupportedAchievement & {
  /** At most `goal`. It stays at `goal` after the unlock, even if records are deleted. */
  progress: number;
  unlockedAt: string | null;
};

/** Returns the level, XP and unlock counts, or undefined until they have been read. */
export function useAchievementSummary(): AchievementSummary | undefined {
  const achievements = listSupportedAchievements(useOperatorConfig().achievements);
  const unlockTimes = useLocalQuery({
    key: ['achievement-unlock-times'],
    tables: [achievementUnlockTable],
    read: readUnlockTimes,
  }).data;
  if (!unlockTimes) return undefined;
  const unlockedAchievements = achievements.filter(({ id }) => unlockTimes.has(id));
  return {
    ...calculateLevel(unlockedAchievements.reduce((sum, { xp }) => sum + xp, 0)),
    unlockedCount: unlockedAchievements.length,
    totalCount: achievements.length,
  };
}

export function useAchievementProgress() {
  const today = useToday();
  const achievements = listSupportedAchievements(useOperatorConfig().achievements);
  const { data, isError, refetch } = useLocalQuery({
    key: ['achievement-progress', today],
    tables: [achievementUnlockTable, ...METRIC_TABLES],
    read: async (orm) => ({
      unlockTimes: await readUnlockTimes(orm),
      values: await readMetricValues(orm, METRIC_KEYS, today),
    }),
  });
  const entries =
    data &&
    achievements.map((achievement): AchievementProgress => {
      const { id, goal, progressMetricKey } = achievement;
      const unlockedAt = data.unlockTimes.get(id) ?? null;
      const value = data.values.get(progressMetricKey) ?? 0;
      return { ...achievement, unlockedAt, progress: unlockedAt ? goal : Math.min(value, goal) };
    });
  return { entries, isError, refetch };
}

import type { Achievement } from '@/api/generated/types.gen';
import { showToast } from '@/components/toast';
import { readSettings } from '@/db/settings';
import { useDerivedWrite } from '@/features/missions/use-derived-write';
import type { Services } from '@/services/services';
import { useServices } from '@/services/services-context';

import { getAchievementArt } from './achievement-art';
import { METRIC_TABLES } from './progress-metrics';
import { unlockAchievements } from './unlocks';

const MAX_LISTED_TITLE_COUNT = 3;

function listTitles(achievements: readonly Achievement[]): string {
  const titles = achievements.slice(0, MAX_LISTED_TITLE_COUNT).map(({ title }) => title);
  const otherCount = achievements.length - titles.length;
  return titles.join(', ') + (otherCount > 0 ? ` and ${otherCount} more` : '');
}

/** Simultaneous unlocks share one toast and one notification. */
async function announceUnlocks({ database, push }: Services, achievements: readonly Achievement[]) {
  const [firstAchievement] = achievements;
  if (!firstAchievement) return;
  const title =
    achievements.length === 1
      ? 'Achievement unlocked'
      : `${achievements.length} achievements unlocked`;
  const message = listTitles(achievements);
  const badge = `+${achievements.reduce((sum, { xp }) => sum + xp, 0)} XP`;
  const icon = getAchievementArt(firstAchievement.id);
  showToast({ kind: 'achievement', title, message, badge, icon });

  if (!(await database.read(readSettings)).achievementNotifications) return;
  await push.deliver({
    id: `achievement-${firstAchievement.id}`,
    channel: 'achievements',
    title,
    body: `${message} (${badge})`,
    path: '/achievements',
  });
}

/** Unlocks achievements as the user's records change. Mounted once, app-wide. */
export function useAchievementUnlocks(): void {
  const services = useServices();
  useDerivedWrite({
    tables: METRIC_TABLES,
    write: (transaction, config, changedTables) =>
      unlockAchievements(transaction, config.achievements, changedTables),
    onSuccess: (achievements) => announceUnlocks(services, achievements),
  });
}

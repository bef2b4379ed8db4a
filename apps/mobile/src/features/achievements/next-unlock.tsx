import { Banner } from '@/components/banner';
import { formatInteger } from '@/lib/format';
import { tierColors } from '@/theme/tokens';

import { getAchievementArt } from './achievement-art';
import type { AchievementProgress } from './achievement-queries';

/** Shows the locked achievement that is nearest to its goal, once any has progress. */
export function NextUnlock({ entries }: { entries: readonly AchievementProgress[] }) {
  const [nearestEntry] = entries
    .filter(({ unlockedAt, progress }) => unlockedAt === null && progress > 0)
    .sort((first, second) => second.progress / second.goal - first.progress / first.goal);
  if (!nearestEntry) return null;
  const { id, title, description, tier, goal, progress } = nearestEntry;

  return (
    <Banner
      icon={getAchievementArt(id)}
      color={tierColors[tier]}
      title={`Next up: ${title}`}
      message={`${description} · ${formatInteger(goal - progress)} to go`}
    />
  );
}

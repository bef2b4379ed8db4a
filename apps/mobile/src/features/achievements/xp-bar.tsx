import { ProgressBar } from '@/components/progress-bar';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { formatInteger } from '@/lib/format';
import { colors } from '@/theme/tokens';

import type { AchievementSummary } from './achievement-queries';

/** The progress within the current level, for a gradient header. */
export function XpBar({ summary }: { summary: AchievementSummary }) {
  const { level, totalXp, levelXp, levelGoalXp, unlockedCount, totalCount } = summary;
  const isComplete = unlockedCount === totalCount;
  const label = isComplete ? 'Everything unlocked' : `XP to level ${level + 1}`;

  return (
    <Column gap="xs">
      <Row isSpaceBetween isWrapping>
        <Text variant="label" color={colors.white}>
          {label}
        </Text>
        <Text variant="label" color={colors.white}>
          {isComplete ? `${formatInteger(totalXp)} XP` : `${levelXp} / ${levelGoalXp}`}
        </Text>
      </Row>
      <ProgressBar isOnGradient progress={isComplete ? 1 : levelXp / levelGoalXp} label={label} />
    </Column>
  );
}

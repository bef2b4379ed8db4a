import { StyleSheet } from 'react-native';

import { ArtToken } from '@/components/art-token';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { ProgressBar } from '@/components/progress-bar';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { formatCompact } from '@/lib/format';
import { spacing, tierColors } from '@/theme/tokens';

import { getAchievementArt } from './achievement-art';
import type { AchievementProgress } from './achievement-queries';

export function AchievementCard({ achievement }: { achievement: AchievementProgress }) {
  const { id, title, description, tier, xp, progress, goal, unlockedAt } = achievement;
  const color = tierColors[tier];
  const isUnlocked = unlockedAt !== null;
  const status = isUnlocked ? 'Unlocked' : `${progress} of ${goal}`;

  return (
    <Card
      accessible
      role="group"
      aria-label={`${title}. ${description}. ${tier}, ${xp} XP. ${status}`}
      borderColor={isUnlocked ? color : undefined}
      style={styles.card}
    >
      <Column gap="xs" style={styles.summary}>
        <ArtToken
          icon={getAchievementArt(id)}
          color={color}
          size={58}
          variant={isUnlocked ? 'solid' : 'ring'}
        />
        <Text variant="subheading" align="center">
          {title}
        </Text>
        <Text variant="caption" align="center">
          {description}
        </Text>
      </Column>
      <Row>
        <Column isFlexible>
          <ProgressBar height={8} progress={progress / goal} color={color} label={title} />
        </Column>
        <Text variant="small">{`${formatCompact(progress)}/${formatCompact(goal)}`}</Text>
      </Row>
      <Chip label={`${tier} · ${xp} XP`} color={color} style={styles.tier} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 6, padding: spacing.md },
  summary: { flexGrow: 1, alignItems: 'center' },
  tier: { alignSelf: 'center' },
});

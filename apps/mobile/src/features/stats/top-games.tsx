import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import type { Metric, TopGame } from '@/api/generated/types.gen';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useIsLargeText } from '@/components/use-is-large-text';
import { GameThumbnail } from '@/features/games/game-thumbnail';
import { openGame } from '@/features/games/open-game';
import { formatCompact } from '@/lib/format';
import { colors, spacing } from '@/theme/tokens';

import { MetricSparkline, MetricValue } from './metric-card-parts';
import { describeMetric, formatFootnote } from './metric-format';
import { openMetric } from './open-metric';

const THUMBNAIL_SIZE = 34;

export function TopGamesCard({ metric, games }: { metric: Metric; games: TopGame[] }) {
  const isLargeText = useIsLargeText();

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={describeMetric(metric)}
        onPress={() => {
          openMetric(metric.key);
        }}
        style={!isLargeText && styles.row}
      >
        <Column>
          <Text variant="caption">{metric.label}</Text>
          <MetricValue metric={metric} layout="adjacent" />
          <Text variant="small">{formatFootnote(metric)}</Text>
        </Column>
        <Column isFlexible={!isLargeText}>
          <MetricSparkline metric={metric} />
        </Column>
      </Touchable>
      <TopGameRows games={games} />
    </Card>
  );
}

export function TopGameRows({ games }: { games: TopGame[] }) {
  const isLargeText = useIsLargeText();

  return (
    <Column>
      {games.map((game) => (
        <Touchable
          key={game.universeId}
          aria-label={`${game.name}, ${formatCompact(game.playing)} playing`}
          onPress={() => {
            openGame(game.universeId);
          }}
          style={styles.row}
        >
          <GameThumbnail game={game} size={THUMBNAIL_SIZE} />
          <Column isFlexible style={isLargeText ? styles.stackedText : styles.row}>
            <Text variant="bodyStrong" numberOfLines={isLargeText ? 2 : 1} style={styles.name}>
              {game.name}
            </Text>
            <Text variant="caption">{formatCompact(game.playing)}</Text>
          </Column>
          <Icon icon={ChevronRight} size={16} color={colors.textMuted} />
        </Touchable>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  stackedText: { paddingVertical: spacing.xs },
  name: { flexGrow: 1, flexShrink: 1 },
});

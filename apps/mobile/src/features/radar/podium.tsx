import crown from '@iconify-icons/game-icons/crown';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import type { GameSummary } from '@/api/generated/types.gen';
import { Icon } from '@/components/icon';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { TrendLabel } from '@/components/trend-label';
import { formatEarningsIndex } from '@/features/games/game-figures';
import { describeGame } from '@/features/games/game-row';
import { GameThumbnail } from '@/features/games/game-thumbnail';
import { GenreChip } from '@/features/games/genre-chip';
import { openGame } from '@/features/games/open-game';
import { formatCompact } from '@/lib/format';
import { applyAlpha, colors, radii, spacing, tierColors } from '@/theme/tokens';

import type { RankedGame } from './game-sorts';

const STEPS = [
  { rank: 1, color: tierColors.Gold, thumbnailSize: 68, paddingBottom: 34 },
  { rank: 2, color: tierColors.Silver, thumbnailSize: 56, paddingBottom: 18 },
  { rank: 3, color: tierColors.Bronze, thumbnailSize: 56, paddingBottom: 6 },
] as const;

export const PODIUM_GAME_COUNT = STEPS.length;

interface PodiumProps {
  leaders: readonly RankedGame[];
  /** Whether the earnings index decides the order, and so is each step's main figure. */
  isIndexOrder: boolean;
}

export function Podium({ leaders, isIndexOrder }: PodiumProps) {
  const [first, second, third] = STEPS.map((step, index) => {
    const game = leaders[index]?.game;
    return game && <PodiumStep game={game} step={step} isIndexOrder={isIndexOrder} />;
  });

  // Screen readers follow the source order, so the winner comes first and is moved to the middle.
  return (
    <View style={styles.podium}>
      <View style={[styles.column, styles.movedRight]}>{first}</View>
      <View style={[styles.column, styles.movedLeft]}>{second}</View>
      <View style={styles.column}>{third}</View>
    </View>
  );
}

interface PodiumStepProps {
  game: GameSummary;
  step: (typeof STEPS)[number];
  isIndexOrder: boolean;
}

function PodiumStep({ game, step, isIndexOrder }: PodiumStepProps) {
  const { rank, color, thumbnailSize, paddingBottom } = step;
  const earningsIndex = formatEarningsIndex(game.earningsIndex);

  return (
    <Touchable
      aria-label={describeGame(game, rank)}
      onPress={() => openGame(game.universeId)}
      style={styles.step}
    >
      {rank === 1 && <Icon icon={crown} size={26} color={color} />}
      <GameThumbnail game={game} size={thumbnailSize} />
      <View style={styles.nameFrame}>
        <Text variant="label" align="center" numberOfLines={2} style={styles.name}>
          {game.name}
        </Text>
      </View>
      <GenreChip game={game} />
      <LinearGradient
        colors={[applyAlpha(color, 0.24), applyAlpha(color, 0.04)]}
        style={[styles.block, { paddingBottom, borderTopColor: color }]}
      >
        <Row gap="xs">
          <Text variant={isIndexOrder ? 'smallStrong' : 'heading'} color={color}>
            #{rank}
          </Text>
          {isIndexOrder && (
            <Text variant="heading" color={color}>
              {earningsIndex}
            </Text>
          )}
        </Row>
        <Text variant="small" color={colors.text}>
          {formatCompact(game.playing)} playing
        </Text>
        <TrendLabel changePct={game.trend24h} />
        {!isIndexOrder && <Text variant="small">Index {earningsIndex}</Text>}
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.xs },
  column: { flex: 1, paddingHorizontal: spacing.xs },
  movedRight: { left: '33.333%' },
  movedLeft: { left: '-33.333%' },
  step: { alignItems: 'center', gap: spacing.xs },
  // Two lines high for any name, so that a long name does not lift a step above a better one.
  nameFrame: { minHeight: 32, alignSelf: 'stretch', justifyContent: 'center' },
  name: { fontSize: 12, lineHeight: 16 },
  block: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: 6,
    borderTopWidth: 3,
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
    borderBottomLeftRadius: spacing.sm,
    borderBottomRightRadius: spacing.sm,
  },
});

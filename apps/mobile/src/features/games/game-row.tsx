import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { TrendLabel } from '@/components/trend-label';
import { useIsLargeText } from '@/components/use-is-large-text';
import { formatChange, formatCompact } from '@/lib/format';
import { colors, spacing } from '@/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import { formatEarningsIndex } from './game-figures';
import { GameThumbnail } from './game-thumbnail';
import { GenreChip } from './genre-chip';
import { getGenreLabel } from './genre-labels';
import { openGame } from './open-game';
import type { GameIdentity } from './saved-games';
import type { Game } from './use-game';
import { useIsCompact } from './use-is-compact';

const THUMBNAIL_SIZE = 50;
const COMPACT_THUMBNAIL_SIZE = 40;

/** A saved game has only its identity until its figures load. */
type RowGame = Game | GameIdentity;

/** Builds the accessible name of a game's row or podium position. */
export function describeGame(game: RowGame, rank?: number | null): string {
  const parts = [rank ? `Rank ${rank}: ${game.name}` : game.name, getGenreLabel(game)];
  if ('playing' in game) {
    const { playing, earningsIndex, trend24h } = game;
    parts.push(`${formatCompact(playing)} playing`);
    if (earningsIndex !== null) {
      parts.push(`earnings index estimate ${formatEarningsIndex(earningsIndex)}`);
    }
    if (trend24h !== null) parts.push(`${formatChange(trend24h)} in 24 hours`);
  }
  return parts.join(', ');
}

interface GameRowProps {
  game: RowGame;
  /** Null for a game without a rank in a ranked list; omitted in other lists. */
  rank?: number | null;
}

export const GameRow = memo(function GameRow({ game, rank }: GameRowProps) {
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompact();
  const figures = 'playing' in game ? game : null;

  return (
    <Card
      layout="row"
      aria-label={describeGame(game, rank)}
      onPress={() => openGame(game.universeId)}
      style={isCompact ? styles.compactCard : styles.card}
    >
      {rank !== undefined && <RankLabel rank={rank} />}
      <GameThumbnail game={game} size={isCompact ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE} />
      <Column isFlexible style={styles.lines}>
        <Row>
          <Text variant="bodyStrong" numberOfLines={isLargeText ? 3 : 1} style={styles.name}>
            {game.name}
          </Text>
          {figures?.earningsIndex != null && (
            <Text variant="subheading" color={colors.warning}>
              {formatEarningsIndex(figures.earningsIndex)}
            </Text>
          )}
        </Row>
        <Row isWrapping gap="xs">
          <GenreChip game={game} />
          {figures && (
            <>
              <Row gap="xs" style={styles.playerCount}>
                {!isCompact && <Icon icon={Users} size={13} color={colors.textMuted} />}
                <Text variant="caption">{formatCompact(figures.playing)}</Text>
              </Row>
              <TrendLabel changePct={figures.trend24h} unknownLabel="No trend" />
            </>
          )}
        </Row>
      </Column>
    </Card>
  );
});

function RankLabel({ rank }: { rank: number | null }) {
  return (
    <Text
      variant="label"
      color={colors.textMuted}
      align="center"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={styles.rank}
    >
      {rank ?? '–'}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingLeft: 10 },
  compactCard: { gap: spacing.sm, paddingLeft: spacing.sm, paddingRight: 10 },
  rank: { minWidth: 20, marginRight: -spacing.xs },
  lines: { gap: 2 },
  name: { flex: 1 },
  playerCount: { flexGrow: 1, marginLeft: 2 },
});

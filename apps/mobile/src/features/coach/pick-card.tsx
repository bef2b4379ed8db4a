import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';

import { GlassToken } from '@/components/art-token';
import { Chip } from '@/components/chip';
import { GradientCard } from '@/components/gradient-card';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useIsLargeText } from '@/components/use-is-large-text';
import { GameThumbnail } from '@/features/games/game-thumbnail';
import { getGenreLabel, shortenGenreLabel } from '@/features/games/genre-labels';
import { openGame } from '@/features/games/open-game';
import { formatCompact } from '@/lib/format';
import { colors, genreGradients, spacing } from '@/theme/tokens';

import type { GamePick } from './advice-queries';

export const TOKEN_SIZE = 52;

export function PickCard({ pick, width }: { pick: GamePick; width: number }) {
  const { universeId, name, genre, playing, reason, isModelGenerated } = pick;
  const isLargeText = useIsLargeText();
  const genreLabel = shortenGenreLabel(getGenreLabel(pick));
  const playingLabel = `${formatCompact(playing)} playing`;
  const reasonLabel = isModelGenerated ? `Written by AI: ${reason}` : reason;

  return (
    <GradientCard
      gradient={genreGradients[genre]}
      aria-label={`Pick: ${name}, ${genreLabel}, ${playingLabel}. ${reasonLabel}`}
      onPress={() => openGame(universeId)}
      style={[styles.card, { width }]}
    >
      <Row gap="md">
        <GlassToken size={TOKEN_SIZE}>
          <GameThumbnail game={pick} size={TOKEN_SIZE} />
        </GlassToken>
        <Text
          variant="heading"
          color={colors.white}
          numberOfLines={isLargeText ? 4 : 2}
          style={styles.name}
        >
          {name}
        </Text>
      </Row>
      <Text color={colors.white} style={styles.reason}>
        {reason}
      </Text>
      <Row isWrapping gap="xs">
        <Chip variant="glass" label={genreLabel} />
        <Chip variant="glass" label={playingLabel} />
        {isModelGenerated && <Chip variant="glass" icon={Sparkles} label="AI" />}
      </Row>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  name: { flex: 1 },
  reason: { flexGrow: 1 },
});

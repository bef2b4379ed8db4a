import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/card';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Row } from '@/components/stack';
import { radii, spacing } from '@/theme/tokens';

import type { GamePick } from './advice-queries';
import { PickCard, TOKEN_SIZE } from './pick-card';

/** Less than the screen, so that the next card shows at the edge. */
const CARD_WIDTH_RATIO = 0.78;
const MAX_CARD_WIDTH = 340;

function useCardWidth(): number {
  return Math.min(Math.round(useWindowDimensions().width * CARD_WIDTH_RATIO), MAX_CARD_WIDTH);
}

export function PickCarousel({ picks }: { picks: readonly GamePick[] }) {
  const cardWidth = useCardWidth();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + spacing.md}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.content}
    >
      {picks.map((pick) => (
        <PickCard key={pick.universeId} pick={pick} width={cardWidth} />
      ))}
    </ScrollView>
  );
}

export function PickCarouselSkeleton() {
  const card = (
    <Card style={{ width: useCardWidth() }}>
      <Row gap="md">
        <SkeletonBlock width={TOKEN_SIZE} height={TOKEN_SIZE} radius={radii.pill} />
        <SkeletonBlock width="55%" height={18} />
      </Row>
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock width="70%" />
      <SkeletonBlock width="50%" height={26} />
    </Card>
  );

  return (
    <Skeleton label="Loading today’s picks">
      <Row gap="md" style={[styles.carousel, styles.content, styles.clipped]}>
        {card}
        {card}
      </Row>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  clipped: { overflow: 'hidden' },
});

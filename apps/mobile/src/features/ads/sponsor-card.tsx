import megaphone from '@iconify-icons/game-icons/megaphone';
import { router, type Href } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { SponsorCard as SponsorCardContent } from '@/api/generated/types.gen';
import { ArtToken } from '@/components/art-token';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { Icon } from '@/components/icon';
import { SkeletonBlock } from '@/components/skeleton';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { useIsLargeText } from '@/components/use-is-large-text';
import { useHasPlus } from '@/features/plus/plus-queries';
import { openFirstUrl } from '@/services/link-opener';
import { useServices } from '@/services/services-context';
import { colors } from '@/theme/tokens';

import { useSponsorCardQuery } from './ad-queries';

const TOKEN_SIZE = 44;
/** On a narrower screen, the text needs the width of the token. */
const MIN_TOKEN_SCREEN_WIDTH = 375;
/** `height` is at a font scale of 1, and fits the line counts. */
const REGULAR_LAYOUT = { height: 100, titleLineCount: 1, descriptionLineCount: 2 };
const LARGE_TEXT_LAYOUT = { height: 124, titleLineCount: 2, descriptionLineCount: 3 };

/** Fills the slot when no card was ever fetched, so that the rows below it never move. */
const FALLBACK_CARD: SponsorCardContent = {
  id: 'fallback',
  sponsorName: 'Lobbylark',
  title: 'Track your playtime',
  description: 'Log a session, even when you’re offline.',
  link: '/sessions/new',
};

function useCardLayout() {
  const { width, fontScale } = useWindowDimensions();
  const layout = useIsLargeText() ? LARGE_TEXT_LAYOUT : REGULAR_LAYOUT;
  return {
    ...layout,
    height: layout.height * Math.max(1, fontScale),
    hasToken: width / fontScale >= MIN_TOKEN_SCREEN_WIDTH,
  };
}

/** The labelled ad of a screen. Its height is the same in every state. */
export function SponsorCard() {
  const hasPlus = useHasPlus();
  const { data, errorUpdateCount } = useSponsorCardQuery({ isEnabled: hasPlus === false });
  const { height, hasToken } = useCardLayout();
  const card = data ?? (errorUpdateCount > 0 ? FALLBACK_CARD : null);

  if (hasPlus) return null;
  if (card) return <LoadedCard card={card} />;
  return (
    <Card aria-hidden layout="row" style={[styles.card, { height }]}>
      {hasToken && <SkeletonBlock width={TOKEN_SIZE} height={TOKEN_SIZE} radius={TOKEN_SIZE} />}
      <Column isFlexible gap="sm">
        <SkeletonBlock width="60%" />
        <SkeletonBlock width="85%" />
      </Column>
    </Card>
  );
}

function LoadedCard({ card }: { card: SponsorCardContent }) {
  const { height, hasToken, titleLineCount, descriptionLineCount } = useCardLayout();
  const { linkOpener } = useServices();
  const isAppRoute = card.link.startsWith('/');

  async function openLink(): Promise<void> {
    // The operator writes the route. One that does not exist opens the not-found screen.
    if (isAppRoute) router.navigate(card.link as Href);
    else if (!(await openFirstUrl(linkOpener, [card.link]))) {
      showToast({ kind: 'error', title: 'Couldn’t open that page' });
    }
  }

  return (
    <Card
      layout="row"
      aria-label={`Ad from ${card.sponsorName}: ${card.title} ${card.description}`}
      onPress={() => void openLink()}
      style={[styles.card, { height }]}
    >
      {hasToken && <ArtToken icon={megaphone} color={colors.highlight} size={TOKEN_SIZE} />}
      <Column isFlexible>
        <Row>
          <Chip label="Ad" color={colors.warning} />
          <Text variant="small" numberOfLines={1} style={styles.sponsorName}>
            {card.sponsorName}
          </Text>
        </Row>
        <Text variant="bodyStrong" numberOfLines={titleLineCount}>
          {card.title}
        </Text>
        <Text variant="caption" numberOfLines={descriptionLineCount}>
          {card.description}
        </Text>
      </Column>
      <Icon icon={isAppRoute ? ChevronRight : ExternalLink} size={18} color={colors.textMuted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The dashed border tells an ad from the rows around it.
  card: { borderStyle: 'dashed', backgroundColor: colors.background },
  sponsorName: { flexShrink: 1 },
});

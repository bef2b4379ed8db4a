import linkedRings from '@iconify-icons/game-icons/linked-rings';
import radarSweep from '@iconify-icons/game-icons/radar-sweep';
import spyglass from '@iconify-icons/game-icons/spyglass';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { QueryError } from '@/components/query-status';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/skeleton';
import { Column, Row } from '@/components/stack';
import type { useGameList } from '@/features/games/game-queries';
import { getTrackingErrorMessage } from '@/features/games/use-track-game';
import { colors, radii } from '@/theme/tokens';

import { ALL_GENRES } from './game-filters';
import type { GameSearch } from './use-game-search';

const SKELETON_CHIP_WIDTHS = [52, 96, 60, 76];
const SKELETON_STEP_HEIGHTS = [86, 104, 74];

/** Takes the place of the list while the phone has no games at all. */
export function MissingList({ query }: { query: ReturnType<typeof useGameList> }) {
  if (query.isPending) return <RadarSkeleton />;
  if (query.isError) return <QueryError query={query} />;
  return (
    <EmptyState
      icon={radarSweep}
      title="Scanning for games"
      message="We’re collecting the first numbers from Roblox. This takes a few minutes."
      action={{
        label: 'Check again',
        isBusy: query.isFetching,
        onPress: () => void query.refetch(),
      }}
    />
  );
}

interface NoMatchesProps {
  genreFilter: string;
  onShowAllGenres: () => void;
}

export function NoMatches({ genreFilter, onShowAllGenres }: NoMatchesProps) {
  if (genreFilter !== ALL_GENRES) {
    return (
      <EmptyState
        icon={spyglass}
        title={`Nothing in ${genreFilter}`}
        message="Try looking in every genre."
        action={{ label: 'Show all genres', onPress: onShowAllGenres }}
      />
    );
  }
  return (
    <EmptyState
      icon={spyglass}
      title="No games match"
      message="Not in the charts? Paste its Roblox link or place ID here to track any game."
    />
  );
}

/** Takes the place of the list while the search text is a link or a place ID. */
export function GameLookup({ search }: { search: GameSearch }) {
  const { hasPlaceId, error, isOpening, submit } = search;

  if (!hasPlaceId) {
    return (
      <EmptyState
        icon={linkedRings}
        title="That link has no game ID"
        message="Open it in a browser, then copy the address. It starts with roblox.com/games/"
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        icon={linkedRings}
        color={colors.error}
        title="Couldn’t open that game"
        message={getTrackingErrorMessage(error)}
        action={{ label: 'Try again', onPress: submit }}
      />
    );
  }
  return (
    <EmptyState
      icon={linkedRings}
      title="Track any game"
      message="We’ll look it up on Roblox and start its history, however small it is."
      action={{ label: 'Open this game', isBusy: isOpening, onPress: submit }}
    />
  );
}

function RadarSkeleton() {
  return (
    <Skeleton label="Loading games">
      <Row style={styles.chips}>
        {SKELETON_CHIP_WIDTHS.map((width) => (
          <SkeletonBlock key={width} width={width} height={40} radius={radii.pill} />
        ))}
      </Row>
      <Row style={styles.podium}>
        {SKELETON_STEP_HEIGHTS.map((height) => (
          <Column key={height} isFlexible gap="sm" style={styles.step}>
            <SkeletonBlock width={56} height={56} radius={radii.md} />
            <SkeletonBlock width="80%" />
            <SkeletonBlock height={height} radius={radii.md} />
          </Column>
        ))}
      </Row>
      <SkeletonRows rowCount={4} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  chips: { overflow: 'hidden' },
  podium: { minHeight: 260, alignItems: 'flex-end' },
  step: { alignItems: 'center' },
});

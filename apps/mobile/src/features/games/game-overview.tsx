import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useDeferredValue } from 'react';

import { getErrorMessage } from '@/api/errors';
import { Banner } from '@/components/banner';
import { QueryStatus } from '@/components/query-status';
import { RetryBanner } from '@/components/retry-banner';
import { Skeleton, SkeletonCard } from '@/components/skeleton';
import { StatTiles } from '@/components/stat-tiles';
import { formatCompact } from '@/lib/format';
import { useIsOnline } from '@/services/use-app-status';
import { colors } from '@/theme/tokens';

import { EarningsCard } from './earnings-card';
import { formatPeakLabel } from './game-figures';
import { GameInsights } from './game-insights';
import { PlayerChart } from './player-chart';
import { TrackingBanner } from './tracking-banner';
import type { Game, GameData } from './use-game';

const CHART_SKELETON_HEIGHT = 178;

/** The cards of Game Detail. Those that need only `game` show before the detail has loaded. */
export function GameOverview({ game, data }: { game: Game; data: GameData }) {
  const { detailQuery, listQuery, outrankedPct, isUnknownToServer } = data;
  const detail = detailQuery.data;
  // The insights are below the fold, so the screen's first frame does not wait for them.
  const deferredDetail = useDeferredValue(detail, null);
  const peak = detail
    ? {
        label: formatPeakLabel(detail.history, detail.game.fetchedAt),
        value: formatCompact(Math.max(detail.history.peakPlaying, game.playing)),
      }
    : { label: 'Peak', value: '–' };
  const isUnranked = game.earningsIndex === null || isUnknownToServer;

  return (
    <>
      <StatTiles
        stats={[
          { label: 'Playing', value: formatCompact(game.playing), color: colors.success },
          { ...peak, color: colors.primary },
          { label: 'Visits', value: formatCompact(game.visits), color: colors.secondary },
        ]}
      />
      <QueryStatus
        query={detail && !isUnknownToServer ? detailQuery : listQuery}
        sampledAt={game.fetchedAt}
      />
      {isUnranked && (
        <TrackingBanner
          placeId={game.placeId}
          isTracked={!isUnknownToServer && detail?.isTracked === true}
        />
      )}
      {detail ? <PlayerChart history={detail.history} /> : <MissingDetail data={data} />}
      {game.earningsIndex !== null && (
        <EarningsCard earningsIndex={game.earningsIndex} outrankedPct={outrankedPct} />
      )}
      {deferredDetail && <GameInsights detail={deferredDetail} />}
    </>
  );
}

function MissingDetail({ data: { detailQuery, isUnknownToServer } }: { data: GameData }) {
  const isOnline = useIsOnline();

  if (isUnknownToServer) return null;
  if (!isOnline) {
    return (
      <Banner
        icon={WifiOff}
        color={colors.secondary}
        title="The chart needs a connection"
        message="Open this game once while online to keep its chart."
      />
    );
  }
  if (detailQuery.isError) {
    return (
      <RetryBanner
        title="Couldn’t load the chart"
        message={getErrorMessage(detailQuery.error)}
        onRetry={() => void detailQuery.refetch()}
        isRetrying={detailQuery.isFetching}
      />
    );
  }
  return (
    <Skeleton label="Loading the player chart">
      <SkeletonCard contentHeight={CHART_SKELETON_HEIGHT} />
    </Skeleton>
  );
}

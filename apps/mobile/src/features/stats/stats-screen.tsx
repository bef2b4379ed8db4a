import { router } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';

import { Header } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { QueryError, QueryStatus } from '@/components/query-status';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonCard } from '@/components/skeleton';
import { LiveChip } from '@/features/live-updates/live-chip';
import { useServices } from '@/services/services-context';

import { MetricGrid, MetricGridSkeleton } from './metric-grid';
import { TOP_GAMES_KEY, useMetricList } from './metric-queries';
import { TopGamesCard } from './top-games';

export function StatsScreen() {
  const query = useMetricList();

  return (
    <Screen header={<StatsHeader />} onRefresh={query.refetch}>
      <StatsContent query={query} />
    </Screen>
  );
}

function StatsHeader() {
  const { dataSourceLabel } = useServices();

  return (
    <Header
      title="Live Stats"
      subtitle={dataSourceLabel ?? 'Across tracked games and items'}
      hasOverlap
      actions={
        <>
          <LiveChip />
          <IconButton
            icon={ShoppingBag}
            label="Economy"
            variant="glass"
            onPress={() => {
              router.push('/economy');
            }}
          />
        </>
      }
    />
  );
}

function StatsContent({ query }: { query: ReturnType<typeof useMetricList> }) {
  if (query.isPending) {
    return (
      <Skeleton label="Loading stats">
        <SkeletonCard contentHeight={276} />
        <MetricGridSkeleton />
      </Skeleton>
    );
  }
  if (!query.data) return <QueryError query={query} />;

  const { metrics, topGames, fetchedAt } = query.data;
  const topGamesMetric = metrics.find(({ key }) => key === TOP_GAMES_KEY);

  return (
    <>
      <QueryStatus query={query} sampledAt={fetchedAt} />
      {topGamesMetric && <TopGamesCard metric={topGamesMetric} games={topGames} />}
      <MetricGrid metrics={metrics.filter((metric) => metric !== topGamesMetric)} />
    </>
  );
}

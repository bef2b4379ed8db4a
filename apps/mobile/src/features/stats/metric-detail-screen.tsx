import { useLocalSearchParams } from 'expo-router';

import { getErrorCode } from '@/api/errors';
import type { Metric, MetricDetail, TopGame } from '@/api/generated/types.gen';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { DetailHero } from '@/components/detail-hero';
import { Header } from '@/components/header';
import { NotFoundScreen } from '@/components/not-found-screen';
import { QueryError, QueryStatus } from '@/components/query-status';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonCard } from '@/components/skeleton';
import { StatTiles } from '@/components/stat-tiles';
import { Text } from '@/components/text';
import { getTrendColor } from '@/components/trend-label';
import { useRecordOpening } from '@/db/activity';
import { formatChange } from '@/lib/format';
import { useServices } from '@/services/services-context';

import { MethodCard } from './method-card';
import { getMetricAppearance } from './metric-appearance';
import { MetricChart } from './metric-chart';
import { MetricChartPreview } from './metric-chart-preview';
import {
  COMPARISON_LABELS,
  formatMetricValue,
  formatPeriod,
  getUnitCaption,
  MEASUREMENT_LABELS,
} from './metric-format';
import { TOP_GAMES_KEY, useMetricDetail, useMetricList } from './metric-queries';
import { RelatedSectionCard } from './related-section-card';
import { TopGameRows } from './top-games';

export function MetricDetailScreen() {
  const { key } = useLocalSearchParams<{ key: string }>();
  const query = useMetricDetail(key);
  const list = useMetricList().data;
  // The card's copy fills the header and tiles while the detail loads, or when it cannot load.
  const metric = query.data ?? list?.metrics.find((candidate) => candidate.key === key);
  useRecordOpening('metric_opened', metric?.key);

  if (!metric && getErrorCode(query.error) === 'not_found') {
    return <NotFoundScreen message="We don’t have that stat." />;
  }
  return (
    <Screen header={<MetricHeader metric={metric} />} onRefresh={query.refetch}>
      {metric && <MetricTiles metric={metric} />}
      {query.isPending && (
        <Skeleton label="Loading the chart">
          <SkeletonCard contentHeight={190} />
          <SkeletonCard contentHeight={64} />
        </Skeleton>
      )}
      {query.isLoadingError && !metric && <QueryError query={query} />}
      {query.isLoadingError && metric && (
        <>
          <QueryStatus query={query} sampledAt={list?.fetchedAt} />
          <MetricChartPreview metric={metric} />
        </>
      )}
      {query.data && (
        <>
          <QueryStatus query={query} sampledAt={getSampleTime(query.data, query.dataUpdatedAt)} />
          <MetricSections
            detail={query.data}
            topGames={key === TOP_GAMES_KEY ? list?.topGames : undefined}
          />
        </>
      )}
    </Screen>
  );
}

/** Daily and published figures are old by design, so their age is that of the cached response. */
function getSampleTime({ sparkStep, updatedAt }: Metric, receivedAtMs: number): string | null {
  return sparkStep === 'hour' ? updatedAt : new Date(receivedAtMs).toISOString();
}

function MetricHeader({ metric }: { metric: Metric | undefined }) {
  const { dataSourceLabel } = useServices();
  if (!metric) return <Header title="Live Stats" hasBackButton hasOverlap />;

  const { icon, gradient } = getMetricAppearance(metric.key);
  const tags = [MEASUREMENT_LABELS[metric.measurementType], getUnitCaption(metric)];
  return (
    <DetailHero
      title={metric.label}
      tags={tags.filter((tag) => tag !== undefined)}
      icon={icon}
      gradient={gradient}
      actions={dataSourceLabel !== null && <Chip label={dataSourceLabel} variant="glass" />}
    />
  );
}

function MetricTiles({ metric }: { metric: Metric }) {
  const { key, value, unit, changePct, sparkStep } = metric;

  return (
    <StatTiles
      stats={[
        {
          label: formatPeriod(metric) ?? 'Latest',
          value: value === null ? 'Collecting data' : formatMetricValue(value, unit),
          color: getMetricAppearance(key).color,
        },
        {
          label: COMPARISON_LABELS[sparkStep],
          value: changePct === null ? 'No trend yet' : formatChange(changePct),
          color: getTrendColor(changePct),
        },
      ]}
    />
  );
}

function MetricSections({ detail, topGames = [] }: { detail: MetricDetail; topGames?: TopGame[] }) {
  const { color } = getMetricAppearance(detail.key);

  return (
    <>
      <MetricChart detail={detail} />
      {topGames.length > 0 && (
        <Card>
          <Text role="heading" variant="subheading">
            Busiest games
          </Text>
          <TopGameRows games={topGames} />
        </Card>
      )}
      <MethodCard detail={detail} />
      {detail.relatedSections.map((section) => (
        <RelatedSectionCard key={section.title} section={section} color={color} />
      ))}
    </>
  );
}

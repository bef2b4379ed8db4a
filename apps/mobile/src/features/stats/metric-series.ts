import type { Metric, MetricDetail, MetricHistoryPoint, Step } from '@/api/generated/types.gen';
import type { ChartPoint } from '@/components/charts/series';

import { parseStepTime } from './metric-format';

export type ChartRange = 'week' | 'month' | 'all';

const DAYS_PER_WEEK = 7;
const HOURS_PER_DAY = 24;

/** Published figures predate the server, so their leading nulls are not missing samples. */
export function getSparkValues({ spark, measurementType }: Metric): (number | null)[] {
  if (measurementType !== 'published') return spark;
  return spark.slice(spark.findIndex((value) => value !== null));
}

/** Returns the points of `range`, from its first sample on, and their step. */
export function getChartSeries(
  detail: MetricDetail,
  range: ChartRange,
): { points: ChartPoint[]; step: Step } {
  const step = range === 'all' ? detail.sparkStep : detail.historyStep;
  const history = selectHistory(detail, range);
  const firstSampleIndex = history.findIndex(({ value }) => value !== null);
  const points = history
    .slice(firstSampleIndex)
    .map(({ at, value }) => ({ time: parseStepTime(at, step), value }));
  return { points, step };
}

function selectHistory(detail: MetricDetail, range: ChartRange): MetricHistoryPoint[] {
  if (range === 'all') return detail.longHistory;
  if (range === 'month') return detail.history;
  const pointsPerDay = detail.historyStep === 'hour' ? HOURS_PER_DAY : 1;
  return detail.history.slice(-DAYS_PER_WEEK * pointsPerDay);
}

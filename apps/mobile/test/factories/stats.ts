import type { Metric, MetricDetail, MetricList } from '@/api/generated/types.gen';

import { TEST_NOW } from '../database';

const SPARK_POINT_COUNT = 24;

export function buildSpark(...values: number[]): Metric['spark'] {
  return [...Array<null>(SPARK_POINT_COUNT - values.length).fill(null), ...values];
}

export function buildMetric(overrides: Partial<Metric> = {}): Metric {
  const sampledAt = new Date(TEST_NOW).toISOString();
  return {
    key: 'active_player_count',
    label: 'Active players',
    unit: 'players',
    measurementType: 'measured',
    value: 7_420_000,
    changePct: 3.2,
    spark: buildSpark(7_000_000, 7_420_000),
    sparkStep: 'hour',
    periodStartedAt: sampledAt,
    updatedAt: sampledAt,
    ...overrides,
  };
}

export function buildMetricList(overrides: Partial<MetricList> = {}): MetricList {
  const fetchedAt = new Date(TEST_NOW).toISOString();
  return { metrics: [buildMetric()], topGames: [], fetchedAt, ...overrides };
}

export function buildMetricDetail(overrides: Partial<MetricDetail> = {}): MetricDetail {
  return {
    ...buildMetric(),
    method: 'We add up the people playing each game.',
    source: null,
    history: [],
    historyStep: 'hour',
    longHistory: [],
    relatedSections: [],
    ...overrides,
  };
}

/** Builds one point for each value, on consecutive days from December 1, 2026. */
export function buildDailyHistory(values: (number | null)[]): MetricDetail['history'] {
  return values.map((value, index) => ({
    at: new Date(Date.UTC(2026, 11, 1 + index)).toISOString(),
    value,
  }));
}

import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { GameHistory } from '@/api/generated/types.gen';
import type { ChartPoint } from '@/components/charts/series';

import { HISTORY_DAY_COUNT } from './game-figures';

export const CHART_RANGES = [
  { value: 1, label: '24H' },
  { value: 7, label: '7D' },
  { value: HISTORY_DAY_COUNT, label: '30D' },
];
export const DEFAULT_CHART_DAY_COUNT = 7;

// Just under two steps of each series, so that one missing sample is a gap and a late one is not.
const MAX_RECENT_INTERVAL_MS = 18 * millisecondsInMinute;
const MAX_HOURLY_INTERVAL_MS = 90 * millisecondsInMinute;

interface PlayerSeries {
  points: ChartPoint[];
  maxIntervalMs: number;
}

/** Returns the last `dayCount` days: every sample for one day, otherwise hourly means. */
export function selectPlayerSeries(history: GameHistory, dayCount: number): PlayerSeries {
  const isRecent = dayCount === 1;
  const points = (isRecent ? history.recentPoints : history.hourlyPoints).map((point) => ({
    time: Date.parse(point.at),
    value: point.playing,
  }));
  const startTime = (points.at(-1)?.time ?? 0) - dayCount * millisecondsInDay;
  return {
    points: points.filter(({ time }) => time >= startTime),
    maxIntervalMs: isRecent ? MAX_RECENT_INTERVAL_MS : MAX_HOURLY_INTERVAL_MS,
  };
}

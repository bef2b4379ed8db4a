// Turns an item's history into the points and bars of one chart range.
import { format } from 'date-fns/format';

import type { DailyPrice, ItemDetail } from '@/api/generated/types.gen';
import type { Bar } from '@/components/charts/bar-chart';
import type { ChartPoint } from '@/components/charts/series';
import { parseLocalDate } from '@/lib/dates';

const DAYS_IN_WEEK = 7;

/** A server date keeps its name in every time zone, so it is drawn at local midnight. */
export function buildDailyPoints(days: readonly DailyPrice[]): ChartPoint[] {
  return days.map(({ at, price }) => ({ time: parseLocalDate(at).getTime(), value: price }));
}

export function buildRecentPoints({ recentPrices }: ItemDetail): ChartPoint[] {
  return recentPrices.map(({ at, price }) => ({ time: Date.parse(at), value: price }));
}

export function formatDay(time: Date | number): string {
  return format(time, 'MMM d');
}

export function buildDailyVolumeBars(days: readonly DailyPrice[]): Bar[] {
  return days.map(({ at, saleCount }) => {
    const label = formatDay(parseLocalDate(at));
    return { label, axisLabel: label, value: saleCount };
  });
}

/** Sums whole weeks that end on the last day. The days before the first whole week are left out. */
export function buildWeeklyVolumeBars(days: readonly DailyPrice[]): Bar[] {
  const firstIndex = days.length % DAYS_IN_WEEK;
  return buildDailyVolumeBars(days).flatMap((bar, index) => {
    if (index % DAYS_IN_WEEK !== firstIndex) return [];
    const week = days.slice(index, index + DAYS_IN_WEEK);
    const value = week.reduce((total, day) => total + (day.saleCount ?? 0), 0);
    return { ...bar, label: `from ${bar.label}`, value };
  });
}

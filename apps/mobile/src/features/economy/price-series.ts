// Derives chart points, bars and sale counts from an item's history.
import { daysInWeek, millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';

import type { DailyPrice, ItemDetail, ItemSummary } from '@/api/generated/types.gen';
import type { Bar } from '@/components/charts/bar-chart';
import type { ChartPoint } from '@/components/charts/series';
import { canDrawLine } from '@/lib/samples';
import { parseLocalDate } from '@/lib/dates';

/** Selects the samples of the last 24 hours instead of daily prices. */
export const RECENT_DAY_COUNT = 1;
export const MONTH_DAY_COUNT = 30;
export const YEAR_DAY_COUNT = 365;

/** Returns the first range with a line of daily prices, else the range most likely to have a price. */
export function getInitialDayCount({ price, priceHistory }: ItemDetail): number {
  const prices = priceHistory.map((day) => day.price);
  const dayCount = [MONTH_DAY_COUNT, YEAR_DAY_COUNT].find((candidate) =>
    canDrawLine(prices.slice(-candidate)),
  );
  return dayCount ?? (price === null ? YEAR_DAY_COUNT : RECENT_DAY_COUNT);
}

/** A server date keeps its name in every time zone, so it is drawn at local midnight. */
export function buildDailyPoints(days: readonly DailyPrice[]): ChartPoint[] {
  return days.map(({ at, price }) => ({ time: parseLocalDate(at).getTime(), value: price }));
}

export function buildRecentPoints({ recentPrices }: ItemDetail): ChartPoint[] {
  return recentPrices.map(({ at, price }) => ({ time: Date.parse(at), value: price }));
}

/** Returns null when `detail` was cached on an earlier UTC date than `item`, the copy on screen. */
export function getYesterdaySaleCount(
  item: ItemSummary,
  detail: ItemDetail | undefined,
): number | null {
  if (!detail || getUtcDayIndex(detail.fetchedAt) < getUtcDayIndex(item.fetchedAt)) return null;
  return detail.yesterdaySaleCount;
}

function getUtcDayIndex(timestamp: string): number {
  return Math.floor(Date.parse(timestamp) / millisecondsInDay);
}

export function formatDayWithYear(time: number): string {
  return format(time, 'MMM d, yyyy');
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

/** Sums weeks that end on the last day, so only the first week can be incomplete. */
export function buildWeeklyVolumeBars(days: readonly DailyPrice[]): Bar[] {
  const bars: Bar[] = [];
  for (let endIndex = days.length; endIndex > 0; endIndex -= daysInWeek) {
    const week = buildDailyVolumeBars(days.slice(Math.max(0, endIndex - daysInWeek), endIndex));
    const axisLabel = week[0]?.axisLabel ?? '';
    const value = week.reduce((total, bar) => total + (bar.value ?? 0), 0);
    bars.unshift({ label: `from ${axisLabel}`, axisLabel, value });
  }
  return bars;
}

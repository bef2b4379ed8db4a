import { getISODay } from 'date-fns/getISODay';

import type { PlayerPoint } from '@/api/generated/types.gen';

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;
export const HOURS_PER_DAY = 24;

/** With more of the week unseen than this allows, the busiest hour could be among the missing. */
const MIN_COVERED_HOUR_COUNT = 150;

export interface WeekHour {
  /** 0 is Monday. */
  weekdayIndex: number;
  hour: number;
  meanPlaying: number;
  /** 0 for the quietest hour, and 1 for the busiest. */
  intensity: number;
}

/** Keys each mean by the local hour of the week, where 0 is Monday at midnight. */
function averageByWeekHour(points: readonly PlayerPoint[]): Map<number, number> {
  const totalsByIndex = new Map<number, { sum: number; count: number }>();
  for (const point of points) {
    const time = new Date(point.at);
    const index = (getISODay(time) - 1) * HOURS_PER_DAY + time.getHours();
    const { sum, count } = totalsByIndex.get(index) ?? { sum: 0, count: 0 };
    totalsByIndex.set(index, { sum: sum + point.playing, count: count + 1 });
  }
  return new Map(Array.from(totalsByIndex, ([index, { sum, count }]) => [index, sum / count]));
}

/** Orders the local hours of the week, busiest first. Null when `points` cannot tell them apart. */
export function rankWeekHours(points: readonly PlayerPoint[]): WeekHour[] | null {
  const meansByIndex = averageByWeekHour(points);
  const minMean = Math.min(...meansByIndex.values());
  const maxMean = Math.max(...meansByIndex.values());
  if (meansByIndex.size < MIN_COVERED_HOUR_COUNT || minMean === maxMean) return null;

  return Array.from(meansByIndex, ([index, meanPlaying]) => ({
    weekdayIndex: Math.floor(index / HOURS_PER_DAY),
    hour: index % HOURS_PER_DAY,
    meanPlaying,
    intensity: (meanPlaying - minMean) / (maxMean - minMean),
  })).sort((first, second) => second.meanPlaying - first.meanPlaying);
}

/** Formats 0 as "12 AM" and 19 as "7 PM". */
export function formatHour(hour: number): string {
  return `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatWeekHour({ weekdayIndex, hour }: WeekHour): string {
  return `${WEEKDAY_NAMES[weekdayIndex] ?? ''}s at ${formatHour(hour)}`;
}

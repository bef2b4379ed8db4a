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
}

/** Averages `points` by local weekday and hour, busiest first. Null when they cover too little. */
export function rankWeekHours(points: readonly PlayerPoint[]): WeekHour[] | null {
  const totalsByIndex = new Map<number, { sum: number; count: number }>();
  for (const point of points) {
    const time = new Date(point.at);
    const index = (getISODay(time) - 1) * HOURS_PER_DAY + time.getHours();
    const { sum, count } = totalsByIndex.get(index) ?? { sum: 0, count: 0 };
    totalsByIndex.set(index, { sum: sum + point.playing, count: count + 1 });
  }
  if (totalsByIndex.size < MIN_COVERED_HOUR_COUNT) return null;

  return Array.from(totalsByIndex, ([index, { sum, count }]) => ({
    weekdayIndex: Math.floor(index / HOURS_PER_DAY),
    hour: index % HOURS_PER_DAY,
    meanPlaying: sum / count,
  })).sort((first, second) => second.meanPlaying - first.meanPlaying);
}

/** Formats 0 as "12 AM" and 19 as "7 PM". */
export function formatHour(hour: number): string {
  return `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatWeekHour({ weekdayIndex, hour }: WeekHour): string {
  return `${WEEKDAY_NAMES[weekdayIndex] ?? ''}s at ${formatHour(hour)}`;
}

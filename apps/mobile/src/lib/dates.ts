import { addDays } from 'date-fns/addDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from './format';

/** A calendar date in the phone's time zone, as yyyy-MM-dd. */
export type LocalDate = string;

export function formatLocalDate(time: Date): LocalDate {
  return format(time, 'yyyy-MM-dd');
}

/** Returns local midnight of `date`. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return formatLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Formats the age of `time` as "just now", "2 min ago", "3 h ago" or "4 days ago". */
export function formatAge(time: Date | string, now: Date): string {
  const minutes = differenceInMinutes(now, time);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  const hours = Math.floor(minutes / 60);
  return hours < 24 ? `${hours} h ago` : `${formatCount(Math.floor(hours / 24), 'day')} ago`;
}

/** Formats `time` as "8:20 AM" on the day of `now`, otherwise as "Jan 3, 8:20 AM". */
export function formatRecentTime(time: Date | string, now: Date): string {
  return format(time, isSameDay(time, now) ? 'h:mm a' : 'MMM d, h:mm a');
}

// A report covers Monday to Sunday, and is due on the next Monday at 09:00 local time.
import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { setHours } from 'date-fns/setHours';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { DAYS_PER_REPORT } from '@/db/schema/coach';
import { addLocalDays, formatLocalDate, parseLocalDate, type LocalDate } from '@/lib/dates';

const REPORT_HOUR = 9;

/** The date of the Monday on which a week starts. */
export type Week = LocalDate;

export function getWeekOfDate(date: LocalDate): Week {
  return formatLocalDate(startOfISOWeek(parseLocalDate(date)));
}

export function getPreviousWeek(week: Week): Week {
  return addLocalDays(week, -DAYS_PER_REPORT);
}

export function getLastDate(week: Week): LocalDate {
  return addLocalDays(week, DAYS_PER_REPORT - 1);
}

export function listDates(week: Week): LocalDate[] {
  return Array.from({ length: DAYS_PER_REPORT }, (_, dayIndex) => addLocalDays(week, dayIndex));
}

export function getReportTime(week: Week): Date {
  return setHours(addWeeks(parseLocalDate(week), 1), REPORT_HOUR);
}

/** Returns the week whose report is due next. Until Monday 09:00, that is the week just ended. */
export function getUpcomingWeek(now: Date): Week {
  const currentWeek = getWeekOfDate(formatLocalDate(now));
  const previousWeek = getPreviousWeek(currentWeek);
  return now < getReportTime(previousWeek) ? previousWeek : currentWeek;
}

/** Formats a week as "Jan 4 to 10" or "Dec 28 to Jan 3". */
export function formatWeek(week: Week): string {
  const first = parseLocalDate(week);
  const last = parseLocalDate(getLastDate(week));
  return `${format(first, 'MMM d')} to ${format(last, isSameMonth(first, last) ? 'd' : 'MMM d')}`;
}

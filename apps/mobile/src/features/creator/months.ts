import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from '@/lib/dates';

/** A calendar month, as yyyy-MM. Text order is time order. */
export type Month = string;

export function getMonth(date: LocalDate): Month {
  return date.slice(0, 'yyyy-MM'.length);
}

export function formatMonth(month: Month, pattern = 'MMMM yyyy'): string {
  return format(parseISO(month), pattern);
}

export function shiftMonth(month: Month, monthCount: number): Month {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** Lists `monthCount` months, oldest first, that end with `lastMonth`. */
export function listMonths(lastMonth: Month, monthCount: number): Month[] {
  return Array.from({ length: monthCount }, (_, index) =>
    shiftMonth(lastMonth, index + 1 - monthCount),
  );
}

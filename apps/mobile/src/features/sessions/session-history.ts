import { format } from 'date-fns/format';

import { addLocalDays, parseLocalDate, type LocalDate } from '@/lib/dates';

import type { PlaySession } from './session-records';

interface DayRow {
  kind: 'day';
  date: LocalDate;
  totalMinutes: number;
}

export type HistoryRow = DayRow | { kind: 'session'; session: PlaySession };

/** Puts a row with the day's total before each day of `sessions`, which must be sorted by date. */
export function buildHistoryRows(sessions: readonly PlaySession[]): HistoryRow[] {
  const rows: HistoryRow[] = [];
  let dayRow: DayRow | undefined;
  for (const session of sessions) {
    if (dayRow?.date !== session.date) {
      dayRow = { kind: 'day', date: session.date, totalMinutes: 0 };
      rows.push(dayRow);
    }
    dayRow.totalMinutes += session.minutes;
    rows.push({ kind: 'session', session });
  }
  return rows;
}

export function formatDayName(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === addLocalDays(today, -1)) return 'Yesterday';
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return format(parseLocalDate(date), isThisYear ? 'EEE, MMM d' : 'MMM d, yyyy');
}

import { formatInteger, formatMinutes } from '@/lib/format';

const MINUTES_PER_HOUR = 60;
const MAX_EXACT_MINUTES = 10 * MINUTES_PER_HOUR;

/** Formats a total for a narrow space: from 10 hours on, only whole hours. */
export function formatPlaytime(minutes: number): string {
  return minutes < MAX_EXACT_MINUTES
    ? formatMinutes(minutes)
    : `${formatInteger(Math.floor(minutes / MINUTES_PER_HOUR))} h`;
}

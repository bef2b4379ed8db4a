import { addDays } from 'date-fns/addDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfDay } from 'date-fns/startOfDay';

import { formatMinutes } from '@/lib/format';

/** Formats the time until local midnight, such as "6 h 12 min". */
export function formatTimeUntilReset(now: Date): string {
  return formatMinutes(differenceInMinutes(startOfDay(addDays(now, 1)), now));
}

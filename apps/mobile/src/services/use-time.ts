import { startOfMinute } from 'date-fns/startOfMinute';
import { useMemo, useSyncExternalStore } from 'react';

import { formatLocalDate, type LocalDate } from '@/lib/dates';

import { useServices } from './services-context';

/** Returns the start of the current minute, and renders again each minute. */
export function useNow(): Date {
  const { clock } = useServices();
  const time = useSyncExternalStore(clock.subscribe, () => startOfMinute(clock.getNow()).getTime());
  return useMemo(() => new Date(time), [time]);
}

/** Returns the local date, and renders again at midnight. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => formatLocalDate(clock.getNow()));
}

import { millisecondsInSecond } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useSyncExternalStore } from 'react';

import { useServices } from '@/services/services-context';

function subscribeToSeconds(listener: () => void): () => void {
  const interval = setInterval(listener, millisecondsInSecond);
  return () => clearInterval(interval);
}

/** Reads the clock instead of counting ticks, since timers stop while the user is in a mail app. */
export function useRemainingSeconds(deadline: Date): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToSeconds, () =>
    Math.max(0, differenceInSeconds(deadline, clock.getNow(), { roundingMethod: 'ceil' })),
  );
}

import { millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';

import { createListeners, type Unsubscribe } from '@/lib/listeners';

export interface Clock {
  /** Components use `useNow` or `useToday`: React Compiler memoizes a call made while rendering. */
  getNow: () => Date;
  /** Calls `listener` whenever the current minute may have changed. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createSystemClock(): Clock {
  const listeners = createListeners();

  function scheduleTick(): void {
    const delayMs = millisecondsInMinute - (Date.now() % millisecondsInMinute);
    setTimeout(() => {
      scheduleTick();
      listeners.notify();
    }, delayMs);
  }

  scheduleTick();
  // Timers do not run in the background.
  AppState.addEventListener('change', () => listeners.notify());
  return { getNow: () => new Date(), subscribe: listeners.subscribe };
}

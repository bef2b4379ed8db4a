import { createListeners } from '@/lib/listeners';
import type { Clock } from '@/services/clock';

export interface AdjustableClock extends Clock {
  offsetMs: number;
  setNow: (now: Date) => void;
}

/** Follows `baseClock` at an offset that `setNow` changes. */
export function createAdjustableClock(baseClock: Clock): AdjustableClock {
  const listeners = createListeners();
  baseClock.subscribe(listeners.notify);
  const clock: AdjustableClock = {
    offsetMs: 0,
    getNow: () => new Date(baseClock.getNow().getTime() + clock.offsetMs),
    subscribe: listeners.subscribe,
    setNow(now) {
      clock.offsetMs = now.getTime() - baseClock.getNow().getTime();
      listeners.notify();
    },
  };
  return clock;
}

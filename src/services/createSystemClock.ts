import type { Clock } from './Clock';

const TICK_INTERVAL_MS = 1000;

export function createSystemClock(): Clock {
  return {
    now: () => Date.now(),
    subscribeToTicks(listener) {
      const intervalId = setInterval(listener, TICK_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
  };
}

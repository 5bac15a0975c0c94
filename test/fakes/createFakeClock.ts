import { createEmitter } from './createEmitter';

/** Stands still until it is set. Setting it is one tick. */
export function createFakeClock(initialNow: number) {
  let now = initialNow;
  const ticks = createEmitter();
  return {
    now: () => now,
    subscribeToTicks: ticks.subscribe,
    getListenerCount: ticks.getListenerCount,
    setNow(instant: number) {
      now = instant;
      ticks.emit();
    },
  };
}

import { useEffect, useState } from 'react';

/** Taps closer together than this belong to one burst. */
const BURST_TIMEOUT_MS = 500;

/** Discards the taps that overshoot a finished step. It holds no React state. */
export interface BurstGuard {
  /** Discards taps until there is a pause of `BURST_TIMEOUT_MS`. */
  activate(): void;
  deactivate(): void;
  /** Calls `action`, unless the guard is active; the tap then restarts the timeout. */
  filterTap(action: () => void): void;
}

function createBurstGuard(): BurstGuard {
  let timerId: ReturnType<typeof setTimeout> | undefined;

  function deactivate(): void {
    clearTimeout(timerId);
    timerId = undefined;
  }

  function activate(): void {
    clearTimeout(timerId);
    timerId = setTimeout(deactivate, BURST_TIMEOUT_MS);
  }

  return {
    activate,
    deactivate,
    filterTap: action => (timerId === undefined ? action() : activate()),
  };
}

export function useBurstGuard(): BurstGuard {
  const [burstGuard] = useState(createBurstGuard);
  useEffect(() => burstGuard.deactivate, [burstGuard]);
  return burstGuard;
}

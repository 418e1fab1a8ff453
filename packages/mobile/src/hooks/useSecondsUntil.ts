import { useSyncExternalStore } from 'react';

function everyQuarterSecond(tick: () => void): () => void {
  const timer = setInterval(tick, 250);
  return () => clearInterval(timer);
}

/** Reads the clock rather than counting ticks, since timers stop while the user is in their mail. */
export function useSecondsUntil(deadlineMs: number): number {
  return useSyncExternalStore(everyQuarterSecond, () =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)),
  );
}

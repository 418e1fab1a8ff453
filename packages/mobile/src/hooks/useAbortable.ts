import { useEffect, useRef } from 'react';

interface Abortable {
  /** Aborts the previous call, and gives the signal for the next. */
  nextSignal: () => AbortSignal;
  abort: () => void;
}

/** One call at a time, which is also aborted when the screen goes away. */
export function useAbortable(): Abortable {
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);
  return {
    abort: () => controller.current?.abort(),
    nextSignal: () => {
      controller.current?.abort();
      controller.current = new AbortController();
      return controller.current.signal;
    },
  };
}

import type { Day } from '@saybill/shared';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useAccount } from './useAccount';

const CHECK_EVERY_MS = 60_000;

/** The day in the profile's time zone. It moves on at midnight. */
export function useToday(): Day {
  const account = useAccount();
  const subscribe = useCallback(
    (check: () => void) => {
      const timer = setInterval(check, CHECK_EVERY_MS);
      const stops = [focusManager.subscribe(check), account.profile.subscribe(check)];
      return () => {
        clearInterval(timer);
        stops.forEach((stop) => stop());
      };
    },
    [account],
  );
  return useSyncExternalStore(subscribe, () => account.today());
}

import { useStore } from 'zustand';
import type { ApiClient } from '@/api/api-client';
import { useSessionContext } from './useAccount';

export function useApi(): ApiClient {
  const session = useSessionContext();
  return useStore(session.state, ({ phase, account }) =>
    phase === 'open' && account ? account.api : session.anonymousApi,
  );
}

import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Account } from '@/session/account';
import type { Session } from '@/session/session';

export const SessionContext = createContext<Session | null>(null);

export function useSessionContext(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('Data hooks need a SessionProvider above them.');
  return session;
}

/** For the data hooks. Screens use those instead. */
export function useAccount(): Account {
  const account = useStore(useSessionContext().state, (state) => state.account);
  if (!account) throw new Error('This hook only works on screens behind sign-in.');
  return account;
}

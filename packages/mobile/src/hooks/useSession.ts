import { isSetUp, type VerifyRequest } from '@saybill/shared';
import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useSessionContext } from './useAccount';

type SessionStatus = 'loading' | 'signed_out' | 'needs_setup' | 'signed_in';

interface SessionControls {
  status: SessionStatus;
  /** The address that is signed in, or whose sign-in has expired. */
  email: string | null;
  expired: boolean;
  signIn: (request: VerifyRequest) => Promise<void>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

const neverChanges = (): (() => void) => () => undefined;

export function useSession(): SessionControls {
  const session = useSessionContext();
  const { phase, account, email, expired } = useStore(session.state);
  const hasBusiness = useSyncExternalStore(
    account?.profile.subscribe ?? neverChanges,
    () => account !== null && isSetUp(account.profile.getState()),
  );

  return useMemo(() => {
    const open = hasBusiness ? 'signed_in' : 'needs_setup';
    return {
      status: ({ loading: 'loading', closed: 'signed_out', open } as const)[phase],
      email,
      expired,
      signIn: (request) => session.signIn(request),
      signOut: () => session.signOut(),
      deleteAccount: () => session.deleteAccount(),
    };
  }, [session, phase, hasBusiness, email, expired]);
}

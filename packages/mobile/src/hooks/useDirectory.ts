import { useMemo } from 'react';
import { useStore } from 'zustand';
import { listLocally } from '@/offline/local-lists';
import { withPending } from '@/offline/pending-view';
import type { Rows } from '@/offline/record-kinds';
import { useAccount } from './useAccount';
import { useChanges } from './useOutbox';

/** Every unarchived client or every service, by name. It fills in the background. */
export function useDirectory<Kind extends 'client' | 'service'>(kind: Kind): Rows[Kind][] {
  const account = useAccount();
  const copied = useStore(account.records.copy.shelves, (shelves) => shelves[kind].records);
  const changes = useChanges();
  return useMemo(
    () => listLocally(kind, withPending(copied, changes, kind), {}, account.today()),
    [account, kind, copied, changes],
  );
}

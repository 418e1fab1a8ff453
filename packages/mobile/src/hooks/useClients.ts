import { similarlyNamed, type Client } from '@saybill/shared';
import { onlineManager, useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { ApiError } from '@/api/api-error';
import { changeFor } from '@/offline/pending-view';
import { offlineCopyQuery } from '@/session/account-queries';
import { useAccount } from './useAccount';
import { useDirectory } from './useDirectory';
import {
  useRecord,
  useSaveRecord,
  type DeleteMutation,
  type RecordResult,
  type SaveMutation,
} from './useRecord';
import { useRecordList, type RecordList } from './useRecordList';

export function useClients(filter: { q?: string; archived?: boolean } = {}): RecordList<Client> {
  return useRecordList('client', filter);
}

export function useClient(id: string | null | undefined): RecordResult<Client> {
  return useRecord('client', id);
}

export function useAllClients(): Client[] {
  return useDirectory('client');
}

/** Finds the clients whose name resembles what was said, best first, among all of them. */
export function useFindClients(): (saidName: string) => Promise<Client[]> {
  const account = useAccount();
  return useCallback(
    async (saidName) => {
      const { queries, records } = account;
      if (onlineManager.isOnline() && !records.copy.shelf('client').isComplete)
        await queries.prefetchQuery(offlineCopyQuery(account, 'client'));
      const clients = records.all('client').filter((client) => !client.archived);
      return similarlyNamed(saidName, clients);
    },
    [account],
  );
}

export function useSaveClient(): SaveMutation<'client'> {
  return useSaveRecord('client');
}

/** Rejects with `client_in_use` when documents refer to the client, who can be archived instead. */
export function useDeleteClient(): DeleteMutation {
  const { records } = useAccount();
  return useMutation({
    mutationFn: async ({ id, revision }) => {
      await records.remove('client', id, revision);
      if (!onlineManager.isOnline()) return;

      // Only the server knows the older documents, so its answer is worth waiting for.
      await records.sync().catch(() => undefined);
      const change = changeFor(records.outbox.changes.getState(), id);
      if (change?.refusal?.code !== 'client_in_use') return;
      await records.outbox.discard(change);
      throw new ApiError('client_in_use');
    },
  });
}

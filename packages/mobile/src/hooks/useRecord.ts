import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { ApiError, hasCode } from '@/api/api-error';
import { pendingRecords } from '@/offline/pending-view';
import { routesOf, type Edits, type RecordKind, type Records } from '@/offline/record-kinds';
import { queryKeys } from '@/session/query-cache';
import { useAccount } from './useAccount';
import { useOnline } from './useOnline';
import { useOutbox } from './useOutbox';

export interface RecordResult<Item> {
  data: Item | undefined;
  isLoading: boolean;
  /** Set only when there is no data. */
  error: Error | null;
  refetch: () => void;
}

export interface RecordVersion {
  id: string;
  revision: number;
}

const GONE = new ApiError('not_found');
const OUT_OF_REACH = new ApiError('unreachable');

/** The latest that the server said of a record, whatever has been changed on this device. */
export function useServerCopy<Kind extends RecordKind>(
  kind: Kind,
  id: string,
): Records[Kind] | undefined {
  return useStore(useAccount().records.copy.shelves, (shelves) => shelves[kind].records.get(id));
}

/** A record's unsynced edit if it has one, and otherwise the server's copy. */
export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  recordId: string | null | undefined,
): RecordResult<Records[Kind]> {
  const id = recordId ?? '';
  const { api, records } = useAccount();
  const isOnline = useOnline();
  const pending = useOutbox((changes) => pendingRecords(changes, kind).get(id));
  const copied = useServerCopy(kind, id);

  const query = useQuery({
    queryKey: queryKeys.record(kind, id),
    enabled: id !== '' && pending === undefined,
    queryFn: async ({ signal }): Promise<Records[Kind] | null> => {
      const record = await routesOf(api, kind)
        .get(id, { signal })
        .catch((error: unknown) => {
          if (hasCode(error, 'not_found', 'invalid_input')) return null;
          throw error;
        });
      if (!signal.aborted) void records.copy.put(kind, id, record);
      return record;
    },
  });

  const data = pending === null ? undefined : (pending ?? copied ?? query.data ?? undefined);
  const isMissing = id !== '' && !data;
  const isGone = pending === null || query.data === null;
  const failure = isGone ? GONE : isOnline ? query.error : OUT_OF_REACH;
  return {
    data,
    isLoading: isMissing && !failure,
    error: isMissing ? failure : null,
    refetch: () => void query.refetch(),
  };
}

export type SaveMutation<Kind extends RecordKind> = UseMutationResult<
  Records[Kind],
  Error,
  Edits[Kind]
>;

/** To edit, pass the `id` and the `revision` that the record had when the form was filled. */
export function useSaveRecord<Kind extends RecordKind>(kind: Kind): SaveMutation<Kind> {
  const { records } = useAccount();
  return useMutation({ mutationFn: (edit) => records.save(kind, edit) });
}

export type DeleteMutation = UseMutationResult<void, Error, RecordVersion>;

export function useDeleteRecord(kind: RecordKind): DeleteMutation {
  const { records } = useAccount();
  return useMutation({
    mutationFn: async ({ id, revision }) => {
      await records.remove(kind, id, revision);
    },
  });
}

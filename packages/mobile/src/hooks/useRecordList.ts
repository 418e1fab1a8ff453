import { hashKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { listLocally, mergeRows } from '@/offline/local-lists';
import { pendingRecords } from '@/offline/pending-view';
import { routesOf, type Filters, type RecordKind, type Rows } from '@/offline/record-kinds';
import { catchUpWith } from '@/session/account-queries';
import { queryKeys } from '@/session/query-cache';
import { useAccount } from './useAccount';
import { useDebounced } from './useDebounced';
import { useOnline } from './useOnline';
import { useChanges } from './useOutbox';
import { useToday } from './useToday';

export interface RecordList<Row> {
  items: Row[];
  isLoading: boolean;
  /** Set only when there is nothing to show. */
  error: Error | null;
  refresh: () => void;
  isRefreshing: boolean;
  loadMore: () => void;
  isLoadingMore: boolean;
  /** Whether the server may have more rows than this device can show for now. */
  needsConnection: boolean;
}

/** The same object for as long as the filter means the same, with the search once typing pauses. */
function useSettledFilter<Filter extends { q?: string }>(filter: Filter): Filter {
  const q = useDebounced(filter.q?.trim() || undefined);
  const text = hashKey([{ ...filter, q }]);
  return useMemo(() => (JSON.parse(text) as [Filter])[0], [text]);
}

/** The server's pages, or the offline copy while they are out of reach, under unsynced changes. */
export function useRecordList<Kind extends RecordKind>(
  kind: Kind,
  typedFilter: Filters[Kind],
): RecordList<Rows[Kind]> {
  const account = useAccount();
  const { api, queries, records } = account;
  const filter = useSettledFilter(typedFilter);
  const isOnline = useOnline();
  const today = useToday();
  const changes = useChanges();
  const [isRefreshing, setRefreshing] = useState(false);

  const query = useInfiniteQuery({
    queryKey: queryKeys.list(kind, filter),
    queryFn: async ({ pageParam, signal }) => {
      const request = { ...filter, cursor: pageParam };
      const page = await routesOf(api, kind).list(request, { signal });
      catchUpWith(account, kind, page.items, !Object.values(request).some(Boolean));
      return page;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
  });
  const shelf = useStore(records.copy.shelves, (shelves) => shelves[kind]);
  const pages = isOnline || shelf.records.size === 0 ? query.data?.pages : undefined;

  const items = useMemo(() => {
    // A row that a write placed in the list may come again with a later page.
    const known = pages
      ? [...new Map(pages.flatMap((page) => page.items).map((row) => [row.id, row])).values()]
      : listLocally(kind, shelf.records.values(), filter, today);
    const pending = pendingRecords(changes, kind);
    const saved = [...pending.values()].filter((record) => record !== null);
    return mergeRows(kind, known, new Set(pending.keys()), listLocally(kind, saved, filter, today));
  }, [kind, pages, shelf, changes, filter, today]);

  const isBlank = items.length === 0 && !pages && isOnline;
  const isCutOff = !isOnline || query.isError;
  return {
    items,
    isLoading: isBlank && !query.isError,
    error: isBlank ? query.error : null,
    refresh: () => {
      if (!isOnline) return;
      setRefreshing(true);
      records.sync().catch(() => undefined);
      void queries.invalidateQueries({ queryKey: queryKeys.offlineCopy(kind) });
      void query.refetch().finally(() => setRefreshing(false));
    },
    isRefreshing: isRefreshing && isOnline,
    loadMore: () => {
      if (isOnline && query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
    isLoadingMore: query.isFetchingNextPage,
    needsConnection: isCutOff && (pages ? query.hasNextPage : !shelf.isComplete),
  };
}

import type { Day, Page } from '@saybill/shared';
import { QueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { isOutOfReach } from '@/api/api-error';
import { listLocally, mergeRows } from '../offline/local-lists';
import type { Filters, RecordKind, Records, Rows } from '../offline/record-kinds';

export const queryKeys = {
  profile: ['profile'],
  logo: (id: string | null): QueryKey => ['logo', id],
  /** Invalidate this after changing many records at once, as an import does. */
  everyRecord: (kind: RecordKind): QueryKey => [kind],
  offlineCopy: (kind: RecordKind): QueryKey => [kind, 'copy'],
  lists: (kind: RecordKind): QueryKey => [kind, 'list'],
  list: (kind: RecordKind, filter: object): QueryKey => [kind, 'list', filter],
  records: (kind: RecordKind): QueryKey => [kind, 'record'],
  record: (kind: RecordKind, id: string): QueryKey => [kind, 'record', id],
  overview: ['overview'],
  series: ['series'],
};

/** What else a write may have changed on the server. */
const AFFECTED: Record<RecordKind, QueryKey[]> = {
  client: [queryKeys.lists('document'), queryKeys.records('document')],
  service: [],
  document: [queryKeys.records('document'), queryKeys.overview, queryKeys.series],
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 15_000,
        // Another device may have changed anything while this one was away.
        refetchOnWindowFocus: 'always',
        refetchOnReconnect: 'always',
        retry: (failures, error) => failures < 2 && isOutOfReach(error),
      },
      // A paused mutation would fire on its own later: nothing is sent without the user's tap.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Shows the reply to a write in every loaded list at once, then has the server confirm it. */
export function showWritten<Kind extends RecordKind>(
  queries: QueryClient,
  { kind, id, record }: { kind: Kind; id: string; record: Records[Kind] | null },
  today: Day,
): void {
  const stale = [queryKeys.lists(kind), ...AFFECTED[kind]];
  // A reply that is on its way was read before this write.
  for (const queryKey of [...stale, queryKeys.record(kind, id)])
    void queries.cancelQueries({ queryKey });

  type Pages = InfiniteData<Page<Rows[Kind]>>;
  for (const [key, data] of queries.getQueriesData<Pages>({ queryKey: queryKeys.lists(kind) })) {
    if (!data) continue;
    const added = listLocally(kind, record ? [record] : [], key.at(-1) as Filters[Kind], today);
    const loaded = data.pages.flatMap((page) => page.items);
    const rows = mergeRows(kind, loaded, new Set([id]), added);
    const pages = data.pages.map((page, index) => ({ ...page, items: index === 0 ? rows : [] }));
    queries.setQueryData<Pages>(key, { ...data, pages });
  }

  for (const queryKey of stale)
    void queries.invalidateQueries({ queryKey, predicate: (query) => query.queryKey[2] !== id });
  queries.setQueryData(queryKeys.record(kind, id), record);
}

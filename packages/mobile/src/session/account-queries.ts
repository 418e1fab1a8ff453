import { LIMITS, logoSchema, type Profile } from '@saybill/shared';
import type { QueryObserverOptions } from '@tanstack/react-query';
import { z } from 'zod';
import { CACHE_FOLDER } from '../offline/copy-layout';
import { isOlder } from '../offline/offline-copy';
import type { RecordKind, Rows } from '../offline/record-kinds';
import type { Account } from './account';
import { queryKeys } from './query-cache';

const MINUTE_MS = 60_000;
const STORED_LOGO = `${CACHE_FOLDER}logo`;
const storedLogoSchema = logoSchema.extend({ id: z.string() });

export function profileQuery(account: Account): QueryObserverOptions<Profile> {
  return {
    queryKey: queryKeys.profile,
    queryFn: async ({ signal }) => {
      const profile = await account.api.profile.get({ signal });
      if (!signal.aborted) account.setProfile(profile);
      void account.queries.prefetchQuery(logoQuery(account, profile.logo_id));
      return profile;
    },
  };
}

/** Refreshes the offline copy, which holds the data itself. */
export function offlineCopyQuery(account: Account, kind: RecordKind): QueryObserverOptions<null> {
  // A minute for each page to fetch, so that thousands of clients do not use up mobile data.
  const freshForMs = (): number =>
    MINUTE_MS * Math.max(1, account.records.copy.shelf(kind).records.size / LIMITS.maxPageSize);

  return {
    queryKey: queryKeys.offlineCopy(kind),
    queryFn: () => account.records.refresh(kind).then(() => null),
    staleTime: freshForMs,
    refetchOnWindowFocus: true,
    refetchOnReconnect: true,
    refetchInterval: (query) => (query.state.status === 'error' ? MINUTE_MS : 5 * freshForMs()),
  };
}

/**
 * Refreshes the offline copy at once when the server lists something newer, so that what the user
 * has seen does not vanish with the connection. `isTopOfList` says that the copy should hold them all.
 */
export function catchUpWith(
  { queries, records: { copy } }: Account,
  kind: RecordKind,
  rows: readonly Rows[RecordKind][],
  isTopOfList: boolean,
): void {
  const refresh = (stale: RecordKind): void =>
    void queries.invalidateQueries(
      { queryKey: queryKeys.offlineCopy(stale) },
      { cancelRefetch: false },
    );

  const { records, isComplete } = copy.shelf(kind);
  const isBehind = rows.some((row) => {
    const known = records.get(row.id);
    return known ? isOlder(known, row) : isComplete || isTopOfList;
  });
  if (isBehind) refresh(kind);

  const clients = copy.shelf('client').records;
  if (rows.some((row) => 'client_id' in row && row.client_id && !clients.has(row.client_id)))
    refresh('client');
}

/** A logo's data URI. The current logo is kept on the device, so that drafts print it offline. */
export function logoQuery(
  { api, profile, records: { storage } }: Account,
  id: string | null,
): QueryObserverOptions<string | null> {
  return {
    queryKey: queryKeys.logo(id),
    queryFn: async () => {
      if (id === null) return null;
      const stored = storedLogoSchema.safeParse(await storage.read(STORED_LOGO)).data;
      if (stored?.id === id) return stored.data_uri;

      const { data_uri } = await api.profile.logo(id);
      if (id === profile.getState().logo_id)
        await storage.writeIfRoom(STORED_LOGO, JSON.stringify({ id, data_uri }));
      return data_uri;
    },
    staleTime: 'static',
    networkMode: 'always',
    retry: false,
  };
}

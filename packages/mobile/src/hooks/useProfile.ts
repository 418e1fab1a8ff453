import type { Profile, ProfileInput } from '@saybill/shared';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { ProfileApi } from '@/api/endpoints/profile';
import { logoQuery } from '@/session/account-queries';
import { queryKeys } from '@/session/query-cache';
import { useAccount } from './useAccount';

export function useProfile(): Profile {
  return useStore(useAccount().profile);
}

function useProfileChange<Input>(
  change: (routes: ProfileApi, input: Input) => Promise<Profile>,
): UseMutationResult<Profile, Error, Input> {
  const account = useAccount();
  const { api, queries } = account;
  return useMutation({
    mutationFn: (input) => change(api.profile, input),
    onSuccess: async (profile) => {
      await queries.cancelQueries({ queryKey: queryKeys.profile });
      account.setProfile(profile);
      void queries.prefetchQuery(logoQuery(account, profile.logo_id));
      void queries.invalidateQueries({ queryKey: queryKeys.overview });
    },
  });
}

export function useSaveProfile(): UseMutationResult<Profile, Error, ProfileInput> {
  return useProfileChange((routes, input) =>
    routes.update({ ...input, time_zone: getCalendars()[0].timeZone ?? input.time_zone }),
  );
}

/** Takes a data URI, or null to remove the logo. */
export function useSaveLogo(): UseMutationResult<Profile, Error, string | null> {
  return useProfileChange((routes, data_uri) =>
    data_uri === null ? routes.removeLogo() : routes.setLogo({ data_uri }),
  );
}

export function useLogo(logoId: string | null): UseQueryResult<string | null> {
  return useQuery(logoQuery(useAccount(), logoId));
}

export function useLoadLogo(): (logoId: string | null) => Promise<string | null> {
  const account = useAccount();
  return useCallback((logoId) => account.queries.fetchQuery(logoQuery(account, logoId)), [account]);
}

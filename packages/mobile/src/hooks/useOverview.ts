import type { Overview } from '@saybill/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@/session/query-cache';
import { useApi } from './useApi';

export function useOverview(): UseQueryResult<Overview> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.overview,
    queryFn: ({ signal }) => api.overview.get({ signal }),
  });
}

import type { DocumentType, Series, SeriesInput } from '@saybill/shared';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { queryKeys } from '@/session/query-cache';
import { useApi } from './useApi';

export function useSeries(): UseQueryResult<Series[]> {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.series, queryFn: () => api.series.list() });
}

export function useStartSeries(type: DocumentType): UseMutationResult<Series, Error, SeriesInput> {
  const api = useApi();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (input) => api.series.update(type, input),
    onSettled: () => void queries.invalidateQueries({ queryKey: queryKeys.series }),
  });
}

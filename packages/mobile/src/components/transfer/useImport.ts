import {
  LIMITS,
  readImportRefusal,
  type ImportKind,
  type ImportOptions,
  type ImportReport,
} from '@saybill/shared';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { useTranslation } from 'react-i18next';
import { ApiError, hasCode } from '@/api/api-error';
import { useApi } from '@/hooks/useApi';
import { useErrorText } from '@/hooks/useErrorText';
import { haptics } from '@/lib/haptics';
import { queryKeys } from '@/session/query-cache';

interface Import {
  /** What would be saved. While `isReading`, it is that of the previous options. */
  preview: ImportReport | undefined;
  isReading: boolean;
  /** Unless the file itself was refused, reading it again may work. */
  readAgain: (() => unknown) | undefined;
  failure: string | null;
  save: () => void;
  isSaving: boolean;
  saved: ImportReport | undefined;
}

export function useImport(
  kind: ImportKind,
  picked: DocumentPickerAsset,
  options: ImportOptions,
): Import {
  const { t } = useTranslation('transfer');
  const api = useApi();
  const errorText = useErrorText();
  const queries = useQueryClient();
  const file = picked.file ?? { uri: picked.uri, name: picked.name, type: 'text/csv' };

  const reading = useQuery({
    queryKey: ['import', kind, picked.uri, options],
    queryFn: ({ signal }) => {
      if ((picked.size ?? 0) > LIMITS.maxImportBytes) throw new ApiError('too_large');
      return api.transfer.previewImport({ kind, file, options }, { signal });
    },
    placeholderData: keepPreviousData,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });

  const saving = useMutation({
    mutationFn: () =>
      api.transfer.runImport({
        kind,
        file,
        options: { ...options, skip_bad_rows: Boolean(reading.data?.bad.count) },
      }),
    onSuccess: () => haptics.success(),
    // Also after a failure, which may be a lost reply to an import that went through.
    onSettled: () =>
      void queries.invalidateQueries({
        queryKey: queryKeys.everyRecord(kind === 'clients' ? 'client' : 'service'),
      }),
  });

  const error = reading.error ?? saving.error;
  const refusal = hasCode(error, 'too_large')
    ? { cause: 'too_large' as const, row: undefined }
    : hasCode(error, 'import_unreadable') && readImportRefusal(error.fields);

  function explain(): string {
    if (!refusal) return errorText(error);
    const cause = t(`import.refusals.${refusal.cause}`);
    return refusal.row ? t('import.atRow', { row: refusal.row, cause }) : cause;
  }

  return {
    preview: reading.data,
    isReading: reading.isFetching,
    readAgain: refusal ? undefined : reading.refetch,
    failure: error && explain(),
    save: () => saving.mutate(),
    isSaving: saving.isPending,
    saved: saving.data,
  };
}

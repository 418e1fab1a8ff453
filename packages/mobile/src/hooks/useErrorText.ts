import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/api-error';

/** Turns any failure into a sentence that says what happened and what to do. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback((error) => t(error instanceof ApiError ? error.code : 'unexpected'), [t]);
}

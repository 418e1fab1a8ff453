import { LIMITS } from '@saybill/shared';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { hasCode } from '@/api/api-error';
import { useLanguage } from '@/i18n';
import { useApi } from './useApi';

interface CodeOnItsWay {
  /** False when the server sent none, because the last one is under a minute old. */
  isNew: boolean;
  /** When another may be asked for, in epoch milliseconds. */
  resendAt: number;
}

export function useRequestCode(): UseMutationResult<CodeOnItsWay, Error, string> {
  const api = useApi();
  const language = useLanguage();
  const after = (seconds: number = LIMITS.codeResendSeconds): number => Date.now() + seconds * 1000;

  return useMutation({
    mutationFn: async (email) => {
      try {
        await api.auth.requestCode({ email, language });
        return { isNew: true, resendAt: after() };
      } catch (error) {
        if (!hasCode(error, 'code_cooldown')) throw error;
        return { isNew: false, resendAt: after(error.retryAfterSeconds) };
      }
    },
  });
}

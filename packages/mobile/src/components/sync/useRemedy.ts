import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { confirm, toast } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useErrorText } from '@/hooks/useErrorText';
import type { Change } from '@/offline/outbox/entries';
import type { RecordKind } from '@/offline/record-kinds';
import { applyRemedy, type Remedy } from '@/offline/remedies';

const FORMS: Record<RecordKind, (id: string) => Href> = {
  client: (id) => `/clients/${id}/edit`,
  service: (id) => `/services/${id}`,
  document: (id) => `/documents/edit?id=${id}`,
};

/** Carries out the user's choice for a refused change, asking first if it throws work away. */
export function useRemedy(change: Change): UseMutationResult<void, Error, Remedy> {
  const { t } = useTranslation('sync');
  const { records } = useAccount();
  const errorText = useErrorText();

  return useMutation({
    mutationFn: async (remedy) => {
      if (remedy === 'fix') return router.push(FORMS[change.kind](change.record.id));

      if (remedy === 'discard' || remedy === 'overwrite' || remedy === 'delete_anyway') {
        const isSure = await confirm({
          title: t(`confirm.${remedy}.title`),
          message: t(`confirm.${remedy}.message`),
          confirmLabel: t(`remedies.${remedy}`),
          destructive: true,
        });
        if (!isSure) return;
      }

      const id = await applyRemedy(records, change, remedy);
      if (remedy === 'keep_as_new') {
        toast.success(t('keptAsNew'));
        router.replace(`/documents/${id}`);
      }
    },
    onError: (error) => toast.error(errorText(error)),
  });
}

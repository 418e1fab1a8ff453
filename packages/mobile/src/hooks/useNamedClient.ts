import { clientInputSchema } from '@saybill/shared';
import { useTranslation } from 'react-i18next';
import { chooseClient } from '@/draft/edit-draft';
import { ask } from '@/stores/dialog.store';
import type { DraftStore, Purpose } from '@/stores/draft.store';
import { toast } from '@/stores/toast.store';
import { useSaveClient } from './useClients';
import { useErrorText } from './useErrorText';

/**
 * A document holds only a saved client, so one that the description named would be lost on saving.
 * This offers to add them first, and resolves to whether to go on.
 */
export function useNamedClient(): (store: DraftStore, purpose: Purpose) => Promise<boolean> {
  const { t } = useTranslation('editor', { keyPrefix: 'client.offer' });
  const errorText = useErrorText();
  const { mutateAsync } = useSaveClient();

  return async (store, purpose) => {
    const { draft, edit } = store.getState();
    const named = clientInputSchema.safeParse(draft.client.said).data;
    if (draft.client.id || !named) return true;

    const answer = await ask({
      title: t('title', { name: named.name }),
      message: [named.email, t(`why.${purpose}`)].filter(Boolean).join('\n'),
      answers: [
        { value: 'add', label: t('add') },
        { value: 'skip', label: t(`skip.${purpose}`), variant: 'secondary' },
      ],
    });
    if (answer !== 'add') return answer === 'skip';
    try {
      const { id } = await mutateAsync(named);
      edit((latest) => chooseClient(latest, id));
      return true;
    } catch (error) {
      toast.error(errorText(error));
      return false;
    }
  };
}

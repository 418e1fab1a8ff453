import type { Client } from '@saybill/shared';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { hasCode } from '@/api/api-error';
import type { Removal } from '@/components/form/FormScreen';
import { confirm, toast } from '@/components/ui';
import { useDeleteClient, useSaveClient } from '@/hooks/useClients';
import { useDocuments } from '@/hooks/useDocuments';

/** Deletes a client, or offers to archive one that documents refer to. */
export function useClientRemoval(client: Client | undefined): Removal | undefined {
  const { t } = useTranslation(['clients', 'common']);
  const deleteClient = useDeleteClient();
  const saveClient = useSaveClient();
  const hasDocuments = useDocuments({ client_id: client?.id }).items.length > 0;
  if (!client || (client.archived && hasDocuments)) return undefined;
  const { name } = client;

  const offerArchiving = async (): Promise<boolean> => {
    const agreed = await confirm({
      title: t('archive.title', { name }),
      message: t('archive.message'),
      confirmLabel: t('archive.action'),
    });
    if (!agreed) return false;
    await saveClient.mutateAsync({ ...client, archived: true });
    toast.success(t('archive.done'));
    return true;
  };

  const button = { label: t('removal.action'), onRemoved: () => router.dismissTo('/clients') };
  if (hasDocuments) return { ...button, run: offerArchiving };
  return {
    ...button,
    question: { title: t('removal.title', { name }), message: t('removal.message') },
    run: async () => {
      try {
        await deleteClient.mutateAsync(client);
      } catch (error) {
        // The server may know of documents that this device doesn't.
        if (hasCode(error, 'client_in_use') && !client.archived) return offerArchiving();
        throw error;
      }
      toast.success(t('removal.done'));
      return true;
    },
  };
}

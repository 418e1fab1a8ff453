import type { Client } from '@saybill/shared';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentList } from '@/components/documents/DocumentList';
import { MissingRecordScreen } from '@/components/records/MissingRecordScreen';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Column, EmptyState, Fab, Notice, Screen, Section, toast } from '@/components/ui';
import { useClient, useSaveClient } from '@/hooks/useClients';
import { useErrorText } from '@/hooks/useErrorText';
import { ClientSummary } from './ClientSummary';

function ArchivedNotice({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation('clients', { keyPrefix: 'archive' });
  const errorText = useErrorText();
  const saveClient = useSaveClient();
  const restore = (): Promise<void> =>
    saveClient.mutateAsync({ ...client, archived: false }).then(
      () => toast.success(t('restored')),
      (error: unknown) => toast.error(errorText(error)),
    );
  return (
    <Notice
      icon="archive"
      message={t('notice')}
      actions={[{ label: t('restore'), onPress: restore }]}
    />
  );
}

export function ClientScreen(): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useClient(id);
  const client = result.data;
  if (!client) return <MissingRecordScreen title={t('client')} result={result} />;

  return (
    <Screen
      title={t('client')}
      scroll={false}
      headerActions={[
        {
          icon: 'create-outline',
          label: t('edit'),
          onPress: () => router.navigate(`/clients/${id}/edit`),
        },
      ]}
      fab={
        !client.archived && (
          <Fab
            label={t('newDocument')}
            onPress={() => router.navigate(`/documents/new?client_id=${id}`)}
          />
        )
      }
    >
      <DocumentList
        filter={{ client_id: id }}
        header={
          <Column gap="lg">
            <SyncNotice id={id} />
            {client.archived && <ArchivedNotice client={client} />}
            <ClientSummary client={client} />
            <Section title={t('common:tabs.index')} />
          </Column>
        }
        empty={
          <EmptyState
            icon="document-text-outline"
            title={t('noDocuments.title')}
            message={t('noDocuments.message')}
          />
        }
      />
    </Screen>
  );
}

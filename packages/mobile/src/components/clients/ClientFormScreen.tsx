import { clientInputSchema, type Buyer, type Client } from '@saybill/shared';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSegments, FormText, useZodForm } from '@/components/form';
import { FormScreen } from '@/components/form/FormScreen';
import { useClientKindOptions } from '@/components/form/useOptions';
import { MissingRecordScreen } from '@/components/records/MissingRecordScreen';
import { useFirstLoaded } from '@/components/records/useFirstLoaded';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Card } from '@/components/ui';
import { useClient, useSaveClient } from '@/hooks/useClients';
import { ClientLegalFields } from './ClientLegalFields';
import { useClientRemoval } from './useClientRemoval';

const BLANK: Buyer = {
  kind: 'private',
  name: '',
  email: '',
  phone: '',
  address: '',
  tax_id: '',
  registration_number: '',
  country: null,
  language: null,
};

function ClientForm({
  client,
  showsLegal = false,
}: {
  client?: Client;
  showsLegal?: boolean;
}): ReactElement {
  const { t } = useTranslation('clients');
  const kinds = useClientKindOptions();
  const saveClient = useSaveClient();
  const removal = useClientRemoval(client);
  const form = useZodForm(clientInputSchema, client ?? BLANK);
  const { control } = form;

  return (
    <FormScreen
      title={t(client ? 'edit' : 'newClient')}
      form={form}
      save={saveClient.mutateAsync}
      savedMessage={t('saved')}
      removal={removal}
    >
      {client && <SyncNotice id={client.id} />}
      <Card>
        <FormSegments control={control} name="kind" label={t('fields.kind')} options={kinds} />
        <FormText
          control={control}
          name="name"
          kind="name"
          label={t('fields.name')}
          autoFocus={!client}
        />
        <FormText
          control={control}
          name="email"
          kind="email"
          optional
          label={t('fields.email')}
          hint={t('fields.emailHint')}
        />
        <FormText control={control} name="phone" kind="phone" optional label={t('fields.phone')} />
        <FormText
          control={control}
          name="address"
          kind="name"
          multiline
          optional
          label={t('fields.address')}
        />
      </Card>
      <Card>
        <ClientLegalFields initiallyOpen={showsLegal} />
      </Card>
    </FormScreen>
  );
}

export function ClientFormScreen(): ReactElement {
  const { t } = useTranslation('clients');
  const { id, legal } = useLocalSearchParams<{ id?: string; legal?: string }>();
  const result = useClient(id);
  const client = useFirstLoaded(result.data);
  if (id && !client) return <MissingRecordScreen title={t('edit')} result={result} />;
  return <ClientForm key={client?.id} client={client} showsLegal={legal === '1'} />;
}

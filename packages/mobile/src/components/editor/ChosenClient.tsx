import { emailField, type Client } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Card,
  Chip,
  Column,
  Icon,
  Notice,
  Row,
  Text,
  toast,
  Touchable,
} from '@/components/ui';
import { withoutFlagsOn } from '@/draft/edit-draft';
import { useClient, useSaveClient } from '@/hooks/useClients';
import { useDraft } from '@/hooks/useDraft';
import { useErrorText } from '@/hooks/useErrorText';
import { inherits } from '@/stores/draft.store';

/** Send writes to the client's saved address, so one that was only said would be dropped unseen. */
function SaidAddress({ client, email }: { client: Client; email: string }): ReactElement {
  const { t } = useTranslation('editor');
  const errorText = useErrorText();
  const edit = useDraft((state) => state.edit);
  const { mutateAsync } = useSaveClient();

  async function adopt(): Promise<void> {
    try {
      await mutateAsync({ ...client, email });
      edit((draft) => ({ ...draft, flags: withoutFlagsOn(draft.flags, ['client_email']) }));
    } catch (error) {
      toast.error(errorText(error));
    }
  }

  return (
    <Notice
      tone="accent"
      icon="mail"
      message={t('client.saidEmail', { email })}
      actions={[{ label: t('client.adoptEmail'), onPress: adopt }]}
    />
  );
}

export function ChosenClient({ onChange }: { onChange: () => void }): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const errorText = useErrorText();
  const { id, suggested, said } = useDraft((state) => state.draft.client);
  const storedName = useDraft(({ stored }) =>
    stored?.client_id === id ? stored.client_name : null,
  );
  const isFixed = useDraft((state) => inherits(state, 'client_id'));
  const { data: client, error } = useClient(id);
  const name = client?.name ?? storedName ?? (error ? t('client.title') : t('common:loading'));
  const saidEmail = emailField.safeParse(said?.email).data;

  const summary = (
    <Row>
      <Avatar name={name} />
      <Column gap="none" fill>
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {error ? errorText(error) : client && (client.email ?? t('client.noEmail'))}
        </Text>
      </Column>
      <Icon
        name={isFixed ? 'lock-closed-outline' : 'swap-horizontal'}
        color={isFixed ? 'placeholder' : 'accent'}
      />
    </Row>
  );

  return (
    <Card testID="client">
      {isFixed ? (
        summary
      ) : (
        <Touchable label={t('client.change', { name })} onPress={onChange}>
          {summary}
        </Touchable>
      )}
      {suggested && said && (
        <Row>
          <Chip tone="accent" icon="sparkles" label={t('client.suggested', { said: said.name })} />
        </Row>
      )}
      {client && saidEmail && saidEmail !== client.email && (
        <SaidAddress client={client} email={saidEmail} />
      )}
    </Card>
  );
}

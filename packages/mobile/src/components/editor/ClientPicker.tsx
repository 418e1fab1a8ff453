import { similarlyNamed, type Client } from '@saybill/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, EmptyState, Icon, ListRow } from '@/components/ui';
import type { DraftClient } from '@/draft/draft';
import { useAllClients, useClients } from '@/hooks/useClients';
import { PickerSheet } from './PickerSheet';

interface ClientPickerProps {
  current: DraftClient;
  onPick: (client: Client) => void;
  /** Given what was being searched for. */
  onCreate: (name: string) => void;
  onClose: () => void;
}

/** The saved clients, starting with those whose name resembles what was said. */
export function ClientPicker({
  current,
  onPick,
  onCreate,
  onClose,
}: ClientPickerProps): ReactElement {
  const { t } = useTranslation('editor');
  const [q, setQ] = useState('');
  const list = useClients({ q });
  const everyone = useAllClients();
  const said = current.said?.name;
  const alike = useMemo(() => (said ? similarlyNamed(said, everyone) : []), [said, everyone]);
  const isAlike = (client: Client): boolean => alike.some(({ id }) => id === client.id);
  const items = q.trim()
    ? list.items
    : [...alike, ...list.items.filter((client) => !isAlike(client))];

  function renderRow(client: Client): ReactElement {
    const mark = client.id === current.id ? 'checkmark-circle' : isAlike(client) && 'sparkles';
    return (
      <ListRow
        flush
        title={client.name}
        subtitle={client.email ?? client.address}
        leading={<Avatar name={client.name} />}
        trailing={mark && <Icon name={mark} color="accent" />}
        onPress={() => onPick(client)}
      />
    );
  }

  return (
    <PickerSheet
      title={t('client.choose')}
      search={{ label: t('client.search'), value: q, onChangeText: setQ }}
      list={{ ...list, items }}
      renderRow={renderRow}
      empty={
        <EmptyState icon="people-outline" title={t('client.none')} message={t('client.noneHint')} />
      }
      footer={
        <Button
          variant="secondary"
          icon="person-add"
          label={t('client.create')}
          onPress={() => onCreate(q.trim())}
        />
      }
      onClose={onClose}
    />
  );
}

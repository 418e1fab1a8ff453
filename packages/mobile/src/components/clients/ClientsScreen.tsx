import type { Client } from '@saybill/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoMatch } from '@/components/records/NoMatch';
import { RecordCard } from '@/components/records/RecordCard';
import { RecordListView } from '@/components/records/RecordListView';
import {
  Avatar,
  Button,
  Column,
  EmptyState,
  Fab,
  FilterChip,
  Row,
  Screen,
  SearchField,
} from '@/components/ui';
import { useClients } from '@/hooks/useClients';

function ClientRow({ client: { id, name, email, phone } }: { client: Client }): ReactElement {
  const { t } = useTranslation('clients');
  return (
    <RecordCard
      id={id}
      title={name}
      subtitle={email ?? phone ?? t('noContact')}
      leading={<Avatar name={name} />}
      onPress={() => router.navigate(`/clients/${id}`)}
    />
  );
}

const renderClient = ({ item }: { item: Client }): ReactElement => <ClientRow client={item} />;

export function ClientsScreen(): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const [search, setSearch] = useState('');
  const [archived, setArchived] = useState(false);
  const clients = useClients({ q: search, archived });
  const unsearched = useClients({ q: '', archived });
  const canSearch = search !== '' || unsearched.isLoading || unsearched.items.length > 0;

  function empty(): ReactElement {
    if (search.trim()) return <NoMatch search={search} />;
    if (archived)
      return (
        <EmptyState
          icon="archive-outline"
          tone="neutral"
          title={t('noneArchived.title')}
          message={t('noneArchived.message')}
        />
      );
    return (
      <EmptyState icon="people-outline" title={t('empty.title')} message={t('empty.message')}>
        <Button
          compact
          variant="secondary"
          label={t('import')}
          onPress={() => router.navigate('/account/import?kind=clients')}
        />
      </EmptyState>
    );
  }

  return (
    <Screen
      tab
      scroll={false}
      title={t('common:tabs.clients')}
      fab={!archived && <Fab label={t('add')} onPress={() => router.navigate('/clients/new')} />}
    >
      <RecordListView
        list={clients}
        renderItem={renderClient}
        filterKey={`${archived} ${search}`}
        loadingLabel={t('loading')}
        empty={empty()}
        header={
          <Column gap="sm">
            {canSearch && (
              <SearchField label={t('search')} value={search} onChangeText={setSearch} />
            )}
            <Row gap="sm">
              <FilterChip
                label={t('active')}
                selected={!archived}
                onPress={() => setArchived(false)}
              />
              <FilterChip
                label={t('archived')}
                selected={archived}
                onPress={() => setArchived(true)}
              />
            </Row>
          </Column>
        }
      />
    </Screen>
  );
}

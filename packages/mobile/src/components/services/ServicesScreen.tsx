import type { Service } from '@saybill/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoMatch } from '@/components/records/NoMatch';
import { RecordCard } from '@/components/records/RecordCard';
import { RecordListView } from '@/components/records/RecordListView';
import { Button, EmptyState, Fab, Screen, SearchField } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';

function ServiceRow({
  service: { id, name, unit, unit_price_cents, vat_bp },
}: {
  service: Service;
}): ReactElement {
  const { t } = useTranslation(['services', 'common']);
  const format = useFormat();
  const { currency } = useProfile();
  const per =
    unit === 'flat' ? t('common:units.flat') : t('per', { unit: t(`common:unitSingular.${unit}`) });
  return (
    <RecordCard
      id={id}
      title={name}
      subtitle={vat_bp === null ? per : `${per} · ${t('vat', { rate: format.percent(vat_bp) })}`}
      amount={format.money(unit_price_cents, currency)}
      onPress={() => router.navigate(`/services/${id}`)}
    />
  );
}

const renderService = ({ item }: { item: Service }): ReactElement => <ServiceRow service={item} />;

export function ServicesScreen(): ReactElement {
  const { t } = useTranslation(['services', 'common']);
  const [search, setSearch] = useState('');
  const services = useServices({ q: search });
  const unsearched = useServices({ q: '' });
  const canSearch = search !== '' || unsearched.isLoading || unsearched.items.length > 0;

  return (
    <Screen
      tab
      scroll={false}
      title={t('common:tabs.services')}
      fab={<Fab label={t('add')} onPress={() => router.navigate('/services/new')} />}
    >
      <RecordListView
        list={services}
        renderItem={renderService}
        filterKey={search}
        loadingLabel={t('loading')}
        header={
          canSearch ? (
            <SearchField label={t('search')} value={search} onChangeText={setSearch} />
          ) : undefined
        }
        empty={
          search.trim() ? (
            <NoMatch search={search} />
          ) : (
            <EmptyState
              icon="pricetags-outline"
              title={t('empty.title')}
              message={t('empty.message')}
            >
              <Button
                compact
                variant="secondary"
                label={t('import')}
                onPress={() => router.navigate('/account/import?kind=services')}
              />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}

import { formatNumber, type Series } from '@saybill/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Chip,
  Column,
  EmptyState,
  ErrorState,
  LoadingState,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import { useOnline } from '@/hooks/useOnline';
import { useSeries } from '@/hooks/useSeries';
import { SeriesSheet } from './SeriesSheet';

function SeriesCard({ series, onChange }: { series: Series; onChange: () => void }): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'numbering' });
  const name = t(`next.${series.type}`);
  return (
    <Card>
      <Row wrap justify="space-between">
        <Column gap="none">
          <Text variant="label" color="secondary">
            {name}
          </Text>
          <Text variant="section" tabular>
            {formatNumber(series.type, series.year, series.next_number)}
          </Text>
        </Column>
        {series.in_use ? (
          <Chip icon="lock-closed" label={t('inUse')} />
        ) : (
          <Button
            compact
            variant="secondary"
            label={t('change')}
            accessibilityLabel={`${t('change')}, ${name}`}
            onPress={onChange}
          />
        )}
      </Row>
    </Card>
  );
}

export function NumberingScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const errorText = useErrorText();
  const isOnline = useOnline();
  const { data, error, refetch } = useSeries();
  const [edited, setEdited] = useState<Series | null>(null);

  function withoutSeries(): ReactElement {
    if (!isOnline)
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('common:needsConnection')}
        />
      );
    return error ? <ErrorState message={errorText(error)} onRetry={refetch} /> : <LoadingState />;
  }

  return (
    <Screen title={t('numbering.title')}>
      <Text color="secondary">{t('numbering.intro')}</Text>
      {data?.map((series) => (
        <SeriesCard key={series.type} series={series} onChange={() => setEdited(series)} />
      )) ?? withoutSeries()}
      {edited && <SeriesSheet series={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
}

import type { Overview } from '@saybill/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { Shortcuts } from '@/components/documents/Shortcuts';
import {
  EmptyState,
  ErrorState,
  FilterChip,
  LoadingState,
  Notice,
  Row,
  Screen,
  Section,
} from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import { useOnline } from '@/hooks/useOnline';
import { useOverview } from '@/hooks/useOverview';
import { OwedCard } from './OwedCard';
import { QuoteCounters } from './QuoteCounters';
import { ReceivedCard } from './ReceivedCard';

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation('overview');
  const errorText = useErrorText();
  const isOnline = useOnline();
  const { data, error, refetch } = useOverview();
  const [isPulled, setPulled] = useState(false);

  function refresh(): void {
    setPulled(true);
    void refetch().finally(() => setPulled(false));
  }

  function content(): ReactElement {
    if (data) return <Figures overview={data} />;
    if (!isOnline)
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('offline.title')}
          message={t('offline.message')}
        />
      );
    if (error) return <ErrorState message={errorText(error)} onRetry={refetch} />;
    return <LoadingState label={t('loading')} />;
  }

  return (
    <Screen
      tab
      title={t('title')}
      refreshControl={<RefreshControl refreshing={isPulled && isOnline} onRefresh={refresh} />}
    >
      {data && (error || !isOnline) ? <Notice message={t('stale')} /> : null}
      {content()}
    </Screen>
  );
}

/** One currency at a time: they are never added together. */
function Figures({ overview: { currencies } }: { overview: Overview }): ReactElement | null {
  const { t } = useTranslation('overview');
  const [chosen, setChosen] = useState<string>();
  const figures = currencies.find(({ currency }) => currency === chosen) ?? currencies[0];
  if (!figures) return null;

  return (
    <>
      {currencies.length > 1 && (
        <Row wrap gap="sm" role="group" aria-label={t('currency')}>
          {currencies.map(({ currency }) => (
            <FilterChip
              key={currency}
              label={currency}
              selected={currency === figures.currency}
              onPress={() => setChosen(currency)}
            />
          ))}
        </Row>
      )}
      <OwedCard figures={figures} />
      <Shortcuts
        shortcuts={[
          {
            label: t('shortcuts.quote'),
            icon: 'document-text',
            tone: 'accent',
            onPress: () => router.push('/documents/new?type=quote'),
          },
          {
            label: t('shortcuts.invoice'),
            icon: 'receipt',
            tone: 'success',
            onPress: () => router.push('/documents/new?type=invoice'),
          },
          {
            label: t('shortcuts.export'),
            icon: 'download',
            tone: 'neutral',
            onPress: () => router.push('/account/export'),
          },
        ]}
      />
      <Section title={t('quotes')}>
        <QuoteCounters figures={figures} />
      </Section>
      <Section title={t('received')}>
        <ReceivedCard figures={figures} />
      </Section>
    </>
  );
}

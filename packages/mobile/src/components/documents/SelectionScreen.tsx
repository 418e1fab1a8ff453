import { countedCents, documentQuerySchema } from '@saybill/shared';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, EmptyState, Row, Screen } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { DocumentList } from './DocumentList';
import { DocumentRow } from './DocumentRow';

const selectionSchema = documentQuerySchema.omit({ cursor: true, limit: true, full: true });

/** The documents behind one of the overview's figures, each with its share of that figure. */
export function SelectionScreen(): ReactElement {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const { data: filter } = selectionSchema.safeParse(useLocalSearchParams());
  if (!filter) return <Redirect href="/" />;
  const { type, status, currency, from, to } = filter;

  return (
    <Screen title={status ? t(`filters.statuses.${status}`) : t('title')} scroll={false}>
      <DocumentList
        filter={filter}
        renderItem={({ item }) => (
          <DocumentRow document={item} cents={countedCents(item, filter)} />
        )}
        header={
          <Row wrap gap="sm">
            <Chip label={t(`filters.types.${type ?? 'all'}`)} />
            {currency ? <Chip label={currency} /> : null}
            {from && to ? (
              <Chip icon="calendar-outline" label={`${format.day(from)} – ${format.day(to)}`} />
            ) : null}
          </Row>
        }
        empty={
          <EmptyState
            icon="file-tray-outline"
            title={t('emptySelection.title')}
            message={t('emptySelection.message')}
            action={{ label: t('emptySelection.action'), onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}

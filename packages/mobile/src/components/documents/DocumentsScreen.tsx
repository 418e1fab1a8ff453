import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnfinishedWork } from '@/components/editor/UnfinishedWork';
import { Button, Column, EmptyState, Fab, Screen, type Action } from '@/components/ui';
import { useDocuments, type DocumentListFilter } from '@/hooks/useDocuments';
import { DocumentFilters } from './DocumentFilters';
import { DocumentList } from './DocumentList';

const EVERYTHING: DocumentListFilter = {};

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation('documents');
  const [filter, setFilter] = useState(EVERYTHING);
  const { items, isLoading, error, needsConnection } = useDocuments(EVERYTHING);
  const startNew: Action = {
    label: t('new'),
    icon: 'add',
    onPress: () => router.push('/documents/new'),
  };

  if (items.length === 0 && !isLoading && !error && !needsConnection) {
    return (
      <Screen tab title={t('title')}>
        <UnfinishedWork />
        <EmptyState
          icon="document-text-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={startNew}
        />
      </Screen>
    );
  }

  return (
    <Screen tab title={t('title')} scroll={false} fab={<Fab {...startNew} />}>
      <DocumentList
        filter={filter}
        header={
          <Column gap="lg">
            <UnfinishedWork />
            <DocumentFilters filter={filter} onChange={setFilter} />
          </Column>
        }
        empty={
          <EmptyState
            icon="search-outline"
            title={t('noMatch.title')}
            message={t('noMatch.message')}
          >
            <Button
              compact
              variant="secondary"
              label={t('filters.clear')}
              onPress={() => setFilter(EVERYTHING)}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

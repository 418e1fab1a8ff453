import type { DocumentSummary } from '@saybill/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MoreOnline } from '@/components/sync/MoreOnline';
import { ErrorState, LoadingState } from '@/components/ui';
import { useDocuments, type DocumentListFilter } from '@/hooks/useDocuments';
import { useErrorText } from '@/hooks/useErrorText';
import { size, space } from '@/theme';
import { DocumentRow } from './DocumentRow';

interface DocumentListProps {
  filter: DocumentListFilter;
  /** Scrolls with the rows. */
  header?: ReactElement;
  empty: ReactElement;
}

// FlashList would otherwise keep the old first row in place, and hide a new document above it.
const UNANCHORED = { disabled: true };

const renderRow = ({ item }: { item: DocumentSummary }): ReactElement => (
  <DocumentRow document={item} />
);
const rowKey = ({ id }: DocumentSummary): string => id;

export function DocumentList({ filter, header, empty }: DocumentListProps): ReactElement {
  const { t } = useTranslation('documents');
  const errorText = useErrorText();
  const documents = useDocuments(filter);
  const list = useRef<FlashListRef<DocumentSummary>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter.q, filter.type, filter.status]);

  function withoutRows(): ReactElement {
    if (documents.isLoading) return <LoadingState label={t('loading')} />;
    if (documents.error)
      return <ErrorState message={errorText(documents.error)} onRetry={documents.refresh} />;
    return empty;
  }

  return (
    <FlashList
      ref={list}
      testID="document-list"
      data={documents.items}
      renderItem={renderRow}
      keyExtractor={rowKey}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={withoutRows()}
      ListFooterComponent={
        <>
          {documents.isLoadingMore && <LoadingState />}
          {documents.needsConnection && <MoreOnline older />}
        </>
      }
      onEndReached={documents.loadMore}
      onEndReachedThreshold={1}
      onRefresh={documents.refresh}
      refreshing={documents.isRefreshing}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg, paddingBottom: size.fabClearance },
  header: { paddingBottom: space.lg },
});

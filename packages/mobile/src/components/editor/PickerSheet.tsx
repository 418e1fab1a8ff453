import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, ErrorState, LoadingState, SearchField, Sheet } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import type { RecordList } from '@/hooks/useRecordList';
import { space } from '@/theme';

interface PickerSheetProps<Row> {
  title: string;
  search: { label: string; value: string; onChangeText: (text: string) => void };
  list: RecordList<Row>;
  renderRow: (row: Row) => ReactElement;
  /** Shown when nothing has been saved yet. */
  empty: ReactElement;
  footer?: ReactNode;
  onClose: () => void;
}

export function PickerSheet<Row extends { id: string }>({
  search,
  list,
  renderRow,
  empty,
  ...sheet
}: PickerSheetProps<Row>): ReactElement {
  const { t } = useTranslation('editor');
  const errorText = useErrorText();

  function whyEmpty(): ReactElement {
    if (list.isLoading) return <LoadingState />;
    if (list.error) return <ErrorState message={errorText(list.error)} onRetry={list.refresh} />;
    if (search.value.trim() === '') return empty;
    return <EmptyState icon="search" title={t('noMatch')} message={t('noMatchHint')} />;
  }

  return (
    <Sheet {...sheet} visible scroll={false}>
      <View style={styles.search}>
        <SearchField {...search} />
      </View>
      <FlashList
        data={list.items}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => renderRow(item)}
        ListEmptyComponent={whyEmpty()}
        onEndReached={list.loadMore}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RecordListView } from '@/components/records/RecordListView';
import { EmptyState, SearchField, Sheet } from '@/components/ui';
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
  const { t } = useTranslation(['editor', 'common']);
  const noMatch = <EmptyState icon="search" title={t('noMatch')} message={t('noMatchHint')} />;
  return (
    <Sheet {...sheet} visible scroll={false}>
      <View style={styles.search}>
        <SearchField {...search} />
      </View>
      <RecordListView
        list={list}
        renderItem={({ item }) => renderRow(item)}
        filterKey={search.value}
        empty={search.value.trim() === '' ? empty : noMatch}
        loadingLabel={t('common:loading')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg } });

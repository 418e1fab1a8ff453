import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { MoreOnline } from '@/components/sync/MoreOnline';
import { ErrorState, LoadingState } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import type { RecordList } from '@/hooks/useRecordList';
import { size, space } from '@/theme';

interface RecordListViewProps<Row> {
  list: RecordList<Row>;
  renderItem: ListRenderItem<Row>;
  /** The list returns to its top when this changes, as it does with a search or a filter. */
  filterKey: string;
  /** Scrolls with the rows. */
  header?: ReactElement;
  empty: ReactElement;
  loadingLabel: string;
  /** Whether the rows that the offline copy lacks are the older ones. */
  newestFirst?: boolean;
  testID?: string;
}

// FlashList would otherwise keep the old first row in place, and hide a new one above it.
const UNANCHORED = { disabled: true };
// The keyboard hides the tabs. A browser would also drop it when a new search scrolls the list.
const KEYBOARD_DISMISSAL = Platform.OS === 'web' ? 'none' : 'on-drag';
const rowKey = ({ id }: { id: string }): string => id;

/** A paged list with pull to refresh, and its loading, error, empty and offline states. */
export function RecordListView<Row extends { id: string }>({
  list,
  filterKey,
  header,
  empty,
  loadingLabel,
  newestFirst,
  ...props
}: RecordListViewProps<Row>): ReactElement {
  const errorText = useErrorText();
  // Under another screen, a browser gives the rows no height, so the end is always in sight.
  const isFocused = useIsFocused();
  const view = useRef<FlashListRef<Row>>(null);

  useEffect(() => {
    view.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function withoutRows(): ReactElement {
    if (list.isLoading) return <LoadingState label={loadingLabel} />;
    if (list.error) return <ErrorState message={errorText(list.error)} onRetry={list.refresh} />;
    return empty;
  }

  return (
    <FlashList
      {...props}
      ref={view}
      data={list.items}
      keyExtractor={rowKey}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={withoutRows()}
      ListFooterComponent={
        <>
          {list.isLoadingMore && <LoadingState />}
          {list.needsConnection && <MoreOnline older={newestFirst} />}
        </>
      }
      onEndReached={isFocused ? list.loadMore : undefined}
      onEndReachedThreshold={1}
      onRefresh={list.refresh}
      refreshing={list.isRefreshing}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISSAL}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg, paddingBottom: size.fabClearance },
  header: { paddingBottom: space.lg },
});

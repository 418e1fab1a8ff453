import type { DocumentSummary } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordListView } from '@/components/records/RecordListView';
import { useDocuments, type DocumentListFilter } from '@/hooks/useDocuments';
import { DocumentRow } from './DocumentRow';

interface DocumentListProps {
  filter: DocumentListFilter;
  /** Scrolls with the rows. */
  header?: ReactElement;
  empty: ReactElement;
  renderItem?: typeof renderRow;
}

const renderRow = ({ item }: { item: DocumentSummary }): ReactElement => (
  <DocumentRow document={item} />
);

export function DocumentList({
  filter,
  renderItem = renderRow,
  ...props
}: DocumentListProps): ReactElement {
  const { t } = useTranslation('documents');
  const documents = useDocuments(filter);
  return (
    <RecordListView
      {...props}
      newestFirst
      testID="document-list"
      list={documents}
      renderItem={renderItem}
      filterKey={JSON.stringify(filter)}
      loadingLabel={t('loading')}
    />
  );
}

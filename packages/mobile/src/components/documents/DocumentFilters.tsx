import { DOCUMENT_TYPES, type DocumentFilter, type DocumentType } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceField, Column, Row, SearchField } from '@/components/ui';
import type { DocumentListFilter } from '@/hooks/useDocuments';

const ALL = 'all';

/** Only what a document of that type can be, so that no pair of choices is a dead end. */
const STATUSES: Record<DocumentType | typeof ALL, DocumentFilter[]> = {
  all: ['draft', 'sent', 'accepted', 'declined', 'expired', 'owed', 'overdue', 'paid'],
  quote: ['draft', 'sent', 'expiring', 'expired', 'accepted', 'to_invoice', 'declined'],
  invoice: ['draft', 'sent', 'owed', 'overdue', 'paid'],
  credit_note: ['draft', 'sent'],
};

interface DocumentFiltersProps {
  filter: DocumentListFilter;
  onChange: (filter: DocumentListFilter) => void;
}

export function DocumentFilters({ filter, onChange }: DocumentFiltersProps): ReactElement {
  const { t } = useTranslation('documents');
  const type = filter.type ?? ALL;

  return (
    <Column gap="sm">
      <SearchField
        label={t('search')}
        value={filter.q ?? ''}
        onChangeText={(q) => onChange({ ...filter, q })}
      />
      <Row gap="sm">
        <ChoiceField
          hideLabel
          label={t('filters.type')}
          value={type}
          options={([ALL, ...DOCUMENT_TYPES] as const).map((value) => ({
            value,
            label: t(`filters.types.${value}`),
          }))}
          onChange={(chosen) =>
            onChange({
              ...filter,
              type: chosen === ALL ? undefined : chosen,
              status: STATUSES[chosen].find((status) => status === filter.status),
            })
          }
          style={styles.half}
        />
        <ChoiceField
          hideLabel
          label={t('filters.status')}
          value={filter.status ?? ALL}
          options={([ALL, ...STATUSES[type]] as const).map((value) => ({
            value,
            label: t(`filters.statuses.${value}`),
          }))}
          onChange={(chosen) =>
            onChange({ ...filter, status: chosen === ALL ? undefined : chosen })
          }
          style={styles.half}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });

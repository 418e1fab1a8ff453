import { isOwed, type DocumentSummary } from '@saybill/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SyncBadge, useSyncLabel } from '@/components/sync/SyncBadge';
import { Card, Chip, Column, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { openDocument } from './links';
import { useStatusLook } from './StatusChip';
import { useDocumentName } from './useDocumentName';

export const DocumentRow = memo(function DocumentRow({
  document,
}: {
  document: DocumentSummary;
}): ReactElement {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const { kind, client } = useDocumentName(document);
  const status = useStatusLook(document);
  const syncLabel = useSyncLabel(document.id);
  const total = format.money(document.total_cents, document.currency);
  const day = format.day(document.issue_date);
  const balance =
    isOwed(document) && document.balance_cents < document.total_cents
      ? t('balance', { amount: format.money(document.balance_cents, document.currency) })
      : null;

  return (
    <Card
      testID="document-row"
      stripe={status.needsAttention ? status.tone : undefined}
      label={[kind, document.number, client, status.label, total, balance, day, syncLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openDocument(document.id)}
      style={[styles.card, status.needsAttention && styles.striped]}
    >
      <Column gap="none">
        <Row align="flex-start">
          <Text
            variant="strong"
            color={document.client_name ? 'text' : 'secondary'}
            numberOfLines={2}
            style={styles.fill}
          >
            {client}
          </Text>
          <Text variant="strong" tabular>
            {total}
          </Text>
        </Row>
        <Row wrap gap="none" justify="space-between" style={styles.spread}>
          <Text variant="caption" color="secondary">
            {[kind, document.number].filter(Boolean).join(' · ')}
          </Text>
          {balance ? (
            <Text variant="caption" color="secondary" tabular>
              {balance}
            </Text>
          ) : null}
        </Row>
      </Column>
      <Row wrap gap="xs" justify="space-between">
        <Chip label={status.label} tone={status.tone} />
        <Text variant="caption" color="secondary">
          {day}
        </Text>
      </Row>
      <SyncBadge id={document.id} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md, marginBottom: space.md },
  striped: { paddingLeft: space.md },
  fill: { flex: 1 },
  spread: { columnGap: space.md },
});

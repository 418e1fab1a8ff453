import { isOwed, type DocumentSummary } from '@saybill/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SyncBadge, useSyncLabel } from '@/components/sync/SyncBadge';
import { Card, Chip, Column, Row, Text, WithAmount } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { openDocument } from './links';
import { useStatusLook } from './StatusChip';
import { useDocumentName } from './useDocumentName';

interface DocumentRowProps {
  document: DocumentSummary;
  /** The part of the total that this list is about. */
  cents?: number;
}

export const DocumentRow = memo(function DocumentRow({
  document,
  cents = document.total_cents,
}: DocumentRowProps): ReactElement {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const { kind, client } = useDocumentName(document);
  const status = useStatusLook(document);
  const syncLabel = useSyncLabel(document.id);
  const money = (part: number): string => format.money(part, document.currency);
  const amount = money(cents);
  const day = format.day(document.issue_date);

  function remarkOnAmount(): string | null {
    const { total_cents, balance_cents } = document;
    if (cents !== total_cents) return t('outOf', { amount: money(total_cents) });
    const isPartPaid = isOwed(document) && balance_cents < total_cents;
    return isPartPaid ? t('balance', { amount: money(balance_cents) }) : null;
  }
  const remark = remarkOnAmount();

  return (
    <Card
      testID="document-row"
      stripe={status.needsAttention ? status.tone : undefined}
      label={[kind, document.number, client, status.label, amount, remark, day, syncLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openDocument(document.id)}
      style={[styles.card, status.needsAttention && styles.striped]}
    >
      <Column gap="none">
        <WithAmount amount={amount}>
          <Text
            variant="strong"
            color={document.client_name ? 'text' : 'secondary'}
            numberOfLines={2}
          >
            {client}
          </Text>
        </WithAmount>
        <Row wrap gap="none" style={styles.spread}>
          <Text variant="caption" color="secondary">
            {[kind, document.number].filter(Boolean).join(' · ')}
          </Text>
          {remark ? (
            <Text variant="caption" color="secondary" tabular style={styles.remark}>
              {remark}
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
  remark: { marginLeft: 'auto' },
  spread: { columnGap: space.md },
});

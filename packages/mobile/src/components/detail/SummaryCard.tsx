import { daysBetween, isOwed, type BillingDocument } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BigAmount } from '@/components/documents/BigAmount';
import { StatusChip } from '@/components/documents/StatusChip';
import { useDocumentName } from '@/components/documents/useDocumentName';
import { Card, Column, ProgressBar, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

export function SummaryCard({ document }: { document: BillingDocument }): ReactElement {
  const { t } = useTranslation(['documents', 'payments']);
  const format = useFormat();
  const { kind, client } = useDocumentName(document);
  const { total_cents, balance_cents, currency } = document;

  return (
    <Card testID="summary">
      <Row wrap gap="sm" justify="space-between">
        <Text variant="label" color="secondary">
          {kind}
        </Text>
        <StatusChip document={document} />
      </Row>
      <Column gap="xs">
        <Text variant="heading" color={document.client_name ? 'text' : 'secondary'}>
          {client}
        </Text>
        <BigAmount cents={total_cents} currency={currency} />
        <Countdown document={document} />
      </Column>
      {isOwed(document) && balance_cents < total_cents && (
        <Column gap="sm">
          <ProgressBar label={t('payments:progress')} share={1 - balance_cents / total_cents} />
          <Text variant="label">
            {t('balance', { amount: format.money(balance_cents, currency) })}
          </Text>
        </Column>
      )}
    </Card>
  );
}

/** How long the client has left to pay or to answer, while that still matters. */
function Countdown({ document }: { document: BillingDocument }): ReactElement | null {
  const { t } = useTranslation('detail');
  const today = useToday();
  const awaited = isOwed(document) ? 'payment' : 'answer';
  const deadline = awaited === 'payment' ? document.due_date : document.valid_until;
  if (deadline === null || !['sent', 'expired'].includes(document.status)) return null;

  const daysLeft = daysBetween(today, deadline);
  const count = Math.abs(daysLeft);
  return (
    <Text variant="label" color={daysLeft < 0 && awaited === 'payment' ? 'danger' : 'secondary'}>
      {t(`countdown.${awaited}.${daysLeft < 0 ? 'past' : 'left'}`, { count })}
    </Text>
  );
}

import type { BillingDocument } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '@/components/documents/AmountRow';
import { Card, Column, Divider, Section } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { PaymentRow } from './PaymentRow';

/** How the total comes down to the balance. Nothing, until something has been paid or credited. */
export function PaymentsSection({ invoice }: { invoice: BillingDocument }): ReactElement | null {
  const { t } = useTranslation('payments');
  const format = useFormat();
  const { payments, total_cents, paid_cents, credited_cents, balance_cents } = invoice;
  if (payments.length === 0 && credited_cents === 0) return null;
  const money = (cents: number): string => format.money(cents, invoice.currency);

  return (
    <Section title={t('title')}>
      <Card>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} invoice={invoice} payment={payment} />
        ))}
        {payments.length > 0 && <Divider />}
        <Column gap="sm">
          <AmountRow label={t('invoiced')} amount={money(total_cents)} />
          {credited_cents > 0 && (
            <AmountRow label={t('credited')} amount={money(-credited_cents)} />
          )}
          <AmountRow label={t('received')} amount={money(-paid_cents)} />
          <AmountRow
            closing
            testID="balance"
            label={t(balance_cents < 0 ? 'refund' : 'balance')}
            amount={money(Math.abs(balance_cents))}
          />
        </Column>
      </Card>
    </Section>
  );
}

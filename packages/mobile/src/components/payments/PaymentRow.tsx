import { isReversible, type BillingDocument, type Payment } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Button, Row, Text, confirm, toast } from '@/components/ui';
import { useDocumentAction } from '@/hooks/useDocuments';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';

interface PaymentRowProps {
  invoice: BillingDocument;
  payment: Payment;
}

export function PaymentRow({ invoice, payment }: PaymentRowProps): ReactElement {
  const { t } = useTranslation('payments');
  const format = useFormat();
  const errorText = useErrorText();
  const isOnline = useOnline();
  const reversal = useDocumentAction((api) => api.payments.reverse(invoice.id, payment.id));

  const amount = format.money(payment.amount_cents, invoice.currency);
  const isReversal = payment.reverses_id !== null;
  const stands = isReversible(payment, invoice.payments);
  const isReversed = !stands && !isReversal;
  const method = payment.method ? t(`methods.${payment.method}`) : t('payment');

  async function reverse(): Promise<void> {
    const isSure = await confirm({
      title: t('confirm.title'),
      message: t('confirm.message', { amount }),
      confirmLabel: t('confirm.action'),
      cancelLabel: t('confirm.keep'),
      destructive: true,
    });
    if (isSure) reversal.mutate(undefined, { onError: (error) => toast.error(errorText(error)) });
  }

  return (
    <Row testID="payment">
      <Column gap="none" fill accessible>
        <Text
          variant="strong"
          color={stands ? 'success' : 'secondary'}
          tabular
          style={isReversed && styles.struck}
        >
          {amount}
        </Text>
        <Text variant="caption" color="secondary">
          {[
            isReversal ? t('reversal') : method,
            format.day(payment.paid_on),
            isReversed && t('reversed'),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Column>
      {stands && (
        <Button
          compact
          variant="ghost"
          label={t('reverse')}
          accessibilityLabel={t('reverseAmount', { amount })}
          disabled={!isOnline || reversal.isPending}
          onPress={reverse}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });

import {
  amountToInput,
  PAYMENT_METHODS,
  paymentInputSchema,
  type BillingDocument,
  type PaymentInput,
} from '@saybill/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormAmount,
  FormChoice,
  FormDate,
  typedAmount,
  useSubmit,
  useZodForm,
} from '@/components/form';
import { Button, Notice, Sheet, toast } from '@/components/ui';
import { useDocumentAction } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useToday } from '@/hooks/useToday';
import { useLanguage } from '@/i18n';
import { newId } from '@/lib/new-id';

const TYPED_FIELDS = ['amount_cents', 'paid_on', 'method'] as const;

interface PaymentSheetProps {
  invoice: BillingDocument;
  onClose: () => void;
}

export function PaymentSheet({ invoice, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation('payments');
  const language = useLanguage();
  const isOnline = useOnline();
  const today = useToday();
  const { currency, balance_cents } = invoice;
  const format = useFormat();
  const balance = format.money(balance_cents, currency);
  // One id for the whole sheet: saving again after a lost reply records no second payment.
  const [id] = useState(newId);
  const record = useDocumentAction<PaymentInput>((api, payment) =>
    api.payments.record(invoice.id, payment),
  );
  const form = useZodForm(
    paymentInputSchema.extend({
      amount_cents: typedAmount(currency, paymentInputSchema.shape.amount_cents),
    }),
    {
      amount_cents: amountToInput(balance_cents, currency, language),
      paid_on: today,
      method: 'transfer',
    },
  );
  const { control, setError, formState } = form;

  async function save(payment: PaymentInput): Promise<void> {
    const { payments } = await record.mutateAsync({ ...payment, id });
    const stored = payments.find((entry) => entry.id === id) ?? payment;
    onClose();
    if (TYPED_FIELDS.every((field) => stored[field] === payment[field])) {
      toast.success(t('form.saved'));
    } else {
      toast.error(t('form.savedEarlier', { amount: format.money(stored.amount_cents, currency) }));
    }
  }

  const { submit, failure } = useSubmit(form, async (payment) => {
    if (payment.amount_cents > balance_cents) {
      setError('amount_cents', {
        type: 'server',
        message: t('form.overpayment', { amount: balance }),
      });
    } else if (payment.paid_on > today) {
      setError('paid_on', { type: 'server', message: t('form.future') });
    } else {
      await save(payment);
    }
  });

  return (
    <Sheet
      visible
      title={t('form.title')}
      hasUnsavedWork={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('form.submit')}
          loading={formState.isSubmitting}
          disabled={!isOnline}
          onPress={submit}
        />
      }
    >
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <FormAmount
        control={control}
        name="amount_cents"
        currency={currency}
        label={t('form.amount')}
        hint={t('form.amountHint', { amount: balance })}
        selectTextOnFocus
      />
      <FormDate control={control} name="paid_on" label={t('form.date')} max={today} />
      <FormChoice
        control={control}
        name="method"
        label={t('form.method')}
        options={PAYMENT_METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
      />
    </Sheet>
  );
}

import {
  centsLeft,
  partCents,
  positiveCentsField,
  type BillingDocument,
  type Portion,
} from '@saybill/shared';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AmountRow } from '@/components/documents/AmountRow';
import { openDocument } from '@/components/documents/links';
import {
  FormAmount,
  FormSegments,
  FormText,
  typedAmount,
  typedPercent,
  useSubmit,
  useZodForm,
} from '@/components/form';
import { Button, Column, Notice, Sheet, Text, toast } from '@/components/ui';
import { useDocumentAction } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { newId } from '@/lib/new-id';

const MODES = { deposit: ['percent', 'amount'], credit: ['all', 'amount', 'percent'] } as const;
const USUAL_DEPOSIT_PERCENT = '30';

/** Only the field of the chosen mode is read. No portion stands for all that is left. */
function portionForm(
  currency: string,
): z.ZodType<{ portion?: Portion }, { mode: string; percent?: string; amount?: string }> {
  return z
    .discriminatedUnion('mode', [
      z.object({ mode: z.literal('all') }),
      z.object({
        mode: z.literal('percent'),
        percent: typedPercent.refine(Boolean, 'must_be_positive'),
      }),
      z.object({ mode: z.literal('amount'), amount: typedAmount(currency, positiveCentsField) }),
    ])
    .transform((typed) => {
      if (typed.mode === 'all') return {};
      return {
        portion:
          typed.mode === 'percent' ? { percent_bp: typed.percent } : { amount_cents: typed.amount },
      };
    });
}

interface PortionSheetProps {
  /** A quote, for a deposit, or an invoice, for a credit note. */
  source: BillingDocument;
  onClose: () => void;
}

export function PortionSheet({ source, onClose }: PortionSheetProps): ReactElement {
  const { t } = useTranslation('detail');
  const format = useFormat();
  const isOnline = useOnline();
  const part = source.type === 'quote' ? 'deposit' : 'credit';
  const schema = portionForm(source.currency);
  const form = useZodForm(schema, {
    mode: MODES[part][0],
    percent: part === 'deposit' ? USUAL_DEPOSIT_PERCENT : '',
    amount: '',
  });
  const { control, setError, formState } = form;
  // One id for the whole sheet: trying again after a lost reply makes no second draft.
  const [id] = useState(newId);
  const creation = useDocumentAction<Portion | undefined>((api, portion) =>
    part === 'deposit' && portion
      ? api.documents.deposit(source.id, { ...portion, id })
      : api.documents.creditNote(source.id, { ...portion, id }),
  );

  const typed = useWatch({ control });
  const { data: asked } = schema.safeParse(typed);
  // If an earlier try went through unseen, its draft must not use up what this one may ask for.
  const whole = { ...source, related: source.related.filter((other) => other.id !== id) };
  const left = centsLeft(whole);
  const money = (cents: number): string => format.money(cents, source.currency);

  const { submit, failure } = useSubmit(form, async ({ portion }) => {
    const cents = partCents(whole, portion);
    if (cents > left) {
      setError(typed.mode === 'percent' ? 'percent' : 'amount', {
        type: 'server',
        message: t('portion.tooLarge', { amount: money(left) }),
      });
      return;
    }
    const draft = await creation.mutateAsync(portion);
    onClose();
    openDocument(draft.id);
    if (creation.isError && draft.total_cents !== cents)
      toast.error(t('portion.madeEarlier', { amount: money(draft.total_cents) }));
  });

  return (
    <Sheet
      visible
      title={t(`portion.${part}.title`)}
      hasUnsavedWork={Boolean(formState.dirtyFields.amount || formState.dirtyFields.percent)}
      onClose={onClose}
      footer={
        <Button
          label={t(`portion.${part}.submit`)}
          loading={formState.isSubmitting}
          disabled={!isOnline || left === 0}
          onPress={submit}
        />
      }
    >
      {left === 0 && <Notice tone="warning" message={t(`portion.${part}.nothingLeft`)} />}
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <FormSegments
        control={control}
        name="mode"
        label={t('portion.mode')}
        options={MODES[part].map((value) => ({ value, label: t(`portion.${value}`) }))}
      />
      {typed.mode === 'percent' && (
        <FormText
          control={control}
          name="percent"
          kind="decimal"
          suffix="%"
          label={t(`portion.${part}.percentLabel`)}
          selectTextOnFocus
        />
      )}
      {typed.mode === 'amount' && (
        <FormAmount
          control={control}
          name="amount"
          currency={source.currency}
          label={t('portion.amountLabel')}
        />
      )}
      <Column gap="sm">
        <AmountRow label={t(`portion.${part}.left`)} amount={money(left)} />
        <AmountRow
          closing
          testID="portion"
          label={t(`portion.${part}.result`)}
          amount={asked ? money(partCents(whole, asked.portion)) : '–'}
        />
        <Text variant="caption" color="secondary">
          {t(`portion.${part}.note`)}
        </Text>
      </Column>
    </Sheet>
  );
}

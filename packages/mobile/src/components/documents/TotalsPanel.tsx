import { sum, type Deduction, type Portion, type Totals, type VatRegime } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Divider } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { AmountRow } from './AmountRow';

interface TotalsPanelProps {
  totals: Totals;
  currency: string;
  discount?: Portion | null;
  deductions?: readonly Deduction[];
  vatRegime?: VatRegime;
}

/** Reads from top to bottom as a sum: lines, less discount and deposits, plus VAT by rate. */
export function TotalsPanel({
  totals,
  currency,
  discount,
  deductions = [],
  vatRegime = 'standard',
}: TotalsPanelProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const format = useFormat();
  const money = (cents: number): string => format.money(cents, currency);
  const chargesVat = vatRegime === 'standard';
  const rates = chargesVat ? totals.vat_breakdown : [];
  const isReduced = totals.discount_cents > 0 || deductions.length > 0;

  return (
    <Column gap="sm" testID="totals">
      {isReduced && <AmountRow label={t('totals.lines')} amount={money(totals.lines_cents)} />}
      {totals.discount_cents > 0 && (
        <AmountRow
          label={
            discount && 'percent_bp' in discount
              ? t('totals.discountAt', { rate: format.percent(discount.percent_bp) })
              : t('totals.discount')
          }
          amount={money(-totals.discount_cents)}
        />
      )}
      {deductions.map((deposit) => (
        <AmountRow
          key={deposit.document_id}
          label={t('totals.deposit')}
          detail={deposit.number}
          amount={money(-sum(deposit.rates.map((rate) => rate.net_cents)))}
        />
      ))}
      {chargesVat && (
        <AmountRow
          testID="total-ht"
          label={t('totals.net')}
          amount={money(totals.subtotal_cents)}
        />
      )}
      {rates.map((rate) => (
        <AmountRow
          key={rate.vat_bp}
          testID="total-vat"
          label={t('totals.vatAt', { rate: format.percent(rate.vat_bp) })}
          detail={
            rates.length > 1 ? t('totals.vatBase', { net: money(rate.net_cents) }) : undefined
          }
          amount={money(rate.vat_cents)}
        />
      ))}
      {chargesVat && rates.length === 0 && (
        <AmountRow testID="total-vat" label={t('totals.vat')} amount={money(totals.vat_cents)} />
      )}
      {(chargesVat || isReduced) && <Divider />}
      <AmountRow
        closing
        testID="total-ttc"
        label={t(chargesVat ? 'totals.gross' : 'totals.total')}
        detail={chargesVat ? undefined : t(`common:vatRegimes.${vatRegime}`)}
        amount={money(totals.total_cents)}
      />
    </Column>
  );
}

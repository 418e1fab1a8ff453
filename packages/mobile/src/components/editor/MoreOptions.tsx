import { CURRENCIES, SUPPLY_KINDS, VAT_REGIMES } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { ChoiceField, Column, DateField, Disclosure, SegmentedControl } from '@/components/ui';
import { chargesVat, type Draft } from '@/draft/draft';
import { useDraft } from '@/hooks/useDraft';
import { useProfile } from '@/hooks/useProfile';
import { inherits, selectReading } from '@/stores/draft.store';
import { Setting, TextSetting, useSetting } from './Setting';

const OPTIONS = [
  'discount',
  'vat_regime',
  'vat_reason',
  'currency',
  'supply_date',
  'supply_kind',
  'work_site',
  'order_number',
] as const;
const CURRENCY_CHOICES = CURRENCIES.map((value) => ({ value, label: value }));

function isInUse(option: (typeof OPTIONS)[number], draft: Draft, usualCurrency: string): boolean {
  if (option === 'vat_regime') return !chargesVat(draft);
  if (option === 'currency') return draft.currency !== usualCurrency;
  return option !== 'vat_reason' && Boolean(draft[option]);
}

function Discount(): ReactElement {
  const { t } = useTranslation('editor');
  const kind = useSetting('discount_kind');
  const currency = useDraft((state) => state.draft.currency);
  return (
    <Column gap="sm">
      <TextSetting
        name="discount"
        kind="decimal"
        optional
        suffix={kind.value === 'percent' ? '%' : currency}
      />
      <SegmentedControl
        {...kind}
        options={[
          { value: 'percent', label: t('options.percentage') },
          { value: 'amount', label: t('options.amount') },
        ]}
      />
    </Column>
  );
}

function OptionFields(): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const regime = useSetting('vat_regime');
  const currency = useSetting('currency');
  const supplyDate = useSetting('supply_date');
  const supplyKind = useSetting('supply_kind');
  const isCurrencyFixed = useDraft((state) => inherits(state, 'currency'));

  return (
    <>
      <Discount />
      <ChoiceField
        {...regime}
        options={VAT_REGIMES.map((value) => ({ value, label: t(`common:vatRegimes.${value}`) }))}
        hint={regime.value === 'standard' ? undefined : t(`options.regimeHints.${regime.value}`)}
      />
      {regime.value === 'other' && <TextSetting name="vat_reason" />}
      {!isCurrencyFixed && (
        <ChoiceField {...currency} options={CURRENCY_CHOICES} hint={t('options.notConverted')} />
      )}
      <Setting name="supply_date">
        <DateField {...supplyDate} optional onClear={() => supplyDate.onChange(null)} />
      </Setting>
      <Setting name="supply_kind">
        <ChoiceField
          label={supplyKind.label}
          optional
          value={supplyKind.value ?? 'unsaid'}
          onChange={(kind) => supplyKind.onChange(kind === 'unsaid' ? null : kind)}
          options={(['unsaid', ...SUPPLY_KINDS] as const).map((value) => ({
            value,
            label: t(`options.supplyKinds.${value}`),
          }))}
        />
      </Setting>
      <TextSetting name="work_site" multiline optional placeholder={t('options.workSiteHint')} />
      <TextSetting name="order_number" kind="identifier" optional />
    </>
  );
}

/** What most documents don't need. Closed, it names the options that this one uses. */
export function MoreOptions(): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { currency } = useProfile();
  const regime = useDraft((state) => state.draft.vat_regime);
  const inUse = useDraft(
    useShallow(({ draft }) => OPTIONS.filter((option) => isInUse(option, draft, currency))),
  );
  const isNeeded = useDraft((state) =>
    OPTIONS.some((option) => option === state.spotlight || option in selectReading(state).errors),
  );
  const names = inUse.map((option) =>
    option === 'vat_regime' ? t(`common:vatRegimes.${regime}`) : t(`fields.${option}`),
  );

  return (
    <Disclosure
      title={t('options.title')}
      summary={
        names.length > 0 ? t('options.inUse', { names: names.join(' · ') }) : t('options.summary')
      }
      forceOpen={isNeeded}
    >
      <OptionFields />
    </Disclosure>
  );
}

import { CURRENCIES, isSetUp } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormText } from '@/components/form';
import { useProfile } from '@/hooks/useProfile';
import type { TypedDefaults } from './profile-forms';

const USUAL_FIRST = [...new Set(['EUR', 'GBP', 'USD', 'CHF', 'CAD', ...CURRENCIES])];
const CURRENCY_OPTIONS = USUAL_FIRST.map((code) => ({ value: code, label: code }));

export function DefaultsFields(): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'defaults' });
  const profile = useProfile();
  const { control } = useFormContext<TypedDefaults>();
  const changesCurrency =
    useWatch({ control, name: 'currency' }) !== profile.currency && isSetUp(profile);

  return (
    <>
      <FormChoice
        control={control}
        name="currency"
        label={t('currency')}
        options={CURRENCY_OPTIONS}
        warning={changesCurrency ? t('currencyWarning') : undefined}
      />
      <FormText
        control={control}
        name="default_validity_days"
        kind="integer"
        label={t('validity')}
        suffix={t('days')}
      />
      <FormText
        control={control}
        name="payment_terms"
        multiline
        optional
        label={t('terms')}
        placeholder={t('termsExample')}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import type { TypedBusiness, TypedDefaults } from './profile-forms';

const HOME_CURRENCIES: Record<string, string> = {
  AU: 'AUD',
  CA: 'CAD',
  CH: 'CHF',
  GB: 'GBP',
  NZ: 'NZD',
  US: 'USD',
};

/** An account starts in euros, and that field is far enough down the form to be missed. */
export function HomeCurrencyOffer(): ReactElement | null {
  const { t } = useTranslation('profile');
  const { control, setValue } = useFormContext<TypedBusiness & TypedDefaults>();
  const [country, chosen] = useWatch({ control, name: ['country', 'currency'] });
  const currency = HOME_CURRENCIES[country ?? ''];
  if (!currency || chosen !== 'EUR') return null;

  return (
    <Notice
      tone="accent"
      icon="cash-outline"
      message={t('setup.inEuros')}
      actions={[
        { label: t('setup.billIn', { currency }), onPress: () => setValue('currency', currency) },
      ]}
    />
  );
}

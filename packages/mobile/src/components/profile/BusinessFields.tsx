import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormText } from '@/components/form';
import { useCountryOptions } from '@/components/form/useCountryOptions';
import type { TypedBusiness } from './profile-forms';

export function BusinessFields(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { control } = useFormContext<TypedBusiness>();
  const countries = useCountryOptions(t('common:choose'));
  return (
    <>
      <FormText
        control={control}
        name="business_name"
        kind="name"
        label={t('business.name')}
        autoComplete="organization"
      />
      <FormText
        control={control}
        name="address"
        kind="name"
        multiline
        label={t('business.address')}
        autoComplete="street-address"
      />
      <FormChoice
        control={control}
        name="country"
        label={t('business.country')}
        options={countries}
      />
      <FormText
        control={control}
        name="email"
        kind="email"
        label={t('business.email')}
        hint={t('business.emailHint')}
        autoComplete="email"
      />
    </>
  );
}

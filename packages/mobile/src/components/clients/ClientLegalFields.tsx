import {
  registrationNumberLooksWrong,
  vatNumberLooksWrong,
  type ClientInput,
} from '@saybill/shared';
import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormText } from '@/components/form';
import { useCountryOptions } from '@/components/form/useCountryOptions';
import { useLanguageOptions } from '@/components/form/useOptions';
import { Disclosure } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';

export function ClientLegalFields({ initiallyOpen }: { initiallyOpen: boolean }): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const profile = useProfile();
  const { control } = useFormContext<ClientInput>();
  const { errors } = useFormState({ control });
  const country = useWatch({ control, name: 'country' }) ?? profile.country;
  const countries = useCountryOptions(t('fields.likeMine'));
  const languages = useLanguageOptions();

  return (
    <Disclosure
      title={t('legal.title')}
      summary={t('legal.summary')}
      initiallyOpen={initiallyOpen}
      forceOpen={Boolean(errors.tax_id ?? errors.registration_number)}
    >
      <FormChoice
        control={control}
        name="country"
        label={t('fields.country')}
        options={countries}
      />
      <FormText
        control={control}
        name="tax_id"
        kind="identifier"
        optional
        label={t('common:taxId.label')}
        doubt={(typed) => vatNumberLooksWrong(typed, country) && t('common:taxId.doubt')}
      />
      <FormText
        control={control}
        name="registration_number"
        kind="identifier"
        optional
        label={t('common:registration.label')}
        hint={t('common:registration.hint')}
        doubt={(typed) =>
          registrationNumberLooksWrong(typed, country) && t('common:registration.doubt')
        }
      />
      <FormChoice
        control={control}
        name="language"
        label={t('fields.language')}
        hint={t('fields.languageHint')}
        options={[{ value: '', label: t('fields.likeMine') }, ...languages]}
      />
    </Disclosure>
  );
}

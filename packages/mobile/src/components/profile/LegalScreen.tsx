import { registrationNumberLooksWrong } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText, useZodForm } from '@/components/form';
import { Card } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import { legalSchema } from './profile-forms';
import { ProfileFormScreen } from './ProfileFormScreen';

export function LegalScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const profile = useProfile();
  const form = useZodForm(legalSchema, profile);
  const { control } = form;

  return (
    <ProfileFormScreen part="legal" form={form}>
      <Card>
        <FormText
          control={control}
          name="legal_name"
          kind="name"
          label={t('legal.name')}
          hint={t('legal.nameHint')}
        />
        <FormText
          control={control}
          name="legal_form"
          label={t('legal.form')}
          hint={t(profile.country === 'FR' ? 'legal.formHintFrance' : 'legal.formHint')}
        />
        <FormText
          control={control}
          name="registration_number"
          kind="identifier"
          label={t('common:registration.label')}
          hint={t('common:registration.hint')}
          doubt={(typed) =>
            registrationNumberLooksWrong(typed, profile.country) && t('common:registration.doubt')
          }
        />
      </Card>
      <Card>
        <FormText
          control={control}
          name="insurance"
          multiline
          label={t('legal.insurance')}
          hint={t('legal.insuranceHint')}
        />
        <FormText
          control={control}
          name="legal_text"
          multiline
          label={t('legal.text')}
          hint={t('legal.textHint')}
        />
      </Card>
    </ProfileFormScreen>
  );
}

import { LANGUAGES } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChoice, useZodForm } from '@/components/form';
import { Card } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import { DefaultsFields } from './DefaultsFields';
import { defaultsSchema, typedDefaults } from './profile-forms';
import { ProfileFormScreen } from './ProfileFormScreen';

export function DefaultsScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const form = useZodForm(defaultsSchema, typedDefaults(useProfile()));
  return (
    <ProfileFormScreen part="defaults" form={form}>
      <Card>
        <DefaultsFields />
        <FormChoice
          control={form.control}
          name="language"
          label={t('defaults.language')}
          hint={t('defaults.languageHint')}
          options={LANGUAGES.map((value) => ({ value, label: t(`common:languages.${value}`) }))}
        />
      </Card>
    </ProfileFormScreen>
  );
}

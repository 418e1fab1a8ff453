import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChoice, useZodForm } from '@/components/form';
import { useLanguageOptions } from '@/components/form/useOptions';
import { Card } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import { DefaultsFields } from './DefaultsFields';
import { defaultsSchema, typedDefaults } from './profile-forms';
import { ProfileFormScreen } from './ProfileFormScreen';

export function DefaultsScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const languages = useLanguageOptions();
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
          options={languages}
        />
      </Card>
    </ProfileFormScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText, useZodForm } from '@/components/form';
import { Card, Section } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import { useLanguage } from '@/i18n';
import { BusinessFields } from './BusinessFields';
import { businessSchema, typedBusiness } from './profile-forms';
import { ProfileFormScreen } from './ProfileFormScreen';
import { VatFields } from './VatFields';

export function BusinessScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const form = useZodForm(businessSchema, typedBusiness(useProfile(), useLanguage()));
  return (
    <ProfileFormScreen part="business" form={form}>
      <Card>
        <BusinessFields />
        <FormText
          control={form.control}
          name="phone"
          kind="phone"
          optional
          label={t('business.phone')}
          autoComplete="tel"
        />
      </Card>
      <Section title={t('vat.title')}>
        <Card>
          <VatFields />
        </Card>
      </Section>
    </ProfileFormScreen>
  );
}

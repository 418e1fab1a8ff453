import { isCountry } from '@saybill/shared/countries';
import { getLocales } from 'expo-localization';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '@/components/account/useSignOut';
import { useSubmit, useZodForm } from '@/components/form';
import { Button, Card, Notice, Row, Screen, Section, Text } from '@/components/ui';
import { useProfile, useSaveProfile } from '@/hooks/useProfile';
import { useLanguage } from '@/i18n';
import { BusinessFields } from './BusinessFields';
import { DefaultsFields } from './DefaultsFields';
import { HomeCurrencyOffer } from './HomeCurrencyOffer';
import { setupSchema, suggestedVatRate, typedBusiness, typedDefaults } from './profile-forms';
import { VatFields } from './VatFields';

export function SetupScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'account']);
  const language = useLanguage();
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const signOut = useSignOut();

  const form = useZodForm(setupSchema, {
    ...typedBusiness(profile, language),
    ...typedDefaults({ ...profile, language }),
    country:
      getLocales()
        .map((locale) => locale.regionCode)
        .find(isCountry) ?? null,
  });
  const { submit, failure } = useSubmit(form, saveProfile.mutateAsync);
  const { isSubmitting, errors } = form.formState;
  // A picker can't take the focus as a text field does, so its error may be scrolled out of sight.
  const problem = failure ?? (errors.country && t('setup.chooseCountry'));

  // The rate follows the country until the user types one.
  const { getFieldState, resetField } = form;
  const country = useWatch({ control: form.control, name: 'country' });
  useEffect(() => {
    if (getFieldState('default_vat_bp').isDirty) return;
    resetField('default_vat_bp', { defaultValue: suggestedVatRate(country, language) });
  }, [country, language, getFieldState, resetField]);

  return (
    <Screen
      title={t('setup.title')}
      back={false}
      footer={
        <>
          {problem ? <Notice tone="danger" message={problem} /> : null}
          <Button label={t('setup.finish')} onPress={submit} loading={isSubmitting} />
        </>
      }
    >
      <FormProvider {...form}>
        <Text color="secondary">{t('setup.intro')}</Text>
        <Card>
          <BusinessFields />
        </Card>
        <HomeCurrencyOffer />
        <Section title={t('vat.title')}>
          <Card>
            <VatFields />
          </Card>
        </Section>
        <Section title={t('defaults.title')}>
          <Card>
            <DefaultsFields />
          </Card>
        </Section>
      </FormProvider>
      <Row justify="center" wrap>
        <Button compact variant="ghost" label={t('account:signOut.action')} onPress={signOut} />
        <Button
          compact
          variant="dangerGhost"
          label={t('account:deletion.title')}
          onPress={() => router.navigate('/setup/delete')}
        />
      </Row>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText, useZodForm } from '@/components/form';
import { Card, Notice } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import { bankSchema } from './profile-forms';
import { ProfileFormScreen } from './ProfileFormScreen';

export function BankScreen(): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'bank' });
  const { iban, bic, account_holder, legal_name, business_name } = useProfile();
  const form = useZodForm(bankSchema, {
    iban: iban?.match(/.{1,4}/g)?.join(' ') ?? null,
    bic,
    account_holder,
  });
  const { control } = form;

  return (
    <ProfileFormScreen part="bank" form={form}>
      <Card>
        <FormText control={control} name="iban" kind="identifier" label={t('iban')} />
        <FormText control={control} name="bic" kind="identifier" optional label={t('bic')} />
        <FormText
          control={control}
          name="account_holder"
          kind="name"
          optional
          label={t('holder')}
          hint={t('holderHint')}
          placeholder={legal_name ?? business_name}
        />
      </Card>
      <Notice tone="accent" icon="qr-code-outline" message={t('qrCode')} />
    </ProfileFormScreen>
  );
}

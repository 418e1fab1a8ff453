import { codeRequestSchema } from '@saybill/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText, useSubmit, useZodForm } from '@/components/form';
import { Button, Notice, Text } from '@/components/ui';
import { useRequestCode } from '@/hooks/useRequestCode';
import { useSession } from '@/hooks/useSession';
import { AuthFrame } from './AuthFrame';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const session = useSession();
  const requestCode = useRequestCode();
  const form = useZodForm(codeRequestSchema, { email: session.email ?? '' });
  const { submit, failure } = useSubmit(form, async ({ email }) => {
    const { resendAt } = await requestCode.mutateAsync(email);
    router.push({ pathname: '/verify', params: { email, resend_at: resendAt } });
  });

  return (
    <AuthFrame branded title={t('common:appName')} subtitle={t('tagline')}>
      {session.expired && <Notice tone="warning" message={t('expired')} />}
      <FormText
        control={form.control}
        name="email"
        kind="email"
        label={t('email')}
        placeholder={t('emailExample')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <Button label={t('sendCode')} onPress={submit} loading={form.formState.isSubmitting} />
      <Text variant="caption" color="secondary" align="center">
        {t('noPassword')}
      </Text>
    </AuthFrame>
  );
}

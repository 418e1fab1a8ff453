import { verifyRequestSchema } from '@saybill/shared';
import { useMutation } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, TextField } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import { useSession } from '@/hooks/useSession';
import { haptics } from '@/lib/haptics';
import { space, textStyles } from '@/theme';
import { AuthFrame } from './AuthFrame';
import { ResendCode } from './ResendCode';

const CODE_LENGTH = 6;
const isComplete = (code: string): boolean =>
  verifyRequestSchema.shape.code.safeParse(code).success;

/** A pasted code may be spaced, or come with the rest of the mail and its other figures. */
function digitsIn(text: string): string {
  const code = /\b\d{3}\s?\d{3}\b/.exec(text)?.[0] ?? text;
  return code.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function VerifyScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const errorText = useErrorText();
  const { email = '', resend_at } = useLocalSearchParams<{ email?: string; resend_at?: string }>();
  const { signIn } = useSession();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const verification = useMutation({
    mutationFn: (digits: string) => signIn({ email, code: digits }),
    onSuccess: haptics.success,
    onError: (failure) => {
      haptics.error();
      setError(errorText(failure));
    },
  });

  function verify(digits: string): void {
    if (!isComplete(digits)) setError('invalid_code');
    else if (!verification.isPending) verification.mutate(digits);
  }

  function type(text: string): void {
    // A refused code stays in view, and the next one takes its place without any deleting.
    const isRefused = error !== undefined && isComplete(code);
    const digits = digitsIn(isRefused && text !== code ? text.replace(code, '') : text);
    if (digits === code) return;
    setCode(digits);
    setError(undefined);
    if (isComplete(digits)) verify(digits);
  }

  if (!email) return <Redirect href="/sign-in" />;

  return (
    <AuthFrame title={t('checkMail')} subtitle={t('codeSentTo', { email })}>
      <TextField
        label={t('code')}
        value={code}
        onChangeText={type}
        onSubmitEditing={() => verify(code)}
        error={error}
        autoFocus
        kind="integer"
        // A browser selects a moment after focusing, which would catch a quick first digit.
        selectTextOnFocus={code !== ''}
        autoComplete="one-time-code"
        placeholder={'•'.repeat(CODE_LENGTH)}
        maxFontSizeMultiplier={1.4}
        inputStyle={styles.code}
      />
      <Button label={t('verify')} onPress={() => verify(code)} loading={verification.isPending} />
      <Column gap="none">
        <ResendCode email={email} firstAllowedAt={Number(resend_at) || 0} onSent={() => type('')} />
        <Button
          compact
          variant="ghost"
          label={t('otherAddress')}
          onPress={() => router.dismissTo('/sign-in')}
        />
      </Column>
    </AuthFrame>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: textStyles.title.fontFamily,
    fontSize: textStyles.title.fontSize,
    fontVariant: ['tabular-nums'],
    letterSpacing: space.md,
    textAlign: 'center',
  },
});

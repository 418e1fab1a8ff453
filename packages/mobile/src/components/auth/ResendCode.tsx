import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Notice, Text, toast } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import { useRequestCode } from '@/hooks/useRequestCode';
import { useSecondsUntil } from '@/hooks/useSecondsUntil';
import { space } from '@/theme';

interface ResendCodeProps {
  email: string;
  firstAllowedAt: number;
  onSent: () => void;
}

export function ResendCode({ email, firstAllowedAt, onSent }: ResendCodeProps): ReactElement {
  const { t } = useTranslation('auth');
  const errorText = useErrorText();
  const request = useRequestCode();
  const seconds = useSecondsUntil(request.data?.resendAt ?? firstAllowedAt);

  function resend(): void {
    request.mutate(email, {
      onSuccess: ({ isNew }) => {
        if (!isNew) return;
        toast.success(t('resent'));
        onSent();
      },
    });
  }

  if (seconds > 0) {
    return (
      <Text
        variant="label"
        color="secondary"
        align="center"
        tabular
        role="timer"
        style={styles.countdown}
      >
        {t('resendIn', { seconds })}
      </Text>
    );
  }
  return (
    <>
      {request.error && <Notice tone="danger" message={errorText(request.error)} />}
      <Button
        compact
        variant="ghost"
        label={t('resend')}
        loading={request.isPending}
        onPress={resend}
      />
    </>
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: space.md } });

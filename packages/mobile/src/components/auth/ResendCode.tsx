import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, toast } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import { useRequestCode } from '@/hooks/useRequestCode';
import { useSecondsUntil } from '@/hooks/useSecondsUntil';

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

  return (
    <>
      {request.error && <Notice tone="danger" message={errorText(request.error)} />}
      <Button
        compact
        variant="ghost"
        label={seconds > 0 ? t('resendIn', { seconds }) : t('resend')}
        disabled={seconds > 0}
        loading={request.isPending}
        onPress={resend}
      />
    </>
  );
}

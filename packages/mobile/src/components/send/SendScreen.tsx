import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, LoadingState, Screen } from '@/components/ui';
import { useDocument } from '@/hooks/useDocuments';
import { useErrorText } from '@/hooks/useErrorText';
import { useAddressed } from '@/hooks/usePdfs';
import { SendForm } from './SendForm';

export function SendScreen(): ReactElement {
  const { t } = useTranslation('send');
  const errorText = useErrorText();
  const { id, mode } = useLocalSearchParams<{
    id?: string;
    mode?: 'resend' | 'remind' | 'share';
  }>();
  const saved = useDocument(id);
  const parties = useAddressed(saved.data);

  if (!id) return <Redirect href="/" />;
  const subject = parties.data;
  if (!subject) {
    const { error, refetch } = saved.error ? saved : parties;
    return (
      <Screen title={t('actions.send')}>
        {error ? <ErrorState message={errorText(error)} onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }

  const again = mode === 'remind' ? 'remind' : 'resend';
  return (
    <SendForm
      key={id}
      subject={subject}
      action={subject.document.status === 'draft' ? 'send' : again}
      initialChannel={mode === 'share' ? 'share' : 'email'}
    />
  );
}

import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/components/records/MissingRecordScreen';
import { useDocument } from '@/hooks/useDocuments';
import { useAddressed } from '@/hooks/usePdfs';
import type { SendMode } from '@/lib/navigation';
import { SendForm } from './SendForm';

export function SendScreen(): ReactElement {
  const { t } = useTranslation('send');
  const { id, mode } = useLocalSearchParams<{ id?: string; mode?: SendMode }>();
  const saved = useDocument(id);
  const parties = useAddressed(saved.data);

  if (!id) return <Redirect href="/" />;
  const subject = parties.data;
  if (!subject)
    return <MissingRecordScreen title={t('actions.send')} result={saved.error ? saved : parties} />;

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

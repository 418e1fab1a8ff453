import { isSetUp } from '@saybill/shared';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Screen, Text, TextField, toast } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import { useOnline } from '@/hooks/useOnline';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const errorText = useErrorText();
  const isOnline = useOnline();
  const mayHaveInvoices = isSetUp(useProfile());
  const { deleteAccount } = useSession();
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => toast.success(t('done')),
  });
  const [typed, setTyped] = useState('');
  const word = t('word');

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          {deletion.error && <Notice tone="danger" message={errorText(deletion.error)} />}
          <Button
            variant="danger"
            label={t('action')}
            disabled={!isOnline || typed.trim().toUpperCase() !== word}
            loading={deletion.isPending}
            onPress={deletion.mutate}
          />
        </>
      }
    >
      <Notice tone="danger" title={t('heading')} message={t('consequence')} />
      {mayHaveInvoices && (
        <Card>
          <Text variant="heading" role="heading" aria-level={2}>
            {t('keepTitle')}
          </Text>
          <Text color="secondary">{t('keepMessage')}</Text>
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('export')}
            onPress={() => router.navigate('/account/export')}
          />
        </Card>
      )}
      <TextField
        kind="identifier"
        label={t('prompt', { word })}
        value={typed}
        onChangeText={setTyped}
        autoComplete="off"
      />
    </Screen>
  );
}

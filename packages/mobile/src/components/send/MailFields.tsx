import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormText } from '@/components/form';
import { SwitchField } from '@/components/ui';
import type { MailForm } from './useMailForm';

interface MailFieldsProps {
  form: MailForm;
  isNumbered: boolean;
  /** Given when the client has no address on file. */
  newAddress?: { isKept: boolean; onKeep: (isKept: boolean) => void };
}

export function MailFields({ form, isNumbered, newAddress }: MailFieldsProps): ReactElement {
  const { t } = useTranslation('send');
  const { control, formState } = form;
  const gainsNumber = !isNumbered && !formState.dirtyFields.subject;
  return (
    <>
      <FormText
        control={control}
        name="recipient"
        kind="email"
        label={t('mail.recipient')}
        hint={newAddress && t('mail.noAddress')}
        autoFocus={form.getValues('recipient') === ''}
      />
      {newAddress && (
        <SwitchField
          label={t('mail.keepAddress')}
          value={newAddress.isKept}
          onChange={newAddress.onKeep}
        />
      )}
      <FormText
        control={control}
        name="subject"
        label={t('mail.subject')}
        hint={gainsNumber ? t('mail.numberToCome') : undefined}
      />
      <FormText
        control={control}
        name="message"
        label={t('mail.message')}
        multiline
        inputStyle={styles.message}
      />
    </>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 280 } });

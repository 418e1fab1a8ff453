import type { ProfileInput } from '@saybill/shared';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { Text } from '@/components/ui';
import { useChangeProfile } from './useChangeProfile';

interface ProfileFormScreenProps<Typed extends FieldValues, Parsed> {
  part: 'business' | 'defaults' | 'legal' | 'bank';
  form: UseFormReturn<Typed, unknown, Parsed>;
  children: ReactNode;
}

export function ProfileFormScreen<Typed extends FieldValues, Parsed extends Partial<ProfileInput>>({
  part,
  form,
  children,
}: ProfileFormScreenProps<Typed, Parsed>): ReactElement {
  const { t } = useTranslation('profile');
  const changeProfile = useChangeProfile();
  return (
    <FormScreen
      title={t(`${part}.title`)}
      form={form}
      save={changeProfile}
      savedMessage={t('saved')}
      needsConnection
    >
      <Text color="secondary">{t(`${part}.intro`)}</Text>
      {children}
    </FormScreen>
  );
}

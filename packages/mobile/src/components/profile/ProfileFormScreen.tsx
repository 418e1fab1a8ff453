import type { ProfileInput } from '@saybill/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { Text } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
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
  const [asOpened] = useState<FieldValues>(useProfile());

  // A field that was left alone here may have been changed on another device.
  function saveEdits(values: Parsed): Promise<unknown> {
    const edits = Object.entries(values).filter(([name, value]) => value !== asOpened[name]);
    return changeProfile(Object.fromEntries(edits));
  }

  return (
    <FormScreen
      title={t(`${part}.title`)}
      form={form}
      save={saveEdits}
      savedMessage={t('saved')}
      needsConnection
    >
      <Text color="secondary">{t(`${part}.intro`)}</Text>
      {children}
    </FormScreen>
  );
}

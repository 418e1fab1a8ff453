import type { FieldErrorCode } from '@saybill/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TextFieldProps } from '@/components/ui';
import { placeOfFlag, type Draft } from '@/draft/draft';
import { editSettings, type SettingsPatch } from '@/draft/edit-draft';
import { useDraft } from '@/hooks/useDraft';
import { selectReading } from '@/stores/draft.store';
import { space } from '@/theme';
import { Anchor } from './Anchor';
import { DraftTextField } from './DraftTextField';
import { FlagNotes } from './FlagNotes';

type SettingName = Exclude<keyof SettingsPatch, 'ai_source_text'>;
type TypedSetting =
  'vat_rate' | 'vat_reason' | 'validity_days' | 'discount' | 'work_site' | 'order_number' | 'notes';

interface BoundSetting<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: FieldErrorCode;
}

/** The props that tie a field to one of the draft's settings. */
export function useSetting<Name extends SettingName>(name: Name): BoundSetting<Draft[Name]> {
  const { t } = useTranslation('editor');
  const edit = useDraft((state) => state.edit);
  const field: SettingName = name;
  return {
    label: t(`fields.${field}`),
    value: useDraft((state) => state.draft[name]),
    onChange: (value) => edit((draft) => editSettings(draft, { [name]: value })),
    error: useDraft((state) => selectReading(state).errors[name]),
  };
}

/** A setting's field, with its flags beneath. */
export function Setting({
  name,
  children,
}: {
  name: SettingName;
  children: ReactNode;
}): ReactElement {
  const flags = useDraft((state) => state.draft.flags).filter((flag) => placeOfFlag(flag) === name);
  return (
    <Anchor name={name} style={styles.setting}>
      {children}
      <FlagNotes flags={flags} />
    </Anchor>
  );
}

export function TextSetting({
  name,
  ...props
}: Partial<TextFieldProps> & { name: TypedSetting }): ReactElement {
  const { onChange, ...field } = useSetting(name);
  return (
    <Setting name={name}>
      <DraftTextField {...field} onChangeText={onChange} {...props} />
    </Setting>
  );
}

const styles = StyleSheet.create({ setting: { gap: space.sm } });

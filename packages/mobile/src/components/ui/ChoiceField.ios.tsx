import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@/theme';
import { Button } from './Button';
import { FieldFrame } from './FieldFrame';
import { FieldOpener } from './FieldOpener';
import type { ChoiceFieldProps } from './picker-props';
import { Sheet } from './Sheet';

/** The iOS picker is a tall wheel that is always open, so it lives in a sheet. */
export function ChoiceField<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  ...field
}: ChoiceFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  return (
    <FieldFrame {...field} focused={isOpen}>
      <FieldOpener
        label={accessibilityLabel ?? field.label}
        shown={options.find((option) => option.value === value)?.label}
        placeholder={t('choose')}
        icon="chevron-down"
        disabled={field.disabled}
        onOpen={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={field.label}
        onClose={close}
        footer={<Button label={t('actions.done')} onPress={close} />}
      >
        <Picker<Value>
          selectedValue={value}
          onValueChange={(chosen) => onChange(chosen)}
          itemStyle={{ color: colors.text }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </Sheet>
    </FieldFrame>
  );
}

import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { radius, space, useTheme } from '@/theme';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import type { ChoiceFieldProps } from './picker-props';

/** Android and browsers open their own list from an inline picker. */
export function ChoiceField<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
  ...field
}: ChoiceFieldProps<Value>): ReactElement {
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const backgroundColor = field.disabled ? colors.neutralTint : colors.card;

  return (
    <FieldFrame {...field} focused={focused}>
      <Picker<Value>
        accessibilityLabel={accessibilityLabel ?? field.label}
        prompt={field.label}
        enabled={!field.disabled}
        selectedValue={value}
        onValueChange={(chosen) => onChange(chosen)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        dropdownIconColor={colors.secondary}
        style={
          Platform.OS === 'web'
            ? [fieldStyles.input, styles.select, { backgroundColor }]
            : { flex: 1, color: colors.text }
        }
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  select: {
    marginRight: space.sm,
    paddingLeft: space.sm,
    paddingRight: 0,
    borderWidth: 0,
    borderRadius: radius.field,
  },
});

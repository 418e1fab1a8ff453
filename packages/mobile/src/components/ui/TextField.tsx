import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { toast } from '@/stores/toast.store';
import { space, useTheme } from '@/theme';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';
import { SingleLineInput } from './SingleLineInput';
import { Text } from './Text';

const KEYBOARDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  identifier: { autoCapitalize: 'characters', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

// Android selects everything again at its next layout, so that a digit would replace those before it.
const WHILE_FOCUSED = Platform.select({ android: { selectTextOnFocus: false } });

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Picks the keypad, capitals and autocorrection. */
  kind?: keyof typeof KEYBOARDS;
  /** A unit after the text, such as "%". */
  suffix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  inputStyle?: TextInputProps['style'];
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  optional,
  badge,
  hint,
  warning,
  error,
  disabled,
  style,
  kind = 'text',
  suffix,
  leading,
  trailing,
  inputStyle,
  onFocus,
  onBlur,
  onChangeText,
  ...input
}: TextFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const Input = input.multiline ? TextInput : SingleLineInput;

  return (
    <FieldFrame
      {...{ label, hideLabel, optional, badge, hint, warning, error, disabled, style, focused }}
    >
      {leading}
      <Input
        aria-label={input.accessibilityLabel ?? label}
        aria-invalid={Boolean(error)}
        readOnly={disabled}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        {...KEYBOARDS[kind]}
        {...input}
        {...(focused && WHILE_FOCUSED)}
        onChangeText={(text) => {
          // Above the keyboard, a toast lies just where the field does.
          toast.dismiss();
          onChangeText?.(text);
        }}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[fieldStyles.input, input.multiline && styles.multiline, inputStyle]}
      />
      {suffix ? (
        <Text color="secondary" style={styles.suffix}>
          {suffix}
        </Text>
      ) : null}
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 88,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: 'top',
  },
  suffix: { paddingRight: space.md },
});

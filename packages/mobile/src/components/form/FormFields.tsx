import { toFieldErrorCode } from '@saybill/shared';
import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {
  ChoiceField,
  DateField,
  SegmentedControl,
  SwitchField,
  TextField,
  type ChoiceFieldProps,
  type DateFieldProps,
  type SegmentedControlProps,
  type SwitchFieldProps,
  type TextFieldProps,
} from '@/components/ui';
import { useDebounced } from '@/hooks/useDebounced';

type Bound<Props, Typed extends FieldValues, Parsed> = Omit<Props, 'value' | 'onChange'> & {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
};

/** An error set with `type: 'server'` may be a sentence. A schema's is a code, or zod's English. */
function shownError(error: FieldError | undefined): string | undefined {
  return error && (error.type === 'server' ? error.message : toFieldErrorCode(error.message));
}

interface FormTextProps extends TextFieldProps {
  /** Gives a warning for the text. It is asked once typing pauses, not for every half-typed value. */
  doubt?: (typed: string) => string | false;
}

const TYPING_PAUSE_MS = 700;

export function FormText<Typed extends FieldValues, Parsed>({
  control,
  name,
  doubt,
  ...props
}: Bound<FormTextProps, Typed, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const text: string = value ?? '';
  const settled = useDebounced(doubt && text, TYPING_PAUSE_MS);
  const warning = (settled && doubt?.(settled) && doubt(text)) || props.warning;
  return (
    <TextField
      {...props}
      ref={ref}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
      warning={warning}
      error={shownError(fieldState.error) ?? props.error}
    />
  );
}

export function FormAmount<Typed extends FieldValues, Parsed>({
  currency,
  ...props
}: Bound<TextFieldProps, Typed, Parsed> & { currency: string }): ReactElement {
  return <FormText kind="decimal" suffix={currency} {...props} />;
}

export function FormDate<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<DateFieldProps, Typed, Parsed>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <DateField
      {...props}
      value={value}
      onChange={onChange}
      onClear={props.optional ? () => onChange(null) : undefined}
      error={shownError(fieldState.error)}
    />
  );
}

/** An option whose value is the empty string stands for null. */
export function FormChoice<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<ChoiceFieldProps<string>, Typed, Parsed>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <ChoiceField<string>
      {...props}
      value={value ?? ''}
      onChange={(chosen) => onChange(chosen || null)}
      error={shownError(fieldState.error)}
    />
  );
}

export function FormSegments<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<SegmentedControlProps<string>, Typed, Parsed>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return <SegmentedControl<string> {...props} value={value} onChange={onChange} />;
}

export function FormSwitch<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<SwitchFieldProps, Typed, Parsed>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchField {...props} value={value} onChange={onChange} />;
}

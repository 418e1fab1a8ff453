import { dayField } from '@saybill/shared';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { space, textStyles, useTheme } from '@/theme';
import { FieldFrame } from './FieldFrame';
import type { DateFieldProps } from './picker-props';

export function DateField({
  value,
  onChange,
  onClear,
  min,
  max,
  ...field
}: DateFieldProps): ReactElement {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  // Typing passes through empty and through years such as 0002, which the form shouldn't see.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function read(typed: string): void {
    const isDay = dayField.safeParse(typed).success;
    setUnfinished(isDay ? null : typed);
    if (isDay) onChange(typed);
    else if (typed === '') onClear?.();
  }

  return (
    <FieldFrame {...field} focused={focused}>
      <input
        type="date"
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        disabled={field.disabled}
        min={min}
        max={max}
        value={unfinished ?? value ?? ''}
        onChange={(event) => read(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          setUnfinished(null);
        }}
        style={{ ...inputStyle, color: colors.text }}
      />
    </FieldFrame>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: 46,
  padding: `0 ${space.md}px`,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: textStyles.body.fontFamily,
  fontSize: textStyles.body.fontSize,
};

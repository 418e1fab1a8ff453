import type { Day } from '@saybill/shared';
import type { FieldProps } from './FieldFrame';
import type { Option } from './SegmentedControl';

export interface ChoiceFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
}

export interface DateFieldProps extends FieldProps {
  value: Day | null;
  onChange: (day: Day) => void;
  /** Given when the date may be left empty. */
  onClear?: () => void;
  min?: Day;
  max?: Day;
}

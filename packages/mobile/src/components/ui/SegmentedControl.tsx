import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { haptics } from '@/lib/haptics';
import { makeStyles, radius, space } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isTextLarge = useWindowDimensions().fontScale > 1;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => {
              haptics.selection();
              onChange(option.value);
            }}
            style={[styles.segment, isTextLarge && styles.fitted, isChosen && styles.chosen]}
          >
            <Text variant="label" color={isChosen ? 'onSolid' : 'neutral'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.button,
    backgroundColor: colors.neutralTint,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    paddingHorizontal: space.xs,
    borderRadius: radius.field,
  },
  // Equal shares would break the longest word.
  fitted: { flexBasis: 'auto' },
  chosen: { backgroundColor: colors.accent },
}));

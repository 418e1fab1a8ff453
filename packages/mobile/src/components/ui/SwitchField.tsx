import type { ReactElement } from 'react';
import { View } from 'react-native';
import { haptics } from '@/lib/haptics';
import { makeStyles, radius } from '@/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SwitchFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, since the platforms' own is smaller than a thumb. */
export function SwitchField({
  label,
  hint,
  value,
  onChange,
  disabled,
}: SwitchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        haptics.selection();
        onChange(!value);
      }}
    >
      <Row>
        <Column gap="none" fill>
          <Text variant="strong">{label}</Text>
          {hint ? (
            <Text variant="caption" color="secondary">
              {hint}
            </Text>
          ) : null}
        </Column>
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { width: 52, padding: 3, borderRadius: radius.pill, backgroundColor: colors.fieldBorder },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: colors.paper },
}));

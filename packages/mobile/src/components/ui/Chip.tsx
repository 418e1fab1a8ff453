import type { ReactElement } from 'react';
import { View } from 'react-native';
import { haptics } from '@/lib/haptics';
import { makeStyles, radius, space, useTheme, type Tone } from '@/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A tinted pill that states something, such as a status. */
export function Chip({ label, tone = 'neutral', icon }: ChipProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="badge" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** A pill that can be switched on, such as a filter. */
export function FilterChip({
  label,
  icon,
  selected,
  onPress,
}: Action & { selected: boolean }): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'onSolid' : 'secondary';
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={selected}
      onPress={() => {
        haptics.selection();
        onPress();
      }}
    >
      <View style={[styles.pill, styles.filter, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="label" color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  filter: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, Row, Text, Touchable, type Action } from '@/components/ui';
import { radius, space, useTheme, type Tone } from '@/theme';

export interface Shortcut extends Required<Action> {
  tone: Tone;
  disabled?: boolean;
  loading?: boolean;
}

const ICON_SIZE = 24;
const NARROWEST_TILE = 84;

/** Tinted tiles, side by side. They wrap when the text is enlarged. */
export function Shortcuts({ shortcuts }: { shortcuts: Shortcut[] }): ReactElement {
  const { colors } = useTheme();
  const flexBasis = NARROWEST_TILE * useWindowDimensions().fontScale;
  return (
    <Row wrap gap="sm" align="stretch">
      {shortcuts.map(({ label, icon, tone, onPress, disabled, loading }) => (
        <Touchable
          key={label}
          label={label}
          singleTap="briefly"
          aria-busy={loading}
          disabled={disabled}
          onPress={() => void onPress()}
          style={[styles.tile, { flexBasis, backgroundColor: colors[`${tone}Tint`] }]}
        >
          {loading ? (
            <ActivityIndicator aria-hidden color={colors[tone]} style={styles.spinner} />
          ) : (
            <Icon name={icon} size={ICON_SIZE} color={tone} />
          )}
          <Text variant="badge" color={tone} align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  spinner: { height: ICON_SIZE },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/theme';
import { Icon, IconDisc, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** A row that can be tapped shows a chevron unless this is given, even as null. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?: () => unknown;
  disabled?: boolean;
  /** No side padding, inside something that has its own. */
  flush?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  children,
  onPress,
  disabled,
  flush,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
}: ListRowProps): ReactElement {
  const style = [styles.row, !flush && styles.inset];
  const content = (
    <>
      {icon ? <IconDisc name={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <Text variant="strong" color={tone === 'danger' ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" color="placeholder" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      label={accessibilityLabel}
      singleTap="briefly"
      onPress={() => void onPress()}
      disabled={disabled}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  inset: { paddingHorizontal: space.lg },
  words: { flex: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { column, radius, space, useTheme, type Tone } from '@/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  actions?: Action[];
  /** A strip from edge to edge, for the top of a screen. */
  banner?: boolean;
  children?: ReactNode;
}

export function Notice({
  tone = 'neutral',
  icon = ICONS[tone],
  title,
  message,
  actions = [],
  banner,
  children,
}: NoticeProps): ReactElement {
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  useAnnouncement(tone === 'danger' ? (message ?? title) : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[{ backgroundColor }, !banner && styles.rounded]}
    >
      <Row gap="sm" align="flex-start" style={banner ? styles.banner : styles.box}>
        <Icon name={icon} color={tone} />
        <Column gap="xs" fill>
          {title ? (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="caption" color={tone}>
              {message}
            </Text>
          ) : null}
          {children}
          {actions.length > 0 && (
            <View style={styles.actions}>
              {actions.map(({ label, onPress }) => (
                <Touchable
                  key={label}
                  label={label}
                  onPress={() => void onPress()}
                  style={styles.action}
                >
                  <Text variant="label" color={tone} style={styles.link}>
                    {label}
                  </Text>
                </Touchable>
              ))}
            </View>
          )}
        </Column>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radius.button },
  box: { padding: space.md },
  banner: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xl,
    marginVertical: -space.sm,
  },
  action: { maxWidth: '100%' },
  link: { textDecorationLine: 'underline' },
});

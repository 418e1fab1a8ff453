import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, useTheme, type Tone } from '@/theme';
import { Button, type Action } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.centre}>
      <IconDisc name={icon} tone={tone} size={80} />
      <Column gap="xs" style={styles.words}>
        <Text variant="section" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => unknown;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('somethingWrong')}
      message={message}
      action={onRetry && { label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

export function LoadingState({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="status" style={styles.centre}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text color="secondary" align="center">
        {label ?? t('loading')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
  words: { width: '100%', maxWidth: 360 },
  action: { paddingHorizontal: space.xl },
});

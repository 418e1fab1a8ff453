import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Icon, Text } from '@/components/ui';
import { space } from '@/theme';

/** Ends a list that the offline copy holds only part of. Documents are cut off by age. */
export function MoreOnline({ older }: { older?: boolean }): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <Column gap="xs" align="center" style={styles.note}>
      <Icon name="cloud-offline-outline" color="secondary" />
      <Text variant="caption" color="secondary" align="center">
        {t(older ? 'moreOnline' : 'restOnline')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ note: { padding: space.lg } });

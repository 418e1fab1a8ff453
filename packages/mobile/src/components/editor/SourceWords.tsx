import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text } from '@/components/ui';

/** What the user said, that the AI made a line from. */
export function SourceWords({ words, lines }: { words: string; lines?: number }): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <Row gap="xs" align="flex-start">
      <View style={styles.mark}>
        <Icon name="sparkles" size={14} color="accent" />
      </View>
      <Text variant="caption" color="accent" numberOfLines={lines} style={styles.words}>
        {t('quoted', { words })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ mark: { paddingTop: 2 }, words: { flex: 1 } });

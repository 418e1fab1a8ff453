import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SyncBadge, useSyncLabel } from '@/components/sync/SyncBadge';
import { Card, Column, Row, Text, WithAmount } from '@/components/ui';
import { space } from '@/theme';

interface RecordCardProps {
  id: string;
  title: string;
  subtitle: string;
  amount?: string;
  leading?: ReactNode;
  onPress: () => void;
}

/** The row of a client or a service. */
export function RecordCard({
  id,
  title,
  subtitle,
  amount,
  leading,
  onPress,
}: RecordCardProps): ReactElement {
  const syncLabel = useSyncLabel(id);
  return (
    <Card
      label={[title, amount, subtitle, syncLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <Row>
        {leading}
        <Column gap="none" fill>
          <WithAmount amount={amount}>
            <Text variant="strong" numberOfLines={3}>
              {title}
            </Text>
          </WithAmount>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        </Column>
      </Row>
      <SyncBadge id={id} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, marginBottom: space.md } });

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '@/components/ui';
import { space } from '@/theme';

interface AmountRowProps {
  label: string;
  detail?: string;
  amount: string;
  /** The figure that the rows above lead to. */
  closing?: boolean;
  testID?: string;
}

/** An amount is never cut or broken: when it has no room, it moves under its label. */
export function AmountRow({
  label,
  detail,
  amount,
  closing,
  testID,
}: AmountRowProps): ReactElement {
  return (
    <Row accessible wrap gap="none" align="baseline" testID={testID} style={styles.row}>
      <Column gap="none" style={styles.words}>
        <Text variant={closing ? 'strong' : 'body'} color={closing ? 'text' : 'secondary'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        ) : null}
      </Column>
      <Text variant={closing ? 'section' : 'body'} tabular style={styles.amount}>
        {amount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: space.md },
  words: { flexShrink: 1 },
  amount: { marginLeft: 'auto' },
});

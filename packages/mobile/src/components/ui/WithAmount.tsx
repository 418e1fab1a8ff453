import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type TextVariant } from '@/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface WithAmountProps {
  amount?: string | null;
  variant?: TextVariant;
  children: ReactNode;
}

/** Words with an amount at their right, which moves under them rather than take half the row. */
export function WithAmount({
  amount,
  variant = 'strong',
  children,
}: WithAmountProps): ReactElement {
  return (
    <Row wrap gap="none" align="flex-start" justify="flex-end" style={styles.row}>
      <Column gap="none" style={styles.words}>
        {children}
      </Column>
      {amount ? (
        <Text variant={variant} tabular>
          {amount}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: space.md },
  words: { flexGrow: 1, flexBasis: '50%' },
});

import type { CurrencyOverview, Tally } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BigAmount } from '@/components/documents/BigAmount';
import { openSelection } from '@/components/documents/links';
import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { radius, shadow, space, ThemeContext, themes } from '@/theme';

export function OwedCard({ figures }: { figures: CurrencyOverview }): ReactElement {
  const { t } = useTranslation('overview');
  const format = useFormat();
  const { currency, owed, overdue } = figures;
  const isLate = overdue.count > 0;
  const invoices = ({ count }: Tally): string => t('invoiceCount', { count });

  function link(status: 'owed' | 'overdue'): { label: string; onPress: () => void } {
    const tally = figures[status];
    return {
      label: [t(status), format.money(tally.cents, currency), invoices(tally)].join(', '),
      onPress: () => openSelection({ type: 'invoice', status, currency }),
    };
  }

  return (
    <ThemeContext value={themes.brand}>
      <View style={styles.card}>
        <Touchable {...link('owed')} style={styles.owed}>
          <Row justify="space-between">
            <Text variant="label" color="secondary">
              {t('owed')}
            </Text>
            <Icon name="chevron-forward" color="secondary" />
          </Row>
          <BigAmount cents={owed.cents} currency={currency} />
          <Text variant="caption" color="secondary">
            {invoices(owed)}
          </Text>
        </Touchable>
        <Touchable {...link('overdue')} style={styles.overdue}>
          <Icon
            name={isLate ? 'alarm' : 'checkmark-circle'}
            color={isLate ? 'danger' : 'success'}
          />
          <Column gap="none" fill>
            <Text variant="label">{t(isLate ? 'overdue' : 'nothingOverdue')}</Text>
            {isLate && (
              <Text variant="caption" color="secondary">
                {invoices(overdue)}
              </Text>
            )}
          </Column>
          {isLate && (
            <Text variant="heading" color="danger" tabular>
              {format.money(overdue.cents, currency)}
            </Text>
          )}
        </Touchable>
      </View>
    </ThemeContext>
  );
}

const { colors } = themes.brand;

const styles = StyleSheet.create({
  card: {
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  owed: { padding: space.md },
  overdue: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
});

import type { CurrencyOverview } from '@saybill/shared';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openSelection } from '@/components/documents/links';
import { Card, Divider, ListRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { radius, size, space, useTheme } from '@/theme';

const COUNTERS = [
  { figure: 'awaiting_answer', status: 'sent', tone: 'accent' },
  { figure: 'expiring', status: 'expiring', tone: 'warning' },
  { figure: 'to_invoice', status: 'to_invoice', tone: 'success' },
] as const;

export function QuoteCounters({ figures }: { figures: CurrencyOverview }): ReactElement {
  const { t } = useTranslation('overview');
  const format = useFormat();
  const { colors } = useTheme();
  const { currency } = figures;

  return (
    <Card flush>
      {COUNTERS.map((counter, index) => {
        const { count, cents } = figures[counter.figure];
        const title = t(counter.figure);
        const amount = format.money(cents, currency);
        const tone = count === 0 ? 'neutral' : counter.tone;
        return (
          <Fragment key={counter.figure}>
            {index > 0 && <Divider />}
            <ListRow
              title={title}
              subtitle={amount}
              accessibilityLabel={[title, amount, t('quoteCount', { count })].join(', ')}
              leading={
                <View style={[styles.counter, { backgroundColor: colors[`${tone}Tint`] }]}>
                  <Text variant="section" color={tone}>
                    {count}
                  </Text>
                </View>
              }
              onPress={() => openSelection({ type: 'quote', status: counter.status, currency })}
            />
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  counter: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.button,
  },
});

import type { CurrencyOverview, Receipts } from '@saybill/shared';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openSelection } from '@/components/documents/links';
import {
  Card,
  Column,
  Divider,
  Icon,
  IconButton,
  ListRow,
  Row,
  Text,
  Touchable,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { haptics } from '@/lib/haptics';
import { space } from '@/theme';
import { MonthBars } from './MonthBars';

const PERIODS = ['month', 'quarter', 'year'] as const;

export function ReceivedCard({ figures }: { figures: CurrencyOverview }): ReactElement {
  const { t } = useTranslation('overview');
  const format = useFormat();
  const { currency, months, received } = figures;
  const latest = months.length - 1;
  const [selected, setSelected] = useState(latest);
  const month = months[selected] ?? received.month;
  const monthName = format.day(month.from, 'LLLL yyyy');

  const amountOf = ({ cents }: Receipts): string => format.money(cents, currency);
  const open = ({ from, to }: Receipts): void =>
    openSelection({ type: 'invoice', status: 'received', currency, from, to });

  function select(index: number): void {
    haptics.selection();
    setSelected(index);
  }

  return (
    <Card flush>
      <Column style={styles.chart}>
        {/* The arrows choose a month for those who can't slide along the chart. */}
        <Row gap="none">
          <Touchable
            label={`${monthName}, ${amountOf(month)}`}
            aria-live="polite"
            onPress={() => open(month)}
            style={styles.reading}
          >
            <Text variant="label" color="secondary" style={styles.monthName}>
              {monthName}
            </Text>
            <Text variant="section" color="accent" tabular>
              {amountOf(month)}
            </Text>
          </Touchable>
          <IconButton
            repeats
            icon="arrow-back"
            label={t('chart.previous')}
            disabled={selected === 0}
            onPress={() => select(selected - 1)}
          />
          <IconButton
            repeats
            icon="arrow-forward"
            label={t('chart.next')}
            disabled={selected === latest}
            onPress={() => select(selected + 1)}
          />
        </Row>
        <MonthBars months={months} currency={currency} selected={selected} onSelect={select} />
      </Column>
      {PERIODS.map((period) => (
        <Fragment key={period}>
          <Divider />
          <ListRow
            title={t(period)}
            accessibilityLabel={`${t(period)}, ${amountOf(received[period])}`}
            trailing={
              <Row gap="xs">
                <Text tabular>{amountOf(received[period])}</Text>
                <Icon name="chevron-forward" color="placeholder" />
              </Row>
            }
            onPress={() => open(received[period])}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { padding: space.lg },
  reading: { flex: 1 },
  monthName: { textTransform: 'capitalize' },
});

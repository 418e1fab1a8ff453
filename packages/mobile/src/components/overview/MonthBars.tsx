import type { Receipts } from '@saybill/shared';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles, size, space } from '@/theme';

const PLOT_HEIGHT = 120;

interface MonthBarsProps {
  months: Receipts[];
  currency: string;
  selected: number;
  onSelect: (index: number) => void;
}

/** To a screen reader this is a list of months, each with its amount. */
export function MonthBars({ months, currency, selected, onSelect }: MonthBarsProps): ReactElement {
  const { t } = useTranslation('overview');
  const format = useFormat();
  const styles = useStyles();
  const monthPattern = useWindowDimensions().width < size.column ? 'LLLLL' : 'LLL';
  const highest = Math.max(1, ...months.map((month) => month.cents));
  const width = useRef(1);

  function selectUnderFinger({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor((nativeEvent.locationX / width.current) * months.length);
    if (months[index] && index !== selected) onSelect(index);
  }

  return (
    <View>
      <View role="list" aria-label={t('chart.title')} style={styles.chart}>
        {months.map(({ from, cents }, index) => (
          <View
            key={from}
            role="listitem"
            aria-label={`${format.day(from, 'LLLL yyyy')}, ${format.money(cents, currency)}`}
            accessible
            style={styles.month}
          >
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  index !== selected && styles.faded,
                  { height: (PLOT_HEIGHT * Math.max(cents, 0)) / highest },
                ]}
              />
            </View>
            <Text
              variant="tiny"
              color={index === selected ? 'accent' : 'secondary'}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {format.day(from, monthPattern)}
            </Text>
          </View>
        ))}
      </View>
      {/* A bar is narrower than a thumb, so the whole chart is one surface to tap or slide along. */}
      <View
        testID="chart"
        onLayout={({ nativeEvent }) => {
          width.current = nativeEvent.layout.width;
        }}
        onStartShouldSetResponder={() => true}
        onResponderMove={selectUnderFinger}
        onResponderRelease={selectUnderFinger}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: { flexDirection: 'row' },
  month: { flex: 1, gap: space.sm, paddingHorizontal: '0.8%' },
  track: {
    height: PLOT_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: space.xs,
    backgroundColor: colors.page,
  },
  // A month with nothing in it keeps a sliver, which shows that it is the selected one.
  bar: { minHeight: 2, borderRadius: space.xs, backgroundColor: colors.accent },
  faded: { opacity: 0.55 },
}));

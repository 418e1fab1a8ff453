import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row, Text, Touchable } from '@/components/ui';
import { useDraft } from '@/hooks/useDraft';
import { useFormat } from '@/hooks/useFormat';
import { selectReading } from '@/stores/draft.store';
import { useIsCramped } from '@/stores/keyboard.store';
import { space } from '@/theme';

/** The three totals, in sight unless typing needs the room. A tap leads to their detail. */
export function TotalsBar(): ReactElement | null {
  const { t } = useTranslation('editor');
  const format = useFormat();
  const { totals, isCounted } = useDraft(selectReading);
  const currency = useDraft((state) => state.draft.currency);
  const show = useDraft((state) => state.show);
  if (useIsCramped()) return null;

  const net = format.money(totals.subtotal_cents, currency);
  const vat = format.money(totals.vat_cents, currency);
  const gross = format.money(totals.total_cents, currency);
  const grossLabel = t(isCounted ? 'totals.gross' : 'totals.grossSoFar');

  return (
    <Touchable
      testID="totals-bar"
      label={`${t('totals.net')} ${net}, ${t('totals.vat')} ${vat}, ${grossLabel} ${gross}`}
      onPress={() => show('totals')}
      style={styles.bar}
    >
      <Row gap="none" align="flex-end" wrap>
        <Column gap="none">
          <Text variant="tiny" color="secondary">
            {t('totals.net')}
          </Text>
          <Text variant="label" tabular style={styles.part}>
            {net}
          </Text>
        </Column>
        <Column gap="none">
          <Text variant="tiny" color="secondary">
            {t('totals.vat')}
          </Text>
          <Text variant="label" tabular style={styles.part}>
            {vat}
          </Text>
        </Column>
        <Column gap="none" align="flex-end" style={styles.gross}>
          <Text variant="tiny" color={isCounted ? 'secondary' : 'warning'}>
            {grossLabel}
          </Text>
          <Text variant="section" color={isCounted ? 'text' : 'warning'} tabular>
            {gross}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -space.xs, marginBottom: -2 },
  part: { paddingTop: space.xs, paddingRight: space.md, paddingBottom: 2 },
  gross: { flexGrow: 1, marginLeft: -space.xs },
});

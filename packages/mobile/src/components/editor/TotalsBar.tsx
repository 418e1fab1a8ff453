import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row, Text, Touchable } from '@/components/ui';
import { chargesVat } from '@/draft/draft';
import { useDraft } from '@/hooks/useDraft';
import { useFormat } from '@/hooks/useFormat';
import { selectReading } from '@/stores/draft.store';
import { useIsCramped } from '@/stores/keyboard.store';
import { space } from '@/theme';

/** The totals, in sight unless typing needs the room. A tap leads to their detail. */
export function TotalsBar(): ReactElement | null {
  const { t } = useTranslation(['editor', 'documents']);
  const format = useFormat();
  const { totals, isCounted } = useDraft(selectReading);
  const currency = useDraft((state) => state.draft.currency);
  const show = useDraft((state) => state.show);
  const withVat = useDraft((state) => chargesVat(state.draft));
  if (useIsCramped()) return null;

  const parts = withVat
    ? [
        { label: t('totals.net'), amount: format.money(totals.subtotal_cents, currency) },
        { label: t('totals.vat'), amount: format.money(totals.vat_cents, currency) },
      ]
    : [];
  const gross = format.money(totals.total_cents, currency);
  const total = withVat ? 'totals.gross' : 'documents:totals.total';
  const grossLabel = t(isCounted ? total : 'totals.grossSoFar');

  return (
    <Touchable
      testID="totals-bar"
      label={[...parts, { label: grossLabel, amount: gross }]
        .map(({ label, amount }) => `${label} ${amount}`)
        .join(', ')}
      onPress={() => show('totals')}
      style={styles.bar}
    >
      <Row gap="none" align="flex-end" wrap>
        {parts.map(({ label, amount }) => (
          <Column key={label} gap="none">
            <Text variant="tiny" color="secondary">
              {label}
            </Text>
            <Text variant="label" tabular style={styles.part}>
              {amount}
            </Text>
          </Column>
        ))}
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

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row, Text, Touchable } from '@/components/ui';
import { chargesVat } from '@/draft/draft';
import { useDraft } from '@/hooks/useDraft';
import { selectReading } from '@/stores/draft.store';
import { useIsCramped } from '@/stores/keyboard.store';
import { space } from '@/theme';
import { useDraftMoney, type Money } from './useDraftMoney';

interface Part {
  name: 'subtotal_cents' | 'vat_cents';
  label: string;
}

/** All that the bar shows besides its figures, and that no keystroke changes. */
interface Wording {
  money: Money;
  parts: Part[];
  gross: string;
  grossSoFar: string;
}

function PartAmount({ name, money }: { name: Part['name']; money: Money }): string {
  return money(useDraft((state) => selectReading(state).totals[name]));
}

function Gross({ money, gross, grossSoFar }: Wording): ReactElement {
  const cents = useDraft((state) => selectReading(state).totals.total_cents);
  const isCounted = useDraft((state) => selectReading(state).isCounted);
  return (
    <>
      <Text variant="tiny" color={isCounted ? 'secondary' : 'warning'}>
        {isCounted ? gross : grossSoFar}
      </Text>
      <Text variant="section" color={isCounted ? 'text' : 'warning'} tabular>
        {money(cents)}
      </Text>
    </>
  );
}

function DetailLink({
  money,
  parts,
  gross,
  grossSoFar,
  children,
}: Wording & { children: ReactNode }): ReactElement {
  const show = useDraft((state) => state.show);
  const spoken = useDraft((state) => {
    const { totals, isCounted } = selectReading(state);
    return [
      ...parts.map(({ name, label }) => `${label} ${money(totals[name])}`),
      `${isCounted ? gross : grossSoFar} ${money(totals.total_cents)}`,
    ].join(', ');
  });
  return (
    <Touchable testID="totals-bar" label={spoken} onPress={() => show('totals')} style={styles.bar}>
      {children}
    </Touchable>
  );
}

/** The totals, in sight unless typing needs the room. A tap leads to their detail. */
export function TotalsBar(): ReactElement | null {
  const { t } = useTranslation(['editor', 'documents']);
  const money = useDraftMoney();
  const withVat = useDraft((state) => chargesVat(state.draft));
  if (useIsCramped()) return null;

  const parts: Part[] = withVat
    ? [
        { name: 'subtotal_cents', label: t('totals.net') },
        { name: 'vat_cents', label: t('totals.vat') },
      ]
    : [];
  const gross = t(withVat ? 'totals.gross' : 'documents:totals.total');
  const wording: Wording = { money, parts, gross, grossSoFar: t('totals.grossSoFar') };

  return (
    <DetailLink {...wording}>
      <Row gap="none" align="flex-end" wrap>
        {parts.map(({ name, label }) => (
          <Column key={name} gap="none">
            <Text variant="tiny" color="secondary">
              {label}
            </Text>
            <Text variant="label" tabular style={styles.part}>
              <PartAmount name={name} money={money} />
            </Text>
          </Column>
        ))}
        <Column gap="none" align="flex-end" style={styles.gross}>
          <Gross {...wording} />
        </Column>
      </Row>
    </DetailLink>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -space.xs, marginBottom: -2 },
  part: { paddingTop: space.xs, paddingRight: space.md, paddingBottom: 2 },
  gross: { flexGrow: 1, marginLeft: -space.xs },
});

import { computeTotals, lineTotalCents, lineVatBp, type BillingDocument } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TotalsPanel } from '@/components/documents/TotalsPanel';
import { Card, Column, Divider, Row, Section, Text, WithAmount } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';

export function LinesSection({ document }: { document: BillingDocument }): ReactElement {
  const { t } = useTranslation(['detail', 'documents']);
  const format = useFormat();
  const { lines, currency } = document;
  const totals = computeTotals(document);
  const hasSeveralRates = totals.job_rates.length > 1;

  return (
    <Section title={t('sections.lines')}>
      <Card>
        {lines.length === 0 && <Text color="secondary">{t('noLines')}</Text>}
        {lines.map((line) => (
          <Column key={line.id} gap="none" accessible testID="document-line">
            <Text variant="strong">{line.description}</Text>
            <WithAmount variant="body" amount={format.money(lineTotalCents(line), currency)}>
              <Row wrap gap="none" style={styles.working}>
                <Text variant="caption" color="secondary">
                  {format.pricing(line, currency)}
                </Text>
                {hasSeveralRates && (
                  <Text variant="caption" color="secondary">
                    {t('documents:totals.vatAt', {
                      rate: format.percent(lineVatBp(line, document)),
                    })}
                  </Text>
                )}
              </Row>
            </WithAmount>
          </Column>
        ))}
        <Divider />
        <TotalsPanel
          totals={totals}
          currency={currency}
          discount={document.discount}
          deductions={document.deductions}
          vatRegime={document.vat_regime}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ working: { columnGap: space.md, paddingTop: 2 } });

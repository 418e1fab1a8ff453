import { vatMentions, type BillingDocument, type Day } from '@saybill/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Divider, IconButton, Row, Section, Text } from '@/components/ui';
import { useClient } from '@/hooks/useClients';
import { useFormat } from '@/hooks/useFormat';
import { useProfile } from '@/hooks/useProfile';

/** A numbered document shows both parties as they were then; a draft shows them as they are now. */
export function FactsSection({ document }: { document: BillingDocument }): ReactElement {
  const { t } = useTranslation('detail');
  const format = useFormat();
  const profile = useProfile();
  const { data: client } = useClient(document.buyer ? null : document.client_id);
  const seller = document.seller ?? profile;
  const buyer = document.buyer ?? client ?? null;
  const day = (value: Day | null): string | null => value && format.day(value);

  return (
    <Section title={t('sections.facts')}>
      <Card testID="facts">
        {buyer && (
          <>
            <Row gap="none">
              <Fact
                label={t('facts.client')}
                name={buyer.name}
                lines={[buyer.address, buyer.email, buyer.phone, buyer.tax_id]}
              />
              <IconButton
                icon="chevron-forward"
                color="placeholder"
                label={t('facts.openClient')}
                onPress={() => router.push(`/clients/${document.client_id}`)}
              />
            </Row>
            <Divider />
          </>
        )}
        <Row wrap align="flex-start">
          <Fact short label={t('facts.issue_date')} lines={[day(document.issue_date)]} />
          <Fact short label={t('facts.valid_until')} lines={[day(document.valid_until)]} />
          <Fact short label={t('facts.due_date')} lines={[day(document.due_date)]} />
          <Fact short label={t('facts.supply_date')} lines={[day(document.supply_date)]} />
          <Fact short label={t('facts.order_number')} lines={[document.order_number]} />
          <Fact label={t('facts.work_site')} lines={[document.work_site]} />
          <Fact label={t('facts.vat_reason')} lines={vatMentions({ document, seller, buyer })} />
          <Fact label={t('facts.notes')} lines={[document.notes]} />
          <Fact label={t('facts.seller')} lines={[seller.business_name]} />
        </Row>
      </Card>
    </Section>
  );
}

interface FactProps {
  label: string;
  /** Stands out above the lines. */
  name?: string;
  lines: (string | null)[];
  /** May share its row with another. */
  short?: boolean;
}

function Fact({ label, name, lines, short }: FactProps): ReactElement | null {
  const text = lines.filter(Boolean).join('\n');
  if (!name && !text) return null;
  return (
    <Column gap="none" style={short ? styles.short : styles.long}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {name ? (
        <Text variant="strong" selectable>
          {name}
        </Text>
      ) : null}
      {text ? <Text selectable>{text}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  short: { flexGrow: 1, flexBasis: '40%' },
  long: { flexShrink: 1, flexBasis: '100%' },
});

import type { BillingDocument, RelatedDocument } from '@saybill/shared';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openDocument } from '@/components/documents/links';
import { Card, Divider, ListRow, Section, type IconName } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

const ICONS: Record<RelatedDocument['relation'], IconName> = {
  quote: 'document-text-outline',
  deposit: 'pie-chart-outline',
  final_invoice: 'receipt-outline',
  credit_note: 'return-down-back',
  credited_invoice: 'receipt-outline',
  replaces: 'swap-horizontal',
  replaced_by: 'swap-horizontal',
};

export function RelatedSection({ document }: { document: BillingDocument }): ReactElement | null {
  const { t } = useTranslation(['detail', 'documents']);
  const format = useFormat();
  if (document.related.length === 0) return null;

  return (
    <Section title={t('sections.related')}>
      <Card flush>
        {document.related.map(({ id, relation, number, total_cents }, index) => (
          <Fragment key={`${relation} ${id}`}>
            {index > 0 && <Divider />}
            <ListRow
              icon={ICONS[relation]}
              title={t(`relation.${relation}`)}
              subtitle={`${number ?? t('documents:standing.draft')} · ${format.money(total_cents, document.currency)}`}
              onPress={() => openDocument(id)}
            />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

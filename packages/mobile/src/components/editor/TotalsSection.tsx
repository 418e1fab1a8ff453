import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TotalsPanel } from '@/components/documents/TotalsPanel';
import { Card, Notice, Section } from '@/components/ui';
import { useDraft } from '@/hooks/useDraft';
import { selectReading } from '@/stores/draft.store';
import { Anchor } from './Anchor';

function LiveTotals(): ReactElement {
  const { t } = useTranslation('editor');
  const { totals, input, isCounted } = useDraft(selectReading);
  const currency = useDraft((state) => state.draft.currency);
  const deductions = useDraft((state) => state.stored?.deductions);
  return (
    <>
      <TotalsPanel
        totals={totals}
        currency={currency}
        discount={input.discount}
        deductions={deductions}
        vatRegime={input.vat_regime}
      />
      {!isCounted && <Notice tone="warning" message={t('totals.partial')} />}
    </>
  );
}

export function TotalsSection(): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <Anchor name="totals">
      <Section title={t('totals.title')}>
        <Card>
          <LiveTotals />
        </Card>
      </Section>
    </Anchor>
  );
}

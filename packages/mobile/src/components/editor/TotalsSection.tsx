import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TotalsPanel } from '@/components/documents/TotalsPanel';
import { Card, Notice, Section } from '@/components/ui';
import type { DraftReading } from '@/draft/read-draft';
import { useDraft } from '@/hooks/useDraft';
import { selectReading } from '@/stores/draft.store';
import { Anchor } from './Anchor';

const Breakdown = memo(function Breakdown({ reading }: { reading: DraftReading }): ReactElement {
  const { t } = useTranslation('editor');
  const { totals, input, isCounted } = reading;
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
});

function LiveTotals(): ReactElement {
  // The totals bar answers a keystroke first; this follows when the screen has been drawn.
  return <Breakdown reading={useDeferredValue(useDraft(selectReading))} />;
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

import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TotalsPanel } from '@/components/documents/TotalsPanel';
import { Card, Notice, Section } from '@/components/ui';
import type { DraftReading } from '@/draft/read-draft';
import { useDebounced } from '@/hooks/useDebounced';
import { useDraft } from '@/hooks/useDraft';
import { selectReading } from '@/stores/draft.store';
import { Anchor } from './Anchor';

const TYPING_PAUSE_MS = 300;

const Breakdown = memo(function Breakdown({ reading }: { reading: DraftReading }): ReactElement {
  const { t } = useTranslation('editor');
  const { totals, input, isCounted } = reading;
  const deductions = useDraft((state) => state.stored?.deductions);
  return (
    <>
      <TotalsPanel
        totals={totals}
        currency={input.currency}
        discount={input.discount}
        deductions={deductions}
        vatRegime={input.vat_regime}
      />
      {!isCounted && <Notice tone="warning" message={t('totals.partial')} />}
    </>
  );
});

function LiveTotals(): ReactElement {
  const reading = useDraft(selectReading);
  const [shown, setShown] = useState(reading);
  // The totals bar answers each keystroke. This is seldom in sight, so it waits for a pause.
  const hasPaused = useDebounced(reading, TYPING_PAUSE_MS) === reading;
  const isWanted = useDraft((state) => state.spotlight === 'totals');
  if ((hasPaused || isWanted) && shown !== reading) setShown(reading);
  return <Breakdown reading={shown} />;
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

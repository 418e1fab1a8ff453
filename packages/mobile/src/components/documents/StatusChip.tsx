import { standingOn, type DocumentSummary, type Standing } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import type { Tone } from '@/theme';

const TONES: Record<Standing, Tone> = {
  draft: 'neutral',
  undelivered: 'warning',
  sent: 'accent',
  accepted: 'success',
  converted: 'success',
  declined: 'danger',
  expired: 'warning',
  part_paid: 'warning',
  overdue: 'danger',
  paid: 'success',
  credited: 'neutral',
};

interface StatusLook {
  label: string;
  tone: Tone;
  needsAttention: boolean;
}

export function useStatusLook(document: DocumentSummary): StatusLook {
  const { t } = useTranslation('documents');
  const standing = standingOn(document, useToday());
  // The context lets French agree with the noun: un devis envoyé, une facture envoyée.
  const context = document.type === 'invoice' ? 'invoice' : undefined;
  return {
    label: t(`standing.${standing}`, { context }),
    tone: TONES[standing],
    needsAttention: standing === 'overdue' || standing === 'undelivered',
  };
}

export function StatusChip({ document }: { document: DocumentSummary }): ReactElement {
  const { label, tone } = useStatusLook(document);
  return <Chip label={label} tone={tone} />;
}

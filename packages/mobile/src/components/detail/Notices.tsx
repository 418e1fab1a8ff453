import {
  isLateDeposit,
  relatedAs,
  type BillingDocument,
  type RelatedDocument,
  type Relation,
} from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openDocument } from '@/components/documents/links';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Notice } from '@/components/ui';
import { useDocument } from '@/hooks/useDocuments';

/** Whatever is left unfinished about a document. */
export function Notices({ document }: { document: BillingDocument }): ReactElement {
  const { t } = useTranslation('detail');
  const isDraft = document.status === 'draft';
  return (
    <>
      <SyncNotice id={document.id} />
      {isDraft && document.number !== null && <Notice tone="warning" message={t('undelivered')} />}
      {isDraft && isLateDeposit(document) && <Notice tone="warning" message={t('lateDeposit')} />}
      <CorrectionNotice document={document} />
    </>
  );
}

function unsent(
  invoice: BillingDocument | undefined,
  wanted: Relation,
): RelatedDocument | undefined {
  return invoice?.related.find(({ relation, status }) => relation === wanted && status === 'draft');
}

/** A correction takes two sends, in order. All three of its documents point to the next one. */
function CorrectionNotice({ document }: { document: BillingDocument }): ReactElement | null {
  const { t } = useTranslation('detail');
  const replaced = document.status === 'draft' ? relatedAs('replaces', document) : undefined;
  const { data: original } = useDocument(
    document.credited_invoice_id ?? replaced?.id ?? document.id,
  );
  const replacement = unsent(original, 'replaced_by');
  if (!original || !replacement) return null;

  const creditNote = unsent(original, 'credit_note');
  const isCancelled = original.credited_cents >= original.total_cents;
  // With its credit note deleted, the correction goes on by issuing another from the original.
  const [step, next] = isCancelled
    ? (['replace', replacement] as const)
    : ([creditNote ? 'cancel' : 'credit', creditNote ?? original] as const);

  return (
    <Notice
      tone="accent"
      icon="construct"
      title={t('correction.title', { number: original.number, step: isCancelled ? 2 : 1 })}
      message={t(`correction.${step}.message`)}
      actions={
        next.id === document.id
          ? []
          : [{ label: t(`correction.${step}.open`), onPress: () => openDocument(next.id) }]
      }
    />
  );
}

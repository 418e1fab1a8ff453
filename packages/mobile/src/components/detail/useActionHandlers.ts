import { statusOn, type BillingDocument, type StatusRequest } from '@saybill/shared';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ApiClient } from '@/api/api-client';
import { openDocument } from '@/components/documents/links';
import { confirm, toast } from '@/components/ui';
import {
  useDeleteDocument,
  useDocumentAction,
  useFinishSync,
  useStoreDocument,
} from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { goBack, sendRoute } from '@/lib/navigation';
import type { DetailAction } from './action-layout';
import { useFacturX } from './useFacturX';

export type DetailSheet = 'portion' | 'payment';

/** What each action does. A handler resolves when its work is done, and rejects with the refusal. */
export function useActionHandlers(
  document: BillingDocument,
  openSheet: (sheet: DetailSheet) => void,
): Record<DetailAction, () => unknown> {
  const { t } = useTranslation('detail');
  const format = useFormat();
  const today = useToday();
  const store = useStoreDocument();
  const finishSync = useFinishSync();
  const deletion = useDeleteDocument();
  const downloadFacturX = useFacturX(document);
  const { mutateAsync: perform } = useDocumentAction<(api: ApiClient) => Promise<BillingDocument>>(
    (api, call) => call(api),
  );
  const { id } = document;

  async function move(
    step: 'accepted' | 'declined' | 'paid' | 'reopened',
    extra?: Partial<StatusRequest>,
  ): Promise<void> {
    await perform((api) =>
      api.documents.setStatus(id, { status: step === 'reopened' ? 'sent' : step, ...extra }),
    );
    toast.success(t(`done.${step}`));
  }

  return {
    edit: () => router.push({ pathname: '/documents/edit', params: { id } }),
    pdf: () => router.push({ pathname: '/documents/preview', params: { id } }),
    open_invoice: () => document.final_invoice_id && openDocument(document.final_invoice_id),
    send: () => router.push(sendRoute(id)),
    retry: () => router.push(sendRoute(id)),
    share: () => router.push(sendRoute(id, 'share')),
    resend: () => router.push(sendRoute(id, 'resend')),
    remind: () => router.push(sendRoute(id, 'remind')),
    deposit: () => openSheet('portion'),
    credit: () => openSheet('portion'),
    record_payment: () => openSheet('payment'),
    decline: () => move('declined'),
    reopen: () => move('reopened'),
    mark_paid: () => move('paid'),
    factur_x: downloadFacturX,

    accept: async () => {
      if (statusOn(document, today) !== 'expired') return move('accepted');
      const isSure = await confirm({
        title: t('confirm.expired.title'),
        message: t('confirm.expired.message', { day: format.day(document.valid_until ?? today) }),
        confirmLabel: t('confirm.expired.action'),
      });
      if (isSure) await move('accepted', { confirm_expired: true });
    },

    convert: async () => {
      const invoice = await perform((api) => api.documents.convert(id));
      openDocument(invoice.id);
      toast.success(t('done.converted'));
    },

    duplicate: async () => {
      await finishSync(id);
      const copy = await perform((api) => api.documents.duplicate(id));
      router.push({ pathname: '/documents/edit', params: { id: copy.id } });
      toast.success(t('done.duplicated'));
    },

    correct: async () => {
      const isSure = await confirm({
        title: t('confirm.correct.title', { number: document.number }),
        message: t('confirm.correct.message'),
        confirmLabel: t('confirm.correct.action'),
      });
      if (!isSure) return;
      const first = await perform(async (api) => {
        const { credit_note, draft } = await api.documents.correct(id);
        store(draft);
        // The new invoice can't be sent before the credit note that cancels the old one.
        return credit_note.status === 'draft' ? credit_note : draft;
      });
      openDocument(first.id);
    },

    delete: async () => {
      const isSure = await confirm({
        title: t('confirm.delete.title'),
        message: t('confirm.delete.message'),
        confirmLabel: t('confirm.delete.action'),
        destructive: true,
      });
      if (!isSure) return;
      await deletion.mutateAsync(document);
      goBack();
      toast.success(t('done.deleted'));
    },
  };
}

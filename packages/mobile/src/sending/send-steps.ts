import type { BillingDocument, MailRequest } from '@saybill/shared';
import type { ApiClient } from '@/api/api-client';
import { ApiError, documentIn, hasCode } from '@/api/api-error';
import { addressed, type Addressed, type DocumentPdfs } from '@/pdf/document-pdfs';
import { bringUpToDate } from './mail-text';

export type SendStep = 'syncing' | 'numbering' | 'printing' | 'mailing';

export interface SendTools {
  api: Pick<ApiClient, 'sending' | 'pdfs'>;
  pdfs: DocumentPdfs;
  finishSync: (documentId: string) => Promise<BillingDocument>;
  /** Given every copy of the document that the server returns. */
  store: (document: BillingDocument) => void;
  onStep: (step: SendStep) => void;
}

async function takeNumber(
  { api, finishSync, store, onStep }: SendTools,
  shown: Addressed,
  channel: 'email' | 'share',
): Promise<Addressed> {
  onStep('syncing');
  const { id, revision, client_id, total_cents } = await finishSync(shown.document.id);
  // Another device may have changed it: never send an amount or a client that the user hasn't seen.
  if (client_id !== shown.document.client_id || total_cents !== shown.document.total_cents)
    throw new ApiError('stale_revision');

  onStep('numbering');
  const numbered = await api.sending.takeNumber(id, { revision, channel });
  store(numbered);
  return addressed(numbered, shown);
}

/** Null when an earlier try left a PDF on the server. The client may have it, so it stays. */
async function printAndUpload(
  { api, pdfs, onStep }: SendTools,
  numbered: Addressed,
): Promise<ArrayBuffer | null> {
  const { id, revision, pdf_path } = numbered.document;
  onStep('printing');
  if (pdf_path !== null) return null;
  const pdf = await pdfs.print(numbered);
  await api.pdfs.upload(id, pdf, revision);
  return pdf;
}

/** Numbers, prints and mails a draft. After any failure, calling it again carries on safely. */
export async function sendByMail(
  tools: SendTools,
  shown: Addressed,
  mail: MailRequest,
): Promise<BillingDocument> {
  const { api, pdfs, store, onStep } = tools;
  const numbered = await takeNumber(tools, shown, 'email');
  const { id, revision } = numbered.document;
  try {
    const pdf = await printAndUpload(tools, numbered);
    onStep('mailing');
    const sent = await api.sending.send(id, { ...bringUpToDate(mail, shown, numbered), revision });
    if (pdf) await pdfs.keep(id, pdf);
    return sent;
  } catch (error) {
    // After these, the server has already settled what becomes of the number.
    if (hasCode(error, 'mail_refused', 'mail_uncertain', 'send_in_progress')) throw error;
    const latest = await api.sending.releaseNumber(id).catch(documentIn);
    // The mail went out, and only its reply was lost.
    if (latest && latest.status !== 'draft') return latest;
    if (latest) store(latest);
    throw error;
  }
}

/** Numbers a draft for good and gives its PDF. It is "not delivered yet" until `markShared`. */
export async function numberForSharing(
  tools: SendTools,
  shown: Addressed,
): Promise<{ numbered: Addressed; pdf: ArrayBuffer }> {
  const numbered = await takeNumber(tools, shown, 'share');
  const printed = await printAndUpload(tools, numbered);
  return { numbered, pdf: printed ?? (await tools.api.pdfs.download(numbered.document.id)) };
}

export async function markShared(
  { api, pdfs }: SendTools,
  { id, revision }: BillingDocument,
  pdf: ArrayBuffer,
): Promise<BillingDocument> {
  const sent = await api.sending.send(id, { channel: 'share', revision });
  await pdfs.keep(id, pdf);
  return sent;
}

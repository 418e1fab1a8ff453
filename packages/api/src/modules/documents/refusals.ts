import {
  isAllowed,
  isEditable,
  type BillingDocument,
  type Day,
  type DocumentAction,
  type ErrorCode,
} from '@saybill/shared';
import { ApiError } from '../../common/index.ts';

const CONFLICTS = {
  id_taken: 'This id is already in use.',
  stale_revision: 'The document was changed since it was read.',
  document_locked: 'A document that has a number cannot be changed.',
  illegal_status: 'The status of the document does not allow this.',
  expired_needs_confirmation: 'The quote has expired. Pass confirm_expired to accept it anyway.',
  already_converted: 'The quote already has its final invoice.',
  date_in_future: 'The issue date is after today.',
  date_before_series: 'The issue date is before that of an earlier document.',
  series_in_use: 'This series has already given a number.',
  number_kept: 'The number may have reached the client, or a later one has been taken.',
  pdf_missing: 'Upload the PDF first.',
  send_in_progress: 'The document is being mailed right now.',
  deposit_too_large: 'The deposit is more than is left of the quote, in all or at one VAT rate.',
  credit_too_large: 'The credit is more than is left of the invoice, in all or at one VAT rate.',
  deposit_pending: 'A deposit invoice is not delivered yet. Finish sending it first.',
  credit_note_pending: 'A credit note on a deposit is still unsent. Send or delete it first.',
  original_not_credited: 'Send the credit note that cancels the original invoice first.',
  overpayment: 'The payment is more than the balance.',
  already_reversed: 'This entry is a reversal, or already has one.',
} satisfies Partial<Record<ErrorCode, string>>;

export function conflict(code: keyof typeof CONFLICTS, current?: unknown): ApiError {
  return ApiError.conflict(code, CONFLICTS[code], current);
}

export function isStale(document: BillingDocument, revision: number | undefined): boolean {
  return revision !== undefined && revision !== document.revision;
}

export function requireRevision(document: BillingDocument, revision: number | undefined): void {
  if (isStale(document, revision)) throw conflict('stale_revision', document);
}

export function requireEditable(document: BillingDocument): void {
  if (!isEditable(document)) throw conflict('document_locked', document);
}

export function requireAllowed(
  action: DocumentAction,
  document: BillingDocument,
  today: Day,
): void {
  if (!isAllowed(action, document, today)) throw conflict('illegal_status', document);
}

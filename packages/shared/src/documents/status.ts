import type { Day } from '../dates/days.ts';
import type { DocumentStatus, DocumentSummary } from '../schemas/document.ts';

/** A sent quote is "about to expire" when at most this many days are left. */
export const EXPIRING_WITHIN_DAYS = 7;

/** What the status chip says: the status, refined by delivery, payments and conversion. */
export type Standing =
  DocumentStatus | 'undelivered' | 'converted' | 'overdue' | 'part_paid' | 'credited';

/** The last valid day is still valid. */
export function statusOn(
  document: Pick<DocumentSummary, 'status' | 'valid_until'>,
  today: Day,
): DocumentStatus {
  const { status, valid_until } = document;
  return status === 'sent' && valid_until !== null && valid_until < today ? 'expired' : status;
}

/** An invoice that was only cancelled by credit notes is not paid: it stays sent. */
export function invoiceStatus(
  invoice: Pick<DocumentSummary, 'total_cents' | 'paid_cents' | 'credited_cents'>,
): 'sent' | 'paid' {
  const { total_cents, paid_cents, credited_cents } = invoice;
  return paid_cents > 0 && paid_cents + credited_cents >= total_cents ? 'paid' : 'sent';
}

export function isEditable(document: Pick<DocumentSummary, 'status' | 'number'>): boolean {
  return document.status === 'draft' && document.number === null;
}

export function isOwed(
  document: Pick<DocumentSummary, 'type' | 'status' | 'balance_cents'>,
): boolean {
  return document.type === 'invoice' && document.status === 'sent' && document.balance_cents > 0;
}

export function isOverdue(
  document: Pick<DocumentSummary, 'type' | 'status' | 'balance_cents' | 'due_date'>,
  today: Day,
): boolean {
  return isOwed(document) && document.due_date !== null && document.due_date < today;
}

export function standingOn(document: DocumentSummary, today: Day): Standing {
  if (document.status === 'draft') return document.number === null ? 'draft' : 'undelivered';
  if (document.final_invoice_id !== null) return 'converted';
  if (document.credited_cents > 0 && document.credited_cents >= document.total_cents)
    return 'credited';
  if (isOverdue(document, today)) return 'overdue';
  if (isOwed(document) && document.paid_cents > 0) return 'part_paid';
  return statusOn(document, today);
}

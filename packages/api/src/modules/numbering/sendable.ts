import {
  awaitsCreditNote,
  isLateDeposit,
  relatedAs,
  sendBlockers,
  type BillingDocument,
  type Day,
  type Printable,
} from '@saybill/shared';
import { ApiError } from '../../common/index.ts';
import type { Books } from '../documents/books.ts';
import { depositsOf } from '../documents/deposits.ts';
import { fitPart } from '../documents/parts.ts';
import { conflict } from '../documents/refusals.ts';

export function requireComplete(printable: Printable & { document: BillingDocument }): void {
  const fields = sendBlockers(printable);
  const missing = Object.keys(fields).join(', ');
  if (missing === '') return;
  throw new ApiError(409, 'not_sendable', `Fill these in before sending: ${missing}.`, {
    fields,
    current: printable.document,
  });
}

/** Invoices and credit notes are numbered in date order. A quote may carry any date. */
export function requireDateInOrder(draft: BillingDocument, today: Day, lastOfSeries?: Day): void {
  if (draft.type === 'quote') return;
  if (draft.issue_date > today) throw conflict('date_in_future', draft);
  // These may be in another series, or in another year's.
  const cited = [
    relatedAs('credited_invoice', draft),
    relatedAs('replaces', draft),
    ...draft.deductions,
  ];
  const earlierDays = [lastOfSeries, ...cited.map((invoice) => invoice?.issue_date)];
  if (earlierDays.some((day) => day !== undefined && draft.issue_date < day)) {
    throw conflict('date_before_series', draft);
  }
}

/** Refuses a draft whose amount could still turn out wrong because of a related document. */
export async function requireLinksSettled(books: Books, draft: BillingDocument): Promise<void> {
  if (isLateDeposit(draft)) throw conflict('already_converted', draft);

  if (awaitsCreditNote(draft)) throw conflict('original_not_credited', draft);

  if (draft.source_quote_id !== null && !draft.is_deposit) {
    const deposits = await depositsOf(books, draft.source_quote_id);
    if (deposits.some((deposit) => deposit.hasUnsentCreditNote)) {
      throw conflict('credit_note_pending', draft);
    }
  }

  await fitPart(books, draft);
}

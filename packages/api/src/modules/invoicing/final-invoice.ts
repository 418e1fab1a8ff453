import type { BillingDocument } from '@saybill/shared';
import type { Books } from '../documents/books.ts';
import { deductionsOf } from '../documents/deposits.ts';
import { insertDraft, type DraftContent, type DraftLinks } from '../documents/draft-writes.ts';

/** Makes this draft the quote's final invoice, less the deposits that were sent. */
export async function insertFinalInvoice(
  books: Books,
  quoteId: string,
  draft: DraftContent & DraftLinks,
): Promise<BillingDocument> {
  const deductions = await deductionsOf(books, quoteId);
  const invoice = await insertDraft(books, { ...draft, source_quote_id: quoteId, deductions });
  await books.update(await books.get(quoteId), { final_invoice_id: invoice.id });
  return invoice;
}

import { relatedAs, type BillingDocument } from '@saybill/shared';
import type { Books } from '../documents/books.ts';
import { refreshDeductions } from '../documents/draft-writes.ts';
import { addCredit } from '../payments/balance.ts';
import { carryPaymentsOver } from '../payments/carry-over.ts';

type Delivery = { channel: 'email'; recipient: string } | { channel: 'share' };

/** A credit note, or the replacement of a corrected invoice, takes effect here and not before. */
export async function markSent(
  books: Books,
  document: BillingDocument,
  delivery: Delivery,
): Promise<void> {
  await books.moveTo('sent', document, delivery);
  await carryPaymentsOver(books, document);

  if (document.credited_invoice_id === null) return;
  const invoice = await books.get(document.credited_invoice_id);
  await addCredit(books, invoice, document.total_cents);
  const finalInvoice = relatedAs('final_invoice', invoice);
  if (finalInvoice) await refreshDeductions(books, finalInvoice.id);
}

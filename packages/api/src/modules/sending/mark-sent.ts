import { relatedAs, type BillingDocument } from '@saybill/shared';
import type { Books } from '../documents/books.ts';
import { refreshDeductions } from '../documents/draft-writes.ts';
import { rebalance } from '../payments/balance.ts';

type Delivery = { channel: 'email'; recipient: string } | { channel: 'share' };

/** A credit note takes effect here, and not before. */
export async function markSent(
  books: Books,
  document: BillingDocument,
  delivery: Delivery,
): Promise<void> {
  await books.moveTo('sent', document, delivery);
  if (document.credited_invoice_id === null) return;

  const invoice = await books.get(document.credited_invoice_id);
  await rebalance(books, invoice, { credited: document.total_cents });
  const finalInvoice = relatedAs('final_invoice', invoice);
  if (finalInvoice) await refreshDeductions(books, finalInvoice.id);
}

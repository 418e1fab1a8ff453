import { randomUUID } from 'node:crypto';
import { invoiceStatus, type BillingDocument, type Payment } from '@saybill/shared';
import type { Books } from '../documents/books.ts';
import { PaymentEntity } from './payment.entity.ts';

type Entry = Pick<Payment, 'paid_on' | 'amount_cents' | 'method'> &
  Partial<Pick<Payment, 'id' | 'reverses_id'>>;

/** Adds to what was paid or credited, and lets the invoice's status follow its balance. */
export async function rebalance(
  books: Books,
  invoice: BillingDocument,
  { paid = 0, credited = 0 },
): Promise<void> {
  const amounts = {
    paid_cents: invoice.paid_cents + paid,
    credited_cents: invoice.credited_cents + credited,
  };
  const status = invoiceStatus({ ...invoice, ...amounts });
  await books.moveTo(status, invoice, { channel: paid === 0 ? null : 'manual' }, amounts);
}

export async function addPayment(
  books: Books,
  invoice: BillingDocument,
  entry: Entry,
): Promise<void> {
  await books.manager.insert(PaymentEntity, {
    ...books.keyOf(invoice),
    ...entry,
    id: entry.id ?? randomUUID(),
    position: invoice.payments.length,
    currency: invoice.currency,
    created_at: books.now,
  });
  await rebalance(books, invoice, { paid: entry.amount_cents });
}

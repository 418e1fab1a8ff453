import { randomUUID } from 'node:crypto';
import { invoiceStatus, type BillingDocument, type Payment } from '@saybill/shared';
import type { Books } from '../documents/books.ts';
import { PaymentEntity } from './payment.entity.ts';

type Entry = Pick<Payment, 'paid_on' | 'amount_cents' | 'method'> &
  Partial<Pick<Payment, 'id' | 'reverses_id'>>;

// An invoice's status follows its balance, so these two are the only ways that the balance moves.

export async function addCredit(
  books: Books,
  invoice: BillingDocument,
  cents: number,
): Promise<void> {
  const changes = { credited_cents: invoice.credited_cents + cents };
  const status = invoiceStatus({ ...invoice, ...changes });
  await books.moveTo(status, invoice, { channel: null }, changes);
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
  const days = [...invoice.payments, entry].map(({ paid_on }) => paid_on).sort();
  const changes = {
    paid_cents: invoice.paid_cents + entry.amount_cents,
    first_paid_on: days[0],
    last_paid_on: days.at(-1),
  };
  const status = invoiceStatus({ ...invoice, ...changes });
  await books.moveTo(status, invoice, { channel: 'manual' }, changes);
}

/** The reversal is dated like its payment, so that the two cancel out within any period. */
export function reversePayment(
  books: Books,
  invoice: BillingDocument,
  payment: Payment,
): Promise<void> {
  const { id, paid_on, amount_cents, method } = payment;
  return addPayment(books, invoice, {
    paid_on,
    amount_cents: -amount_cents,
    method,
    reverses_id: id,
  });
}

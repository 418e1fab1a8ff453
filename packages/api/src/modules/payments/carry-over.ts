import { isReversible, type BillingDocument } from '@saybill/shared';
import type { Books } from '../documents/books.ts';
import { addPayment, reversePayment } from './balance.ts';

function haveSamePayer(one: BillingDocument, other: BillingDocument): boolean {
  return one.client_id === other.client_id && one.currency === other.currency;
}

/**
 * Moves what was paid on a corrected invoice to its replacement, dates unchanged. Otherwise the
 * client would be chased for it, or it would be counted twice. Any excess stays, as a refund owed.
 */
export async function carryPaymentsOver(
  books: Books,
  originalId: string,
  replacementId: string,
): Promise<void> {
  const { payments } = await books.get(originalId);
  for (const payment of payments.filter((entry) => isReversible(entry, payments))) {
    const original = await books.get(originalId);
    const replacement = await books.get(replacementId);
    const moved = Math.min(payment.amount_cents, replacement.balance_cents);
    if (moved === 0 || !haveSamePayer(original, replacement)) return;

    const { paid_on, method } = payment;
    await reversePayment(books, original, payment);
    await addPayment(books, replacement, { paid_on, method, amount_cents: moved });
    const excess = { paid_on, method, amount_cents: payment.amount_cents - moved };
    if (excess.amount_cents > 0) await addPayment(books, await books.get(originalId), excess);
  }
}

import { isReversible, relatedAs, type BillingDocument } from '@saybill/shared';
import type { Books } from '../documents/books.ts';
import { earlierVersions } from '../documents/earlier-versions.ts';
import { addPayment, reversePayment } from './balance.ts';

async function movePayments(books: Books, original: BillingDocument, toId: string): Promise<void> {
  const { id, payments } = original;
  for (const payment of payments.filter((entry) => isReversible(entry, payments))) {
    const replacement = await books.get(toId);
    const moved = Math.min(payment.amount_cents, replacement.balance_cents);
    if (moved === 0) return;

    const { paid_on, method } = payment;
    await reversePayment(books, await books.get(id), payment);
    await addPayment(books, replacement, { paid_on, method, amount_cents: moved });
    const excess = { paid_on, method, amount_cents: payment.amount_cents - moved };
    if (excess.amount_cents > 0) await addPayment(books, await books.get(id), excess);
  }
}

/**
 * Moves what was paid on a corrected invoice to its replacement, dates unchanged. Otherwise the
 * client would be chased for it, or it would be counted twice. Any excess stays, as a refund owed,
 * so a later correction looks at every earlier version.
 */
export async function carryPaymentsOver(books: Books, replacement: BillingDocument): Promise<void> {
  const replacedId = relatedAs('replaces', replacement)?.id;
  for (const original of await earlierVersions(books, replacedId, replacement))
    await movePayments(books, original, replacement.id);
}

import { isWithin } from '../dates/index.ts';
import { sum } from '../money/arithmetic.ts';
import type { BillingDocument, DocumentQuery, DocumentSummary } from '../schemas/document.ts';

/** A row of a list, which the server has counted, or a whole document, which is counted here. */
type Listed = DocumentSummary & Partial<Pick<BillingDocument, 'payments' | 'related'>>;

/** What a document adds to the overview's figure whose list it is in. */
export function countedCents(
  { counted_cents, total_cents, balance_cents, payments = [], related = [] }: Listed,
  { status, from, to }: Pick<DocumentQuery, 'status' | 'from' | 'to'>,
): number {
  if (counted_cents !== undefined) return counted_cents;
  if (status === 'owed' || status === 'overdue') return balance_cents;
  if (status === 'received') {
    const within = payments.filter(({ paid_on }) => isWithin(paid_on, { from, to }));
    return sum(within.map((payment) => payment.amount_cents));
  }
  if (status !== 'to_invoice') return total_cents;
  const sent = related.filter((other) => other.relation === 'deposit' && other.status !== 'draft');
  return total_cents - sum(sent.map((deposit) => deposit.total_cents - deposit.credited_cents));
}

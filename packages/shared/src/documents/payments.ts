import type { Payment } from '../schemas/payment.ts';

/** Whether this entry still counts: it is not a reversal, and has none. */
export function isReversible(entry: Payment, payments: readonly Payment[]): boolean {
  return entry.reverses_id === null && !payments.some((other) => other.reverses_id === entry.id);
}

/** What an invoice asks for as it goes out. */
export function payableCents(
  totalCents: number,
  { prepaid_cents = 0 }: { prepaid_cents?: number },
): number {
  return Math.max(totalCents - prepaid_cents, 0);
}

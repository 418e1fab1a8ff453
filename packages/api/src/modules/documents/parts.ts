import {
  computeTotals,
  fitsWithin,
  ratesLeft,
  relatedAs,
  repinVat,
  wholeIdOf,
  type BillingDocument,
  type Priced,
  type RateTotal,
} from '@saybill/shared';
import type { ApiError } from '../../common/index.ts';
import type { Books } from './books.ts';
import { depositsOf } from './deposits.ts';
import { conflict } from './refusals.ts';

// A deposit is a part of its quote, and a credit note a part of its invoice.

export function partTooLarge(whole: BillingDocument, current?: BillingDocument): ApiError {
  return conflict(whole.type === 'quote' ? 'deposit_too_large' : 'credit_too_large', current);
}

/** What the other parts, drafts included, have left of a quote or an invoice. */
export async function leftOf(
  books: Books,
  whole: BillingDocument,
  ignoredIds: (string | undefined)[] = [],
): Promise<RateTotal[]> {
  const parts =
    whole.type === 'quote'
      ? (await depositsOf(books, whole.id)).map(({ invoice, rates }) => ({
          id: invoice.id,
          vat_breakdown: rates,
        }))
      : await books.rows({ credited_invoice_id: whole.id });
  const others = parts.filter(({ id }) => !ignoredIds.includes(id));
  return ratesLeft(
    whole.vat_breakdown,
    others.flatMap((part) => part.vat_breakdown),
  );
}

/** Checks that a part with this content fits what is left, and gives the VAT to pin on it. */
export async function fitPart(
  books: Books,
  part: BillingDocument,
  content: Priced = part,
): Promise<RateTotal[]> {
  const wholeId = wholeIdOf(part);
  if (wholeId === null) return [];
  const whole = await books.get(wholeId);
  // A correction takes the share of the deposit that it replaces.
  const left = await leftOf(books, whole, [part.id, relatedAs('replaces', part)?.id]);
  const pinned_vat = repinVat({ ...content, pinned_vat: part.pinned_vat }, left);
  const { vat_breakdown } = computeTotals({ ...content, pinned_vat });
  if (!fitsWithin(vat_breakdown, left)) throw partTooLarge(whole, part);
  return pinned_vat;
}

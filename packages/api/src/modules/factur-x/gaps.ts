import { minorDigits, type FieldErrors, type Printable } from '@saybill/shared';
import { sirenFor } from './parties.ts';
import type { Issued } from './terms.ts';

/** What the format needs and the frozen document lacks, as the `fields` of a refusal. */
export function facturXGaps({ document, seller, buyer }: Issued): FieldErrors {
  const { vat_regime, vat_reason, currency } = document;
  const isExempt = vat_regime === 'small_business' || vat_regime === 'other';
  const isUnidentified = isExempt && !seller.tax_id && !seller.registration_number;
  const isMissing = {
    'seller.country': !seller.country,
    'seller.tax_id': !isExempt && !seller.tax_id,
    'seller.registration_number': seller.country === 'FR' ? !sirenFor(seller) : isUnidentified,
    'buyer.address': !buyer.address,
    vat_reason: vat_regime === 'other' && !vat_reason,
  };

  const gaps: FieldErrors = {};
  for (const [field, missing] of Object.entries(isMissing)) if (missing) gaps[field] = 'required';
  // The standard's amounts have two decimals at most.
  if (minorDigits(currency) > 2) gaps.currency = 'too_many_decimals';
  return gaps;
}

/**
 * Fills the gaps, and nothing else, from the business and the client as they are today. Otherwise
 * one forgotten number would mean cancelling and reissuing every invoice sent without it.
 */
export function withGapsFilled(issued: Issued, today: Pick<Printable, 'seller' | 'buyer'>): Issued {
  // The country comes first, as it decides which numbers are needed.
  const seller = { ...issued.seller, country: issued.seller.country ?? today.seller.country };
  const gaps = facturXGaps({ ...issued, seller });
  for (const field of ['tax_id', 'registration_number'] as const)
    if (gaps[`seller.${field}`]) seller[field] = today.seller[field];
  const address = issued.buyer.address ?? today.buyer?.address ?? null;
  return { ...issued, seller, buyer: { ...issued.buyer, address } };
}

import type { BillingDocument, RelatedDocument, Relation } from '../schemas/document.ts';

export function relatedAs(
  relation: Relation,
  document: Pick<BillingDocument, 'related'>,
): RelatedDocument | undefined {
  return document.related.find((other) => other.relation === relation);
}

/** The quote that a deposit is a part of, or the invoice that a credit note is. */
export function wholeIdOf(part: BillingDocument): string | null {
  return part.is_deposit ? part.source_quote_id : part.credited_invoice_id;
}

/** A correction is not sent before the credit note that cancels its original. */
export function awaitsCreditNote(draft: Pick<BillingDocument, 'related'>): boolean {
  const original = relatedAs('replaces', draft);
  return original !== undefined && original.credited_cents < original.total_cents;
}

/** The fields that a draft cannot change, because of the document it was made from. */
export function inheritedFields(draft: BillingDocument): ('type' | 'client_id' | 'currency')[] {
  const sharesAnAmount =
    draft.is_deposit || draft.credited_invoice_id !== null || draft.deductions.length > 0;
  if (sharesAnAmount) return ['type', 'client_id', 'currency'];
  // Whoever accepted a quote may ask for the invoice in another name, such as their company's.
  if (draft.source_quote_id !== null) return ['type', 'currency'];
  return relatedAs('replaces', draft) ? ['type'] : [];
}

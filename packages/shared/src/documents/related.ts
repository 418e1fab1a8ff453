import type { BillingDocument, RelatedDocument, Relation } from '../schemas/document.ts';

export function relatedAs(
  relation: Relation,
  document: Pick<BillingDocument, 'related'>,
): RelatedDocument | undefined {
  return document.related.find((other) => other.relation === relation);
}

import { relatedAs, sum, type BillingDocument } from '@saybill/shared';
import type { Books } from './books.ts';

type Payer = Pick<BillingDocument, 'client_id' | 'currency'>;

/** The corrected invoice and those that it replaced in turn, if the same client was to pay them. */
export async function earlierVersions(
  books: Books,
  replacedId: string | null | undefined,
  payer: Payer,
): Promise<BillingDocument[]> {
  if (!replacedId) return [];
  const original = await books.get(replacedId);
  const older = await earlierVersions(books, relatedAs('replaces', original)?.id, payer);
  const hasSamePayer =
    original.client_id === payer.client_id && original.currency === payer.currency;
  return hasSamePayer ? [original, ...older] : older;
}

/** A correction prints this, so that the client is not asked for it again. */
export async function paidEarlier(
  ...versions: Parameters<typeof earlierVersions>
): Promise<number> {
  return sum((await earlierVersions(...versions)).map((version) => version.paid_cents));
}

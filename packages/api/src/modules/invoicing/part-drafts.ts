import {
  centsLeft,
  cutRates,
  documentLanguage,
  linePerRate,
  partCents,
  partDescription,
  type BillingDocument,
  type Portion,
} from '@saybill/shared';
import type { FindOptionsWhere } from 'typeorm';
import { ApiError } from '../../common/index.ts';
import type { Books } from '../documents/books.ts';
import { copyOf } from '../documents/copies.ts';
import { DocumentEntity } from '../documents/document.entity.ts';
import type { DraftContent } from '../documents/draft-writes.ts';
import { partiesOf } from '../documents/parties.ts';
import { leftOf, partTooLarge } from '../documents/parts.ts';
import { conflict } from '../documents/refusals.ts';

/** The deposit or credit note that a request with this id has already made, if any. */
export async function earlierPart(
  books: Books,
  id: string | undefined,
  links: FindOptionsWhere<DocumentEntity>,
): Promise<BillingDocument | null> {
  if (!id || !(await books.manager.existsBy(DocumentEntity, { id }))) return null;
  const [earlier] = await books.rows({ id, ...links });
  if (!earlier) throw conflict('id_taken');
  return books.get(id);
}

/** A deposit on a quote, or a credit on an invoice. With no portion it takes all that is left. */
export async function partOf(
  books: Books,
  whole: BillingDocument,
  portion?: Portion,
): Promise<DraftContent> {
  const cents = partCents(whole, portion);
  const left = centsLeft(whole);
  if (left === 0 || cents > left) throw partTooLarge(whole, whole);
  if (cents === 0) throw ApiError.invalid({ percent_bp: 'must_be_positive' });

  const pinned_vat = cutRates(await leftOf(books, whole), cents);
  const type = whole.type === 'quote' ? 'invoice' : 'credit_note';
  const copy = { ...copyOf(books, whole, { type, notes: null, ai_source_text: null }), pinned_vat };
  const cancelsEveryLine =
    type === 'credit_note' && cents === whole.total_cents && whole.deductions.length === 0;
  if (cancelsEveryLine) return copy;

  const language = documentLanguage(await partiesOf(books, whole));
  const lines = linePerRate(pinned_vat, partDescription(whole, language, portion));
  return { ...copy, discount: null, lines };
}

import { Injectable } from '@nestjs/common';
import {
  centsLeft,
  portionSchema,
  type BillingDocument,
  type Correction,
  type CreditRequest,
} from '@saybill/shared';
import type { Owner } from '../../common/index.ts';
import { BooksService } from '../documents/books.service.ts';
import type { Books } from '../documents/books.ts';
import { copyOf } from '../documents/copies.ts';
import { insertDraft } from '../documents/draft-writes.ts';
import { requireAllowed } from '../documents/refusals.ts';
import { insertFinalInvoice } from './final-invoice.ts';
import { earlierPart, partOf } from './part-drafts.ts';

async function insertCreditNote(
  books: Books,
  invoice: BillingDocument,
  { id, ...portion }: CreditRequest = {},
): Promise<BillingDocument> {
  const credit = await partOf(books, invoice, portionSchema.safeParse(portion).data);
  return insertDraft(books, { ...credit, credited_invoice_id: invoice.id }, id);
}

/** A new credit note for all that is left, or the latest one if they already cover the invoice. */
function cancellationOf(books: Books, invoice: BillingDocument): Promise<BillingDocument> {
  const latest = invoice.related.findLast(({ relation }) => relation === 'credit_note');
  return latest && centsLeft(invoice) === 0
    ? books.get(latest.id)
    : insertCreditNote(books, invoice);
}

function insertReplacement(books: Books, invoice: BillingDocument): Promise<BillingDocument> {
  const { is_deposit, source_quote_id, pinned_vat } = invoice;
  const draft = { ...copyOf(books, invoice), replaces_id: invoice.id };
  return source_quote_id !== null && !is_deposit
    ? insertFinalInvoice(books, source_quote_id, draft)
    : insertDraft(books, { ...draft, is_deposit, source_quote_id, pinned_vat });
}

@Injectable()
export class CreditNotesService {
  constructor(private readonly books: BooksService) {}

  create(owner: Owner, id: string, request: CreditRequest): Promise<BillingDocument> {
    return this.books.open(owner, async (books) => {
      const earlier = await earlierPart(books, request.id, { credited_invoice_id: id });
      if (earlier) return earlier;
      const invoice = await books.get(id);
      // On an invoice that is fully credited, "more than is left" is the clearer refusal.
      if (invoice.credited_cents === 0) requireAllowed('credit', invoice, books.today);
      return insertCreditNote(books, invoice, request);
    });
  }

  correct(owner: Owner, id: string): Promise<Correction> {
    return this.books.open(owner, async (books) => {
      const invoice = await books.get(id);
      requireAllowed('correct', invoice, books.today);
      const credit_note = await cancellationOf(books, invoice);
      return { credit_note, draft: await insertReplacement(books, invoice) };
    });
  }
}

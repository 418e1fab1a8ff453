import { Injectable } from '@nestjs/common';
import type { BillingDocument, DepositRequest } from '@saybill/shared';
import type { Owner } from '../../common/index.ts';
import { BooksService } from '../documents/books.service.ts';
import type { Books } from '../documents/books.ts';
import { copyOf } from '../documents/copies.ts';
import { insertDraft } from '../documents/draft-writes.ts';
import { conflict, requireAllowed } from '../documents/refusals.ts';
import { insertFinalInvoice } from './final-invoice.ts';
import { earlierPart, partOf } from './part-drafts.ts';

async function quoteFor(
  action: 'convert' | 'deposit',
  books: Books,
  id: string,
): Promise<BillingDocument> {
  const quote = await books.get(id);
  if (quote.final_invoice_id !== null) throw conflict('already_converted', quote);
  requireAllowed(action, quote, books.today);
  return quote;
}

/**
 * No deposit is sent once the final invoice exists. That would strand a numbered one, which can't
 * be deleted, and a correction, which is to take over what was paid on its original.
 */
async function hasPendingDeposit(books: Books, quoteId: string): Promise<boolean> {
  const unsent = await books.rows({ source_quote_id: quoteId, is_deposit: true, status: 'draft' });
  return unsent.some(({ number, replaces_id }) => number !== null || replaces_id !== null);
}

@Injectable()
export class QuoteInvoicingService {
  constructor(private readonly books: BooksService) {}

  deposit(owner: Owner, id: string, request: DepositRequest): Promise<BillingDocument> {
    const { id: depositId, ...portion } = request;
    const links = { is_deposit: true, source_quote_id: id };
    return this.books.open(owner, async (books) => {
      const earlier = await earlierPart(books, depositId, links);
      if (earlier) return earlier;
      const quote = await quoteFor('deposit', books, id);
      const deposit = await partOf(books, quote, portion);
      return insertDraft(books, { ...deposit, ...links }, depositId);
    });
  }

  convert(owner: Owner, id: string): Promise<BillingDocument> {
    return this.books.open(owner, async (books) => {
      const quote = await quoteFor('convert', books, id);
      if (await hasPendingDeposit(books, id)) throw conflict('deposit_pending', quote);
      return insertFinalInvoice(books, id, copyOf(books, quote, { type: 'invoice' }));
    });
  }
}

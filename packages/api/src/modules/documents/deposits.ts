import { ratesLeft, type Deduction, type RateTotal } from '@saybill/shared';
import { In } from 'typeorm';
import type { Books } from './books.ts';
import type { DocumentEntity } from './document.entity.ts';

interface Deposit {
  invoice: DocumentEntity;
  /** What it still bills, after the credit notes that were sent. */
  rates: RateTotal[];
  hasUnsentCreditNote: boolean;
}

export async function depositsOf(books: Books, quoteId: string): Promise<Deposit[]> {
  const invoices = await books.rows({ source_quote_id: quoteId, is_deposit: true });
  const creditNotes = await books.rows({ credited_invoice_id: In(invoices.map(({ id }) => id)) });
  return invoices.map((invoice) => {
    const own = creditNotes.filter((note) => note.credited_invoice_id === invoice.id);
    const sent = own.filter((note) => note.status !== 'draft');
    const credited = sent.flatMap((note) => note.vat_breakdown);
    return {
      invoice,
      rates: ratesLeft(invoice.vat_breakdown, credited),
      hasUnsentCreditNote: sent.length < own.length,
    };
  });
}

/** What the quote's final invoice subtracts. */
export async function deductionsOf(books: Books, quoteId: string): Promise<Deduction[]> {
  const deposits = await depositsOf(books, quoteId);
  return deposits.flatMap(({ invoice: { id, number, status, issue_date }, rates }) =>
    number !== null && status !== 'draft' && rates.length > 0
      ? [{ document_id: id, number, issue_date, rates }]
      : [],
  );
}

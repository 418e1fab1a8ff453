import { Injectable } from '@nestjs/common';
import { isReversible, type BillingDocument, type PaymentInput } from '@saybill/shared';
import { ApiError, type Owner } from '../../common/index.ts';
import { BooksService } from '../documents/books.service.ts';
import { conflict, requireAllowed } from '../documents/refusals.ts';
import { addPayment, reversePayment } from './balance.ts';

@Injectable()
export class PaymentsService {
  constructor(private readonly books: BooksService) {}

  /** A repeat of the same `id` records nothing. */
  record(owner: Owner, id: string, input: PaymentInput): Promise<BillingDocument> {
    return this.books.change(owner, id, async (books, invoice) => {
      if (invoice.payments.some((payment) => payment.id === input.id)) return;
      if (input.paid_on > books.today) throw ApiError.invalid({ paid_on: 'invalid_date' });
      // On a paid invoice, "more than the balance" is the clearer refusal.
      if (invoice.status !== 'paid') requireAllowed('record_payment', invoice, books.today);
      if (input.amount_cents > invoice.balance_cents) throw conflict('overpayment', invoice);
      await addPayment(books, invoice, input);
    });
  }

  reverse(owner: Owner, id: string, paymentId: string): Promise<BillingDocument> {
    return this.books.change(owner, id, async (books, invoice) => {
      const mistake = invoice.payments.find((payment) => payment.id === paymentId);
      if (!mistake) throw ApiError.notFound('payment');
      if (!isReversible(mistake, invoice.payments)) throw conflict('already_reversed', invoice);
      await reversePayment(books, invoice, mistake);
    });
  }
}

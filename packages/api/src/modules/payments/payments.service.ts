import { Injectable } from '@nestjs/common';
import type { BillingDocument, PaymentInput } from '@saybill/shared';
import { ApiError, type Owner } from '../../common/index.ts';
import { BooksService } from '../documents/books.service.ts';
import { conflict, requireAllowed } from '../documents/refusals.ts';
import { addPayment } from './balance.ts';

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
      const isReversed = invoice.payments.some((payment) => payment.reverses_id === paymentId);
      if (isReversed || mistake.reverses_id !== null) throw conflict('already_reversed', invoice);
      await addPayment(books, invoice, {
        // The money never came, so the two entries must cancel out within any period.
        paid_on: mistake.paid_on,
        amount_cents: -mistake.amount_cents,
        method: mistake.method,
        reverses_id: paymentId,
      });
    });
  }
}

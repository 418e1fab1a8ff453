import { Injectable } from '@nestjs/common';
import { canMoveTo, type BillingDocument, type StatusRequest } from '@saybill/shared';
import type { Owner } from '../../common/index.ts';
import { BooksService } from '../documents/books.service.ts';
import { conflict } from '../documents/refusals.ts';
import { addPayment } from '../payments/balance.ts';

@Injectable()
export class StatusesService {
  constructor(private readonly books: BooksService) {}

  set(owner: Owner, id: string, request: StatusRequest): Promise<BillingDocument> {
    const { status, confirm_expired } = request;
    return this.books.change(owner, id, async (books, document) => {
      if (!canMoveTo(status, document, books.today)) throw conflict('illegal_status', document);
      if (status === 'accepted' && document.status === 'expired' && !confirm_expired) {
        throw conflict('expired_needs_confirmation', document);
      }

      const amount_cents = document.balance_cents;
      if (status === 'paid' && amount_cents > 0) {
        await addPayment(books, document, { paid_on: books.today, amount_cents, method: null });
      } else {
        await books.moveTo(status, document, { channel: 'manual' });
      }
    });
  }
}

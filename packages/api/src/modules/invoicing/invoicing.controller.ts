import { Body, Controller, Post } from '@nestjs/common';
import {
  correctionSchema,
  creditRequestSchema,
  depositRequestSchema,
  documentSchema,
  type BillingDocument,
  type Correction,
  type CreditRequest,
  type DepositRequest,
} from '@saybill/shared';
import { CurrentOwner, IdParam, Returns, type Owner } from '../../common/index.ts';
import { CreditNotesService } from './credit-notes.service.ts';
import { QuoteInvoicingService } from './quote-invoicing.service.ts';

/** The drafts that are made from another document, and stay tied to it. */
@Controller('documents/:id')
export class InvoicingController {
  constructor(
    private readonly quotes: QuoteInvoicingService,
    private readonly creditNotes: CreditNotesService,
  ) {}

  @Post('convert')
  @Returns(documentSchema, 201)
  convert(@CurrentOwner() owner: Owner, @IdParam() id: string): Promise<BillingDocument> {
    return this.quotes.convert(owner, id);
  }

  @Post('deposit')
  @Returns(documentSchema, 201)
  deposit(
    @CurrentOwner() owner: Owner,
    @IdParam() id: string,
    @Body({ schema: depositRequestSchema }) request: DepositRequest,
  ): Promise<BillingDocument> {
    return this.quotes.deposit(owner, id, request);
  }

  @Post('credit-note')
  @Returns(documentSchema, 201)
  credit(
    @CurrentOwner() owner: Owner,
    @IdParam() id: string,
    @Body({ schema: creditRequestSchema }) request: CreditRequest,
  ): Promise<BillingDocument> {
    return this.creditNotes.create(owner, id, request);
  }

  @Post('correct')
  @Returns(correctionSchema, 201)
  correct(@CurrentOwner() owner: Owner, @IdParam() id: string): Promise<Correction> {
    return this.creditNotes.correct(owner, id);
  }
}

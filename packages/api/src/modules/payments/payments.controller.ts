import { Body, Controller, Post } from '@nestjs/common';
import {
  documentSchema,
  paymentInputSchema,
  type BillingDocument,
  type PaymentInput,
} from '@saybill/shared';
import { CurrentOwner, IdParam, Returns, type Owner } from '../../common/index.ts';
import { PaymentsService } from './payments.service.ts';

@Controller('documents/:id/payments')
export class PaymentsController {
  constructor(private readonly payments: PaymentsService) {}

  @Post()
  @Returns(documentSchema, 201)
  record(
    @CurrentOwner() owner: Owner,
    @IdParam() id: string,
    @Body({ schema: paymentInputSchema }) input: PaymentInput,
  ): Promise<BillingDocument> {
    return this.payments.record(owner, id, input);
  }

  @Post(':payment_id/reversal')
  @Returns(documentSchema, 201)
  reverse(
    @CurrentOwner() owner: Owner,
    @IdParam() id: string,
    @IdParam('payment_id') paymentId: string,
  ): Promise<BillingDocument> {
    return this.payments.reverse(owner, id, paymentId);
  }
}

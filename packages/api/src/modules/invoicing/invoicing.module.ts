import { Module } from '@nestjs/common';
import { DocumentsModule } from '../documents/documents.module.ts';
import { CreditNotesService } from './credit-notes.service.ts';
import { InvoicingController } from './invoicing.controller.ts';
import { QuoteInvoicingService } from './quote-invoicing.service.ts';

@Module({
  imports: [DocumentsModule],
  controllers: [InvoicingController],
  providers: [QuoteInvoicingService, CreditNotesService],
})
export class InvoicingModule {}

import { Module } from '@nestjs/common';
import { DocumentsModule } from '../documents/documents.module.ts';
import { QuotasModule } from '../quotas/quotas.module.ts';
import { SendingController } from './sending.controller.ts';
import { SendingService } from './sending.service.ts';
import { StoredPdfsService } from './stored-pdfs.service.ts';

@Module({
  imports: [DocumentsModule, QuotasModule],
  controllers: [SendingController],
  providers: [SendingService, StoredPdfsService],
})
export class SendingModule {}

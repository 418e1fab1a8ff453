import { Module } from '@nestjs/common';
import { DocumentsModule } from '../documents/documents.module.ts';
import { PrintingModule } from '../printing/printing.module.ts';
import { ProfileModule } from '../profile/profile.module.ts';
import { FacturXController } from './factur-x.controller.ts';
import { FacturXService } from './factur-x.service.ts';

@Module({
  imports: [DocumentsModule, PrintingModule, ProfileModule],
  controllers: [FacturXController],
  providers: [FacturXService],
})
export class FacturXModule {}

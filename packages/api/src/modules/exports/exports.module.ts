import { Module } from '@nestjs/common';
import { ClientsModule } from '../clients/clients.module.ts';
import { DocumentsModule } from '../documents/documents.module.ts';
import { ProfileModule } from '../profile/profile.module.ts';
import { ServicesModule } from '../services/services.module.ts';
import { AccountExportService } from './account-export.service.ts';
import { CsvExportService } from './csv-export.service.ts';
import { ExportsController } from './exports.controller.ts';

@Module({
  imports: [ClientsModule, DocumentsModule, ProfileModule, ServicesModule],
  controllers: [ExportsController],
  providers: [AccountExportService, CsvExportService],
})
export class ExportsModule {}

import { Module } from '@nestjs/common';
import { ClientsModule } from '../clients/clients.module.ts';
import { ServicesModule } from '../services/services.module.ts';
import { ImportsController } from './imports.controller.ts';
import { ImportsService } from './imports.service.ts';

@Module({
  imports: [ClientsModule, ServicesModule],
  controllers: [ImportsController],
  providers: [ImportsService],
})
export class ImportsModule {}

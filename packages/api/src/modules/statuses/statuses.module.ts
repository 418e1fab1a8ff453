import { Module } from '@nestjs/common';
import { DocumentsModule } from '../documents/documents.module.ts';
import { StatusesController } from './statuses.controller.ts';
import { StatusesService } from './statuses.service.ts';

@Module({
  imports: [DocumentsModule],
  controllers: [StatusesController],
  providers: [StatusesService],
})
export class StatusesModule {}

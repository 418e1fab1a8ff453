import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DocumentsModule } from '../documents/documents.module.ts';
import { NumberingController } from './numbering.controller.ts';
import { NumberingService } from './numbering.service.ts';
import { SendAttemptEntity } from './send-attempt.entity.ts';
import { SeriesEntity } from './series.entity.ts';

@Module({
  imports: [TypeOrmModule.forFeature([SeriesEntity, SendAttemptEntity]), DocumentsModule],
  controllers: [NumberingController],
  providers: [NumberingService],
})
export class NumberingModule {}

import { Module } from '@nestjs/common';
import { PrintingController } from './printing.controller.ts';
import { PrintingService } from './printing.service.ts';

@Module({
  controllers: [PrintingController],
  providers: [PrintingService],
  exports: [PrintingService],
})
export class PrintingModule {}

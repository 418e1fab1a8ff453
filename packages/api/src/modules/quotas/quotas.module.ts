import { Module } from '@nestjs/common';
import { QuotasService } from './quotas.service.ts';

@Module({ providers: [QuotasService], exports: [QuotasService] })
export class QuotasModule {}

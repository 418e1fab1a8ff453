import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ClientEntity } from '../clients/client.entity.ts';
import { ProfileModule } from '../profile/profile.module.ts';
import { QuotasModule } from '../quotas/quotas.module.ts';
import { ServiceEntity } from '../services/service.entity.ts';
import { AiController } from './ai.controller.ts';
import { DictationService } from './dictation.service.ts';
import { DraftingService } from './drafting.service.ts';
import { SavedRecordsService } from './saved-records.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([ClientEntity, ServiceEntity]), ProfileModule, QuotasModule],
  controllers: [AiController],
  providers: [DictationService, DraftingService, SavedRecordsService],
})
export class AiModule {}

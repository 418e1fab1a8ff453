import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { SeriesEntity } from '../numbering/series.entity.ts';
import { QuotasModule } from '../quotas/quotas.module.ts';
import { LogoEntity } from './logo.entity.ts';
import { LogosService } from './logos.service.ts';
import { ProfileController } from './profile.controller.ts';
import { ProfileEntity } from './profile.entity.ts';
import { ProfileService } from './profile.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([ProfileEntity, LogoEntity, SeriesEntity]), QuotasModule],
  controllers: [ProfileController],
  providers: [ProfileService, LogosService],
  exports: [ProfileService, LogosService],
})
export class ProfileModule {}

import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { ApiError } from '../../common/index.ts';
import { QuotasService } from '../quotas/quotas.service.ts';
import { readLogo } from './logo-image.ts';
import { LogoEntity } from './logo.entity.ts';
import { ProfileEntity } from './profile.entity.ts';

@Injectable()
export class LogosService {
  constructor(
    private readonly database: DataSource,
    private readonly quotas: QuotasService,
  ) {}

  async dataUri(ownerId: string, id: string): Promise<string> {
    const logo = await this.database.manager.findOneBy(LogoEntity, { owner_id: ownerId, id });
    if (!logo) throw ApiError.notFound('logo');
    return `data:${logo.media_type};base64,${logo.content.toString('base64')}`;
  }

  async set(ownerId: string, dataUri: string): Promise<void> {
    const logo = { id: randomUUID(), owner_id: ownerId, ...readLogo(dataUri) };
    await this.database.transaction(async (manager) => {
      await this.quotas.spend(ownerId, 'logo', manager);
      await manager.insert(LogoEntity, logo);
      await manager.update(ProfileEntity, { id: ownerId }, { logo_id: logo.id });
    });
  }

  async unset(ownerId: string): Promise<void> {
    await this.database.manager.update(ProfileEntity, { id: ownerId }, { logo_id: null });
  }
}

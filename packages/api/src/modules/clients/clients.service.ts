import { Injectable } from '@nestjs/common';
import type { ClientInput } from '@saybill/shared';
import { DataSource } from 'typeorm';
import { ApiError, Clock } from '../../common/index.ts';
import { NamedRecords } from '../../common/records/named-records.ts';
import { isForeignKeyViolation } from '../../database/errors.ts';
import { ClientEntity } from './client.entity.ts';

@Injectable()
export class ClientsService extends NamedRecords<ClientEntity, ClientInput> {
  constructor(database: DataSource, clock: Clock) {
    super(ClientEntity, 'client', database, clock);
  }

  override async remove(ownerId: string, id: string, revision?: number): Promise<void> {
    try {
      await super.remove(ownerId, id, revision);
    } catch (error) {
      if (!isForeignKeyViolation(error)) throw error;
      const message = 'Documents refer to this client. Archive it instead.';
      throw ApiError.conflict('client_in_use', message, await this.get(ownerId, id));
    }
  }
}

import { Injectable } from '@nestjs/common';
import type { ServiceInput } from '@saybill/shared';
import { DataSource } from 'typeorm';
import { Clock } from '../../common/index.ts';
import { NamedRecords } from '../../common/records/named-records.ts';
import { ServiceEntity } from './service.entity.ts';

@Injectable()
export class ServicesService extends NamedRecords<ServiceEntity, ServiceInput> {
  constructor(database: DataSource, clock: Clock) {
    super(ServiceEntity, 'service', database, clock);
  }
}

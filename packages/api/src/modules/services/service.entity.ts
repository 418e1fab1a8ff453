import type { Unit } from '@saybill/shared';
import { Column, Entity } from 'typeorm';
import { NamedRecordEntity } from '../../common/records/named-record.entity.ts';
import { CentsColumn } from '../../database/columns.ts';

@Entity('services')
export class ServiceEntity extends NamedRecordEntity {
  @Column('text') unit!: Unit;
  @CentsColumn() unit_price_cents!: number;
  @Column('integer', { nullable: true }) vat_bp!: number | null;
}

import type { Day, PaymentMethod } from '@saybill/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { CentsColumn, NullableText } from '../../database/columns.ts';

@Entity('payments')
export class PaymentEntity {
  @PrimaryColumn('uuid') document_id!: string;
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') owner_id!: string;
  @Column('integer') position!: number;
  @Column('date') paid_on!: Day;
  @CentsColumn() amount_cents!: number;
  /** The invoice's, so that adding up receipts needs no join. */
  @Column('text') currency!: string;
  @NullableText() method!: PaymentMethod | null;
  @Column('uuid', { nullable: true }) reverses_id!: string | null;
  @Column('timestamptz') created_at!: Date;
}

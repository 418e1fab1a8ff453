import type { DocumentStatus, StatusEvent } from '@saybill/shared';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { NullableText } from '../../database/columns.ts';

@Entity('status_events')
export class StatusEventEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') owner_id!: string;
  @Column('uuid') document_id!: string;
  /** Orders the history, which the clocks of several servers could not. */
  @Column('integer') position!: number;
  @Column('text') kind!: StatusEvent['kind'];
  @Column('text') from_status!: DocumentStatus;
  @Column('text') to_status!: DocumentStatus;
  @Column('timestamptz') at!: Date;
  @NullableText() channel!: StatusEvent['channel'];
  @NullableText() recipient!: string | null;
}

import type { DocumentType } from '@saybill/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('number_series')
export class SeriesEntity {
  @PrimaryColumn('uuid') owner_id!: string;
  @PrimaryColumn('text') type!: DocumentType;
  @PrimaryColumn('integer') year!: number;
  @Column('integer') last_number!: number;
}

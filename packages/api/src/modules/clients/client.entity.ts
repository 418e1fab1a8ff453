import type { Buyer, ClientKind, Language } from '@saybill/shared';
import { Column, Entity } from 'typeorm';
import { NamedRecordEntity } from '../../common/records/named-record.entity.ts';
import { NullableText } from '../../database/columns.ts';

@Entity('clients')
export class ClientEntity extends NamedRecordEntity implements Buyer {
  @NullableText() email!: string | null;
  @NullableText() phone!: string | null;
  @NullableText() address!: string | null;
  @NullableText() tax_id!: string | null;
  @Column('text') kind!: ClientKind;
  @NullableText() registration_number!: string | null;
  @NullableText() country!: string | null;
  @NullableText() language!: Language | null;
  @Column('boolean') archived!: boolean;
}

import type { Language, Seller } from '@saybill/shared';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { NullableText } from '../../database/columns.ts';

@Entity('profiles')
export class ProfileEntity implements Seller {
  @PrimaryColumn('uuid') id!: string;
  /** Never changes. `email` is the one that documents show, and the user may edit it. */
  @Column('text') sign_in_email!: string;
  @Column('text') business_name!: string;
  @Column('text') address!: string;
  @NullableText() tax_id!: string | null;
  @Column('text') email!: string;
  @NullableText() phone!: string | null;
  @NullableText() payment_terms!: string | null;
  @Column('text') currency!: string;
  @Column('integer') default_vat_bp!: number;
  @Column('integer') default_validity_days!: number;
  @Column('text') time_zone!: string;
  @NullableText() country!: string | null;
  @Column('text') language!: Language;
  @Column('text') vat_regime!: Seller['vat_regime'];
  @NullableText() vat_reason!: string | null;
  @NullableText() legal_name!: string | null;
  @NullableText() legal_form!: string | null;
  @NullableText() registration_number!: string | null;
  @NullableText() insurance!: string | null;
  @NullableText() legal_text!: string | null;
  @NullableText() accent_color!: string | null;
  @Column('uuid', { nullable: true }) logo_id!: string | null;
  @NullableText() iban!: string | null;
  @NullableText() bic!: string | null;
  @NullableText() account_holder!: string | null;
  @Column('timestamptz') created_at!: Date;
}
